import { parseAddress } from "./addressText.js";
import { chooseCandidates } from "./candidates.js";
import { readAddressBook, readPoints, readStreetNames } from "./store.js";
import { createStreetIndex } from "./streetIndex.js";

const MAX_STREETS = 20;

/** Turns typed addresses into points, from the addresses imported for each city. */
export function createGeocoder(db) {
  const indexes = new Map();

  async function geocode(city, address) {
    const book = await readAddressBook(db, city.id);
    if (!book) return { addressesLoaded: false, candidates: [] };
    const candidates = await search(book, parseAddress(address, city));
    // An import that ended meanwhile may have removed the streets as they were being read.
    const { generation } = await readAddressBook(db, city.id);
    if (generation !== book.generation) return geocode(city, address);
    return { addressesLoaded: true, candidates };
  }

  async function search(book, { readings, ...place }) {
    const index = await indexOf(book);
    for (const find of [index.find, index.findMisspelt]) {
      for (const { number, street } of readings) {
        const streets = find(street).slice(0, MAX_STREETS);
        if (streets.length === 0) continue;
        const typed = { ...place, number, isMisspelt: find === index.findMisspelt };
        return chooseCandidates(await readPoints(db, book, streets), typed);
      }
    }
    return [];
  }

  function indexOf(book) {
    const { cityId, generation } = book;
    if (indexes.get(cityId)?.generation !== generation) {
      const index = buildIndex(db, book);
      indexes.set(cityId, { generation, index });
      index.catch(() => indexes.delete(cityId));
    }
    return indexes.get(cityId).index;
  }

  return { geocode };
}

async function buildIndex(db, book) {
  const index = createStreetIndex();
  for await (const street of readStreetNames(db, book)) index.add(street);
  return index;
}
