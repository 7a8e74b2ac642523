import { isDeepStrictEqual } from "node:util";
import { isInCity } from "#domain/geo.js";
import { withUsualCloses } from "#domain/schedule.js";
import { changeLiveCity, readLiveCity } from "../cities/queries.js";
import { insertAll } from "../db/batches.js";
import { Refusal, notFound } from "../refusal.js";
import { columnsOf, venueOfRow } from "./rows.js";

/** A city's venues, archived ones included, oldest first. */
export const selectVenues = (db, cityId) =>
  db.selectFrom("venues").selectAll().where("cityId", "=", cityId).orderBy("number");

export function readVenueRow(db, id) {
  return db.selectFrom("venues").selectAll().where("id", "=", id).executeTakeFirstOrThrow(notFound);
}

// Servers read again the venues whose version is past the last that they saw.
async function nextVersion(trx, cityId) {
  const venuesVersion = (column) => column("venuesVersion", "+", 1);
  return (await changeLiveCity(trx, cityId, { venuesVersion })).venuesVersion;
}

/** Stores some of a city's venue rows, which were read under its lock and then changed. */
export async function rewriteVenueRows(trx, rows, now) {
  const version = await nextVersion(trx, rows[0].cityId);
  // Setting the id, even to itself, would make both engines check every row that refers to it.
  const columns = Object.keys(rows[0]).filter((column) => column !== "id");
  const newValues = ({ ref }) =>
    Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)]));
  await trx
    .insertInto("venues")
    // Curators' edits are checked against updatedAt, so it must move even within one millisecond.
    .values(rows.map((row) => ({ ...row, version, updatedAt: Math.max(now, row.updatedAt + 1) })))
    .onConflict((conflict) => conflict.column("id").doUpdateSet(newValues))
    .execute();
}

/** Stores a city's new venues and returns their ids, which are serial because those compress best. */
export async function insertVenues(trx, venues, now) {
  if (venues.length === 0) return [];
  const version = await nextVersion(trx, venues[0].cityId);
  const { lastVenueNumber } = await trx
    .updateTable("installation")
    .set((column) => ({ lastVenueNumber: column("lastVenueNumber", "+", venues.length) }))
    .returning("lastVenueNumber")
    .executeTakeFirstOrThrow();
  const rows = venues.map((venue, index) => {
    const number = lastVenueNumber - venues.length + 1 + index;
    return {
      ...columnsOf(venue),
      id: `v${number}`,
      number,
      status: "active",
      updatedAt: now,
      version,
    };
  });
  await insertAll(trx, "venues", rows);
  return rows.map((row) => row.id);
}

export async function createVenue(trx, venue, now) {
  const [id] = await insertVenues(trx, [await fitToCity(trx, venue)], now);
  return venueOfRow(await readVenueRow(trx, id));
}

export async function editVenue(trx, id, { updatedAt: lastSeen, ...changes }, now) {
  const { cityId } = await readVenueRow(trx, id);
  await changeLiveCity(trx, cityId);
  const row = await readVenueRow(trx, id);
  if (row.updatedAt !== Date.parse(lastSeen)) throw new Refusal("edited_meanwhile");
  const before = venueOfRow(row);
  const { openingHours } = await fitToCity(trx, { ...before, ...changes });

  // Imports leave these fields alone from now on. A pin is one thing, so it moves as one.
  const edited = Object.keys(changes).filter(
    (field) => !isDeepStrictEqual(changes[field], before[field]),
  );
  if (edited.includes("lat") || edited.includes("lon")) edited.push("lat", "lon");
  const editedFields = [...new Set([...JSON.parse(row.editedFields), ...edited])];

  await rewriteVenueRows(
    trx,
    [{ ...row, ...columnsOf({ ...changes, openingHours, editedFields }) }],
    now,
  );
  return venueOfRow(await readVenueRow(trx, id));
}

async function fitToCity(trx, venue) {
  const city = await readLiveCity(trx, venue.cityId);
  if (!isInCity(venue, city)) throw new Refusal("outside_city");
  return withUsualCloses(venue, city);
}
