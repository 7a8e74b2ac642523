// A city's venues are followed in pages, so that an edit reads one page and not all.
import { sql } from "kysely";
import { selectVenues } from "./queries.js";
import { venueOfRow } from "./rows.js";

const PAGE_SIZE = 500;

/** Every edit raises a venue's updatedAt and none is ever deleted, so any change moves a stamp. */
export function readPageStamps(db, cityId) {
  return db
    .selectFrom("venues")
    .select([sql`number / ${sql.lit(PAGE_SIZE)}`.as("page"), db.fn.sum("updatedAt").as("stamp")])
    .where("cityId", "=", cityId)
    .groupBy("page")
    .orderBy("page")
    .execute();
}

export async function readVenuePage(db, cityId, page) {
  const rows = await selectVenues(db, cityId)
    .where("number", ">=", page * PAGE_SIZE)
    .where("number", "<", (page + 1) * PAGE_SIZE)
    .execute();
  return rows.map(venueOfRow);
}
