import { changeLiveCity } from "../../cities/queries.js";
import { inTurns } from "../../db/inTurns.js";
import { inTransaction } from "../../db/transactions.js";
import { insertVenues, rewriteVenueRows } from "../../venues/queries.js";
import { createIdentityIndex, identityOfRow } from "./identity.js";
import { changesTo } from "./plan.js";

/** Adds venues in short transactions, bar any that someone else stores after `lastNumber`. */
export async function addVenues(db, cityId, venues, { lastNumber, now, onProgress }) {
  const newcomers = createIdentityIndex();
  let knownUpTo = lastNumber;
  let added = 0;
  const addBatch = async (trx, batch) => {
    const rows = await trx
      .selectFrom("venues")
      .select(["id", "number", "sourceId", "importedAs", "name", "lat", "lon"])
      .where("cityId", "=", cityId)
      .where("number", ">", knownUpTo)
      .orderBy("number")
      .execute();
    for (const row of rows) newcomers.add(identityOfRow(row));
    knownUpTo = rows.at(-1)?.number ?? knownUpTo;
    const fresh = batch.filter((venue) => newcomers.withSamePlace(venue).length === 0);
    await insertVenues(
      trx,
      fresh.map((venue) => ({ ...venue, cityId })),
      now,
    );
    added += fresh.length;
  };
  await inTurns(
    venues,
    (batch) => changeVenues(db, cityId, (trx) => addBatch(trx, batch)),
    onProgress,
  );
  return added;
}

/** Each row is read again under the lock, since a curator may have edited it meanwhile. */
export function updateVenues(db, cityId, updates, { now, onProgress }) {
  const updateBatch = async (trx, batch) => {
    const givenById = new Map(batch.map(({ row, given }) => [row.id, given]));
    const ids = [...givenById.keys()];
    const rows = await trx.selectFrom("venues").selectAll().where("id", "in", ids).execute();
    const changed = rows.map((row) => ({
      ...row,
      ...changesTo(row, givenById.get(row.id)),
    }));
    await rewriteVenueRows(trx, changed, now);
  };
  return inTurns(
    updates,
    (batch) => changeVenues(db, cityId, (trx) => updateBatch(trx, batch)),
    onProgress,
  );
}

export async function addCredits(db, city, credits) {
  if (credits.every((credit) => city.credits.includes(credit))) return;
  await changeVenues(db, city.id, async (trx, row) => {
    const all = new Set([...JSON.parse(row.credits), ...credits]);
    await changeLiveCity(trx, city.id, { credits: JSON.stringify([...all]) });
  });
}

function changeVenues(db, cityId, change) {
  return inTransaction(db, async (trx) => change(trx, await changeLiveCity(trx, cityId)));
}
