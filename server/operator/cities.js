import { isInCity } from "#domain/geo.js";
import { hourStartOf } from "#domain/time.js";
import { changeCandidate, changeLiveCity, readLiveCity } from "../cities/queries.js";
import { inTransaction } from "../db/transactions.js";
import { selectVenues } from "../venues/queries.js";
import { reviseReports } from "./reports.js";

export function launchCity(db, id, place) {
  return inTransaction(db, async (trx) => {
    const row = await changeCandidate(trx, id, { ...place, status: "live", voteCount: 0 });
    await trx.deleteFrom("votes").where("cityId", "=", id).execute();
    return row;
  });
}

export async function correctCity(db, id, changes) {
  await readLiveCity(db, id);
  const row = await inTransaction(db, async (trx) => {
    const { sampledUntil, timezone } = await changeLiveCity(trx, id, changes);
    // Another zone's hours may start at another minute.
    return changeLiveCity(trx, id, {
      sampledUntil: Math.max(0, hourStartOf(sampledUntil, timezone)),
    });
  });
  // History is kept by the city's own hours, and depends on when its venues close.
  if (changes.timezone || changes.closesBy !== undefined)
    await reviseReports(db, (where) => where("cityId", "=", id));
  return row;
}

export async function countVenuesOutside(db, city) {
  const rows = await selectVenues(db, city.id).where("status", "=", "active").execute();
  return rows.filter((row) => !isInCity(row, city)).length;
}
