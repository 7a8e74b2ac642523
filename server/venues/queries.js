import { isDeepStrictEqual } from "node:util";
import { isInCity } from "#domain/geo.js";
import { readLiveCity } from "../cities/queries.js";
import { insertAll } from "../db/batches.js";
import { Refusal, notFound } from "../refusal.js";
import { columnsOf, venueOfRow } from "./rows.js";

/** A city's venues, archived ones included, oldest first. */
export const selectVenues = (db, cityId) =>
  db.selectFrom("venues").selectAll().where("cityId", "=", cityId).orderBy("number");

export function readVenueRow(db, id) {
  return db.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);
}

/** Tells every server to read the city's venues again, and locks the city until `trx` ends. */
export function markVenuesChanged(trx, cityId) {
  return trx
    .updateTable("cities")
    .set((column) => ({ venuesVersion: column("venuesVersion", "+", 1) }))
    .where("id", "=", cityId)
    .execute();
}

/** Stores new venues and returns their ids, which are serial because those compress best. */
export async function insertVenues(trx, venues, now) {
  const { lastVenueNumber } = await trx
    .updateTable("installation")
    .set((column) => ({ lastVenueNumber: column("lastVenueNumber", "+", venues.length) }))
    .returning("lastVenueNumber")
    .executeTakeFirstOrThrow();
  const rows = venues.map((venue, index) => {
    const number = lastVenueNumber - venues.length + 1 + index;
    return { ...columnsOf(venue), id: `v${number}`, number, status: "active", updatedAt: now };
  });
  await insertAll(trx, "venues", rows);
  return rows.map((row) => row.id);
}

export async function createVenue(trx, venue, now) {
  await markVenuesChanged(trx, venue.cityId);
  await requireInCity(trx, venue);
  const [id] = await insertVenues(trx, [venue], now);
  return venueOfRow(await readVenueRow(trx, id));
}

export async function editVenue(trx, id, { updatedAt: lastSeen, ...changes }, now) {
  const { cityId } = await readVenueRow(trx, id);
  await markVenuesChanged(trx, cityId);
  const row = await readVenueRow(trx, id);
  if (row.updatedAt !== Date.parse(lastSeen)) throw new Refusal("edited_meanwhile");
  const before = venueOfRow(row);
  await requireInCity(trx, { ...before, ...changes });

  // Imports leave these fields alone from now on. A pin is one thing, so it moves as one.
  const edited = Object.keys(changes).filter(
    (field) => !isDeepStrictEqual(changes[field], before[field]),
  );
  if (edited.includes("lat") || edited.includes("lon")) edited.push("lat", "lon");
  const editedFields = [...new Set([...JSON.parse(row.editedFields), ...edited])];

  const updated = await trx
    .updateTable("venues")
    .set(columnsOf({ ...changes, editedFields, updatedAt: nextUpdatedAt(row, now) }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return venueOfRow(updated);
}

/** `updatedAt` is also the venue's version, so it must move even within one millisecond. */
export const nextUpdatedAt = (row, now) => Math.max(now, row.updatedAt + 1);

async function requireInCity(trx, venue) {
  if (!isInCity(venue, await readLiveCity(trx, venue.cityId))) throw new Refusal("outside_city");
}
