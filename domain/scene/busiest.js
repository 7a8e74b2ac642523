import { OWN_HISTORY } from "../evidence.js";
import { entryAt } from "./timeline.js";

const LIST_LENGTH = 8;
const LOWEST_LIVELY_SCORE = 38;
const POINTS_PER_KM = 5;
// A rank is one number: what is known lies far above every guess, what is closed far below, and
// ties are broken far below a point.
const KNOWN_FIRST = 1000;
const CLOSED_LAST = -1e6;
const PER_GRADE = 1e-5;
const PER_KM = 1e-8;

/** Every row in view: those known to be lively, by score, then the best bets nearby, then the closed. */
export function rankedRows({ inView, kilometres }, { readings, grades, leans }) {
  return Array.from(inView, (row, i) => ({
    row,
    rank: rankOf(readings[row], grades[row], leans[row], kilometres[i]),
  }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ row }) => row);
}

/** The first few open venues of that ranking, found without sorting the rest. */
export function busiestAt({ selection, inView, kilometres }, hour) {
  const { readings, grades, leans } = hour;
  const best = [];
  let lowestRank = -Infinity;
  for (let i = 0, count = inView.length; i < count; i++) {
    const row = inView[i];
    const score = readings[row];
    if (score < 0) continue;
    const rank = rankOf(score, grades[row], leans[row], kilometres[i]);
    if (rank <= lowestRank) continue;
    let at = Math.min(best.length, LIST_LENGTH - 1);
    for (; at > 0 && best[at - 1].rank < rank; at--) best[at] = best[at - 1];
    best[at] = { row, rank };
    if (best.length === LIST_LENGTH) lowestRank = best[LIST_LENGTH - 1].rank;
  }
  return best.map(({ row }) => entryAt(selection.table, hour, row));
}

function rankOf(reading, grade, lean, kilometres) {
  if (reading < 0) return CLOSED_LAST - kilometres;
  const points =
    grade >= OWN_HISTORY && reading >= LOWEST_LIVELY_SCORE
      ? KNOWN_FIRST + reading
      : reading + lean - POINTS_PER_KM * kilometres;
  return points + grade * PER_GRADE - kilometres * PER_KM;
}
