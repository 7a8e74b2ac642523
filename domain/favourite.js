// A favourite's level as GET /favourites spells it, to and from the evidence that it stands for.
import { GRADE_NAMES, NO_EVIDENCE } from "./evidence.js";
import { CLOSED, NO_DATA } from "./levels.js";
import { newsOfScore } from "./scene/news.js";

export function favouriteOfEvidence({ reading, grade, lean, live, unconfirmed }) {
  return {
    score: reading === NO_DATA ? null : Math.max(0, reading),
    open: reading >= 0,
    source: live ? "live" : "forecast",
    reportCount: live?.reportCount ?? 0,
    reportedAt: live?.reportedAt,
    unconfirmed,
    grade: GRADE_NAMES[grade],
    lean,
  };
}

export function evidenceOfFavourite(favourite) {
  const { score, open, grade, lean } = favourite;
  if (score === null) return NO_EVIDENCE;
  const reading = open ? score : CLOSED;
  return { reading, grade: GRADE_NAMES.indexOf(grade), lean, ...newsOfScore(favourite) };
}
