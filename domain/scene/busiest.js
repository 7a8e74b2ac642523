import { OWN_HISTORY } from "../evidence.js";
import { entryAt } from "./timeline.js";

const LIST_LENGTH = 8;
const LOWEST_LIVELY_SCORE = 38;
const POINTS_PER_KM = 5;
// A rank is one number: what is known lies far above every guess, and ties are broken far below a point.
const KNOWN_FIRST = 1000;
const PER_GRADE = 1e-5;
const PER_KM = 1e-8;

/** The busiest open venues in view: those known to be lively, by score, then the best bets nearby. */
export function busiestAt({ selection, inView, kilometres }, hour) {
  const { readings, grades, leans } = hour;
  const best = [];
  let lowestRank = -Infinity;
  for (let i = 0, count = inView.length; i < count; i++) {
    const row = inView[i];
    const score = readings[row];
    if (score < 0) continue;
    const grade = grades[row];
    const points =
      grade >= OWN_HISTORY && score >= LOWEST_LIVELY_SCORE
        ? KNOWN_FIRST + score
        : score + leans[row] - POINTS_PER_KM * kilometres[i];
    if (points + 1 < lowestRank) continue;
    const rank = points + grade * PER_GRADE - kilometres[i] * PER_KM;
    if (rank <= lowestRank) continue;
    let at = Math.min(best.length, LIST_LENGTH - 1);
    for (; at > 0 && best[at - 1].rank < rank; at--) best[at] = best[at - 1];
    best[at] = { row, rank };
    if (best.length === LIST_LENGTH) lowestRank = best[LIST_LENGTH - 1].rank;
  }
  return best.map(({ row }) => entryAt(selection.table, hour, row));
}
