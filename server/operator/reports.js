import { changeLiveCity, raiseRevision } from "../cities/queries.js";
import { inTurns } from "../db/inTurns.js";
import { inTransaction } from "../db/transactions.js";
import { rebuildHistory } from "../scores/historyRows.js";

// Few, since each brings all its reports and the city's new ones wait meanwhile.
const VENUES_PER_TURN = 25;

/** The reports that a `where` callback picks, as a { cityId, venueId, count } for each venue. */
export function tallyReports(db, which) {
  return db
    .selectFrom("reports")
    .select(({ fn }) => ["cityId", "venueId", fn.countAll().as("count")])
    .where(which)
    .groupBy(["cityId", "venueId"])
    .execute();
}

/**
 * Rebuilds all that rests on the reports that `which` picks, having set any `flags` on them, and
 * returns their tally. If it is cut short, running it again finishes the work.
 */
export async function reviseReports(db, which, flags) {
  const tally = await tallyReports(db, which);
  for (const cityId of new Set(tally.map((row) => row.cityId))) {
    const venueIds = tally.filter((row) => row.cityId === cityId).map((row) => row.venueId);
    const revise = (ids) =>
      inTransaction(db, async (trx) => {
        const cityRow = await changeLiveCity(trx, cityId);
        if (flags)
          await trx
            .updateTable("reports")
            .set(flags)
            .where("venueId", "in", ids)
            .where(which)
            .execute();
        await rebuildHistory(trx, cityRow, ids);
        if (ids.at(-1) === venueIds.at(-1)) await raiseRevision(trx, cityId);
      });
    await inTurns(venueIds, revise, null, VENUES_PER_TURN);
  }
  return tally;
}

export const reportsBetween =
  ({ cityId, venueId, since, until }) =>
  (where) =>
    where.and([
      where.and({ cityId, ...(venueId && { venueId }) }),
      where("reportedAt", ">=", since),
      where("reportedAt", "<", until),
    ]);
