import { buildDocument } from "../http/document.js";

const [OPENING, COMMA, CLOSING] = ['{"venues":[', ",", "]}"].map((text) => Buffer.from(text));

/** A city's venues as JSON, in pages, so that an edit serialises one page and not all. */
export class VenueListing {
  #pages = new Map();
  #forGoers = null;
  #forCurators = null;

  putPage(page, venues) {
    this.#pages.set(page, {
      active: jsonOf(venues, "active"),
      archived: jsonOf(venues, "archived"),
    });
    this.#forGoers = this.#forCurators = null;
  }

  forGoers() {
    this.#forGoers ??= buildDocument(this.#join(["active"]));
    return this.#forGoers;
  }

  forCurators() {
    this.#forCurators ??= buildDocument(this.#join(["active", "archived"]), "private, no-cache");
    return this.#forCurators;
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
