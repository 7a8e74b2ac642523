import { venueInput } from "#domain/inputs.js";
import { characterCount } from "#domain/text.js";
import { formatAddress } from "../../geocoder/addressText.js";
import { asTyped } from "../columns.js";
import { POSITION_FIELDS, POSITION_NEED, placeInCity } from "../position.js";
import { SKIPPED } from "../skipped.js";
import { STREET_ADDRESS_FIELDS, streetAddressOf } from "../streetAddress.js";
import { parseOpeningHours } from "./openingHours.js";
import { TRAIT_BY_KEY, keysIn, kindOf } from "./traits.js";

export const VENUE_COLUMNS = {
  fields: {
    name: [
      ...["name", "nom", "назва", "venue", "venue name", "business name", "business_n"],
      ...["dba name", "dba", "name:en", "name:fr", "name:uk"],
    ],
    ...POSITION_FIELDS,
    kind: ["kind", "amenity", "fclass", "venue kind", "venue type", "type", "category", "тип"],
    id: ["source id", "id"],
    osmId: ["@id", "osm_id"],
    osmWayId: ["osm_way_id"],
    osmType: ["@type", "osm_type"],
    openingHours: ["opening_hours", "hours", "horaires", "години роботи"],
    musicStyles: ["music styles", "music style", "music"],
    dressCode: ["dress code"],
    clientele: ["clientele"],
    cocktails: ["cocktails", "drink:cocktail", "drink:cocktails"],
    cuisine: ["cuisine", "bar"],
    ...STREET_ADDRESS_FIELDS,
  },
  needs: [[["name"]], POSITION_NEED],
};

const OSM_ID = /^(node|way|relation)\/\d+$/;

export const isOsmId = (id) => OSM_ID.test(id);

export const isFromOsm = (record) =>
  isOsmId(record.id) ||
  record.osmId !== undefined ||
  (record.tags !== undefined && /"(amenity|addr:\w+|name:\w+|source)"/.test(record.tags));

/**
 * Returns a function from a record to a venue, or to `{ skipped }` with the reason.
 * A field that the record has no column for stays undefined. `onNote` hears of values left out.
 */
export function createVenueReader(city, fallbackKind, onNote) {
  const hoursByText = new Map([["", []]]);

  function hoursOf(text) {
    if (!hoursByText.has(text)) hoursByText.set(text, parseOpeningHours(text));
    if (!hoursByText.get(text)) onNote("unreadable hours");
    return hoursByText.get(text) ?? [];
  }

  function traitsOf(field, cell) {
    const traits = keysIn(cell).map((key) => TRAIT_BY_KEY[field].get(key));
    if (traits.includes(undefined)) onNote("unknown traits");
    return [...new Set(traits.filter(Boolean))];
  }

  function addressOf(record) {
    const parts = streetAddressOf(record);
    const text = record.address || (parts.street && formatAddress(parts));
    if (venueInput.shape.address.safeParse(text).success) return text;
    onNote("overlong address");
    return "";
  }

  return (record) => {
    const { name = "", openingHours, musicStyles, dressCode, clientele } = record;
    const kind = kindOf(record, fallbackKind);
    if (kind === null) return { skipped: SKIPPED.notNightlife };
    if (!venueInput.shape.name.safeParse(name).success) {
      return { skipped: characterCount(name) < 2 ? SKIPPED.noName : SKIPPED.longName };
    }
    const place = placeInCity(record, city);
    if (place.skipped) return place;
    return {
      ...{ sourceId: sourceIdOf(record), name, kind, ...place },
      address: ifGiven(record.address ?? record.street, () => addressOf(record)),
      openingHours: ifGiven(openingHours, hoursOf),
      musicStyles: ifGiven(musicStyles, (cell) => traitsOf("musicStyles", cell)),
      clientele: ifGiven(clientele, (cell) => traitsOf("clientele", cell)),
      dressCode: ifGiven(dressCode, (cell) => traitsOf("dressCode", cell)[0] ?? "none"),
    };
  };
}

const ifGiven = (cell, read) => (cell === undefined ? undefined : read(cell));

// OpenStreetMap numbers nodes, ways and relations apart, so its ids need their type.
function sourceIdOf({ id, osmId, osmWayId, osmType }) {
  if (osmWayId) return `way/${osmWayId}`;
  if (osmId && osmType && !isOsmId(osmId)) return `${osmType.toLowerCase()}/${osmId}`;
  return asTyped(osmId || id) || undefined;
}
