import { setImmediate as nextTurn } from "node:timers/promises";
import { inTurns } from "../db/inTurns.js";
import { inTransaction } from "../db/transactions.js";
import { columnsOfStreet, createStreetList, pointsOfStreet } from "./streetList.js";

const NAMES_PER_TURN = 500;

/** Replaces a city's addresses with `{ number, street, postcode?, lat, lon }` points. */
export async function replaceAddresses(db, cityId, points) {
  const list = createStreetList();
  for await (const point of points) list.add(point);
  await replaceStreets(db, cityId, list.streets());
}

/** Readers see the old streets until all the new ones are stored, even if this is cut short. */
export async function replaceStreets(db, cityId, streets, onProgress) {
  const generation = await inTransaction(db, (trx) => claimGeneration(trx, cityId));
  const rowOf = (street) => ({ cityId, generation, ...columnsOfStreet(street) });
  const insert = (batch) =>
    inTransaction(db, (trx) => trx.insertInto("streets").values(batch.map(rowOf)).execute());
  await inTurns(streets, insert, onProgress);
  const switched = await inTransaction(db, (trx) =>
    trx
      .updateTable("addressBooks")
      .set({ currentGeneration: generation })
      .where("cityId", "=", cityId)
      .where("claimedGeneration", "=", generation)
      .returning("cityId")
      .executeTakeFirst(),
  );
  if (!switched) throw new Error("A later import of this city's addresses has taken over");
  await removeGenerationsBefore(db, cityId, generation);
}

/** The addresses in use as `{ cityId, generation }`, or undefined if the city has none. */
export function readAddressBook(db, cityId) {
  return db
    .selectFrom("addressBooks")
    .select(["cityId", "currentGeneration as generation"])
    .where("cityId", "=", cityId)
    .where("currentGeneration", "is not", null)
    .executeTakeFirst();
}

export async function countAddresses(db, cityId) {
  const book = await readAddressBook(db, cityId);
  const streets = book ? await streetsOf(db, book).select("points").execute() : [];
  return streets.reduce((count, { points }) => count + JSON.parse(points).length, 0);
}

/** Every street's `{ number, name }`, letting other work run between pages. */
export async function* readStreetNames(db, book) {
  for (let from = 0; ; from += NAMES_PER_TURN) {
    const page = await streetsOf(db, book)
      .select(["number", "name"])
      .where("number", ">=", from)
      .where("number", "<", from + NAMES_PER_TURN)
      .orderBy("number")
      .execute();
    if (page.length === 0) return;
    yield* page;
    await nextTurn();
  }
}

export async function readPoints(db, book, streetNumbers) {
  const streets = await streetsOf(db, book)
    .select(["name", "points"])
    .where("number", "in", streetNumbers)
    .orderBy("number")
    .execute();
  return streets.flatMap(pointsOfStreet);
}

const streetsOf = (db, { cityId, generation }) =>
  db.selectFrom("streets").where("cityId", "=", cityId).where("generation", "=", generation);

async function claimGeneration(trx, cityId) {
  const { claimedGeneration } = await trx
    .insertInto("addressBooks")
    .values({ cityId, claimedGeneration: 1 })
    .onConflict((conflict) =>
      conflict.column("cityId").doUpdateSet((column) => ({
        claimedGeneration: column("addressBooks.claimedGeneration", "+", 1),
      })),
    )
    .returning("claimedGeneration")
    .executeTakeFirstOrThrow();
  return claimedGeneration;
}

// This also clears what interrupted imports left behind.
async function removeGenerationsBefore(db, cityId, generation) {
  const isOld = (where) => where("cityId", "=", cityId).and("generation", "<", generation);
  const rows = await db.selectFrom("streets").select("number").distinct().where(isOld).execute();
  const numbers = rows.map((row) => row.number);
  await inTurns(numbers, (batch) =>
    inTransaction(db, (trx) =>
      trx.deleteFrom("streets").where(isOld).where("number", "in", batch).execute(),
    ),
  );
}
