import { randomId } from "../db/ids.js";
import { requireUnchanged } from "../db/unchanged.js";
import { Refusal, notFound } from "../refusal.js";
import { isCalled, slugOf } from "./names.js";

const MAX_SLUG_LENGTH = 50;

export function cityOfRow(row) {
  const {
    id,
    name,
    country,
    status,
    centerLat,
    centerLon,
    radiusKm,
    timezone,
    closesBy,
    voteCount,
  } = row;
  return {
    ...{ id, name, country, status, centerLat, centerLon, radiusKm, timezone, closesBy, voteCount },
    credits: JSON.parse(row.credits),
  };
}

export const readCityRows = (db) => db.selectFrom("cities").selectAll().orderBy("id").execute();

export async function readLiveCity(db, id) {
  const live = (await readCityRows(db)).filter((row) => row.status === "live");
  const row = live.find((city) => city.id === id);
  if (row) return cityOfRow(row);
  const message = `There is no live city "${id}". Live cities: ${live.map((city) => city.id).join(", ")}`;
  throw new Refusal("not_found", { message });
}

export async function createCandidate(trx, { name, country }) {
  await requireNewCity(trx, { name, country });
  const insert = (id) =>
    trx
      .insertInto("cities")
      .values({ id, name, country, status: "candidate" })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
  // An operator types this id to launch the city, so it is the name wherever that can be.
  const slug = slugOf(name).slice(0, MAX_SLUG_LENGTH) || country.toLowerCase();
  return cityOfRow((await insert(slug)) ?? (await insert(`${slug}-${randomId()}`)));
}

export async function updateCandidate(trx, id, { was, ...changes }) {
  const row = await changeCandidate(trx, id, {});
  requireUnchanged(row, changes, was);
  await requireNewCity(trx, { ...row, ...changes });
  return cityOfRow(await changeCandidate(trx, id, changes));
}

async function requireNewCity(trx, { id, name, country }) {
  // Locked, or two curators could add one city at the same moment.
  await trx
    .updateTable("installation")
    .set((column) => ({ lastVenueNumber: column.ref("lastVenueNumber") }))
    .execute();
  const cities = await readCityRows(trx);
  if (cities.some((city) => city.id !== id && city.country === country && isCalled(city, name))) {
    throw new Refusal("city_exists");
  }
}

export async function removeCandidate(trx, id) {
  await changeCandidate(trx, id, {});
  await trx.deleteFrom("cities").where("id", "=", id).execute();
}

/** Updates a live city, which locks it until `trx` ends, and returns its row. */
export function changeLiveCity(trx, id, changes) {
  return trx
    .updateTable("cities")
    .set({ status: "live", ...changes })
    .where("id", "=", id)
    .where("status", "=", "live")
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
}

/** Tells every server to build the city's map again. */
export const raiseRevision = (trx, id) =>
  changeLiveCity(trx, id, { revision: (column) => column("revision", "+", 1) });

/** Updates a city, which locks it, or refuses if it is not a candidate. */
export async function changeCandidate(trx, id, changes) {
  const row = await trx
    .updateTable("cities")
    .set({ status: "candidate", ...changes })
    .where("id", "=", id)
    .where("status", "=", "candidate")
    .returningAll()
    .executeTakeFirst();
  if (row) return row;
  const city = await trx
    .selectFrom("cities")
    .select("name")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!city) throw new Refusal("not_found", { message: `There is no city "${id}"` });
  throw new Refusal("city_not_candidate", { message: `${city.name} is already live` });
}
