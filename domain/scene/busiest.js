const LIST_LENGTH = 8;

/** The busiest open venues in view: by score, then live before forecast, then distance. */
export function busiestAt({ selection, inView, originX, originY }, { readings, reportCounts }) {
  const { x, y, venues } = selection.table;
  const best = [];
  let lowestScore = 0;
  let lowestRank = -Infinity;
  for (let i = 0, count = inView.length; i < count; i++) {
    const row = inView[i];
    const score = readings[row];
    if (score < lowestScore) continue;
    const dx = x[row] - originX;
    const dy = y[row] - originY;
    // Distances are fractions of the world, so they only ever break ties.
    const rank = score * 4 + (reportCounts[row] > 0 ? 2 : 0) - Math.sqrt(dx * dx + dy * dy);
    if (rank <= lowestRank) continue;
    let at = Math.min(best.length, LIST_LENGTH - 1);
    for (; at > 0 && best[at - 1].rank < rank; at--) best[at] = best[at - 1];
    best[at] = { row, rank };
    if (best.length === LIST_LENGTH) {
      lowestRank = best[LIST_LENGTH - 1].rank;
      lowestScore = readings[best[LIST_LENGTH - 1].row];
    }
  }
  return best.map(({ row }) => ({
    venue: venues[row],
    reading: readings[row],
    reportCount: reportCounts[row],
  }));
}
