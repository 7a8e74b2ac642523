import { MOST_FAVOURITES } from "#domain/limits.js";
import { Refusal } from "../refusal.js";
import { readVenueRow } from "../venues/queries.js";
import { venueOfRow } from "../venues/rows.js";

export async function readFavourites(db, userId) {
  const rows = await db
    .selectFrom("favourites")
    .innerJoin("venues", "venues.id", "favourites.venueId")
    .selectAll("venues")
    .where("userId", "=", userId)
    .orderBy("favourites.createdAt", "desc")
    .orderBy("venues.number", "desc")
    .execute();
  return rows.map(venueOfRow);
}

export async function saveFavourite(trx, userId, venueId, now) {
  await readVenueRow(trx, venueId);
  const saved = await trx
    .selectFrom("favourites")
    .select("venueId")
    .where("userId", "=", userId)
    .execute();
  if (saved.some((row) => row.venueId === venueId)) return;
  if (saved.length >= MOST_FAVOURITES) throw new Refusal("too_many_favourites");
  await trx
    .insertInto("favourites")
    .values({ userId, venueId, createdAt: now })

    .execute();
}

export function forgetFavourite(trx, userId, venueId) {
  return trx
    .deleteFrom("favourites")
    .where("userId", "=", userId)
    .where("venueId", "=", venueId)
    .execute();
}
