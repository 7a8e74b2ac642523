// A city's venues are followed in pages, so that an edit reads one page and not all.
import { sql } from "kysely";
import { selectVenues } from "./queries.js";

const PAGE_SIZE = 250;

export async function readPagesChangedSince(db, cityId, version) {
  const rows = await db
    .selectFrom("venues")
    .select(sql`number / ${sql.lit(PAGE_SIZE)}`.as("page"))
    .distinct()
    .where("cityId", "=", cityId)
    .where("version", ">", version)
    .orderBy("page")
    .execute();
  return rows.map(({ page }) => page);
}

export function readPageRows(db, cityId, page) {
  return selectVenues(db, cityId)
    .where("number", ">=", page * PAGE_SIZE)
    .where("number", "<", (page + 1) * PAGE_SIZE)
    .execute();
}
