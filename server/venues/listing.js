import { sql } from "kysely";
import { buildDocument } from "../http/document.js";
import { selectVenues } from "./queries.js";
import { venueOfRow } from "./rows.js";

const PAGE_SIZE = 500;
const [OPENING, COMMA, CLOSING] = ['{"venues":[', ",", "]}"].map((text) => Buffer.from(text));

/** A city's venues as JSON, in pages, so that an edit reads and serialises one page and not all. */
export class VenueListing {
  #cityId;
  #pages = new Map();
  #forCurators = null;

  constructor(cityId) {
    this.#cityId = cityId;
  }

  /** Reads the pages that changed, and hands the venues of each to `takeVenues`. */
  async refresh(db, takeVenues) {
    for (const { page, stamp } of await this.#readStamps(db)) {
      if (this.#pages.get(page)?.stamp === stamp) continue;
      const venues = await this.#readPage(db, page);
      await takeVenues(venues);
      const [active, archived] = [jsonOf(venues, "active"), jsonOf(venues, "archived")];
      this.#pages.set(page, { stamp, active, archived });
    }
    this.#forCurators = null;
    this.forGoers = await buildDocument(this.#join(["active"]));
  }

  forCurators() {
    this.#forCurators ??= buildDocument(this.#join(["active", "archived"]), "private, no-cache");
    return this.#forCurators;
  }

  // Every edit raises a venue's updatedAt and none is ever deleted, so any change moves the sum.
  #readStamps(db) {
    return db
      .selectFrom("venues")
      .select([sql`number / ${sql.lit(PAGE_SIZE)}`.as("page"), db.fn.sum("updatedAt").as("stamp")])
      .where("cityId", "=", this.#cityId)
      .groupBy("page")
      .orderBy("page")
      .execute();
  }

  async #readPage(db, page) {
    const rows = await selectVenues(db, this.#cityId)
      .where("number", ">=", page * PAGE_SIZE)
      .where("number", "<", (page + 1) * PAGE_SIZE)
      .execute();
    return rows.map(venueOfRow);
  }

  #join(statuses) {
    const members = statuses
      .flatMap((status) => [...this.#pages.values()].map((page) => page[status]))
      .filter((json) => json.length > 0)
      .flatMap((json) => [COMMA, json]);
    return Buffer.concat([OPENING, ...members.slice(1), CLOSING]);
  }
}

function jsonOf(venues, status) {
  const list = JSON.stringify(venues.filter((venue) => venue.status === status));
  return Buffer.from(list.slice(1, -1));
}
