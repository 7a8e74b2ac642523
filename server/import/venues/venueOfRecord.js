import { venueInput } from "#domain/inputs.js";
import { characterCount } from "#domain/text.js";
import { formatAddress } from "../../geocoder/addressText.js";
import { asTyped } from "../columns.js";
import { parseOpeningHours } from "../hours/openingHours.js";
import { POSITION_FIELDS, POSITION_NEED, placeInCity } from "../position.js";
import { SKIPPED } from "../skipped.js";
import { STREET_ADDRESS_FIELDS, streetAddressOf } from "../streetAddress.js";
import { kindOf } from "./kinds.js";
import { STANDING_FIELDS } from "./standing.js";
import { TRAIT_FIELDS, traitsOf } from "./traits.js";

export const VENUE_COLUMNS = {
  fields: {
    name: [
      ...["name", "nom", "назва", "venue", "venue name", "business name", "business_n"],
      ...["dba name", "dba", "name:en", "name:fr", "name:uk", "names.primary"],
    ],
    ...POSITION_FIELDS,
    kind: ["kind", "venue kind"],
    amenity: ["amenity", "fclass"],
    placeCategory: [
      "fsq_category_labels",
      "categories.primary",
      "taxonomy.primary",
      "basic_category",
    ],
    category: [
      ...["venue type", "primary type", "type", "category", "тип", "категорія"],
      /categor(?:y|ies?)0?(?:name|label|title)?s?$/,
    ],
    id: ["source id", "id", "fsq_place_id", "place id"],
    osmId: ["@id", "osm_id"],
    osmWayId: ["osm_way_id"],
    osmType: ["@type", "osm_type"],
    openingHours: ["opening_hours", "hours", "horaires", "години роботи"],
    cocktails: ["cocktails", "drink:cocktail", "drink:cocktails"],
    cuisine: ["cuisine", "bar"],
    ...TRAIT_FIELDS,
    ...STANDING_FIELDS,
    ...STREET_ADDRESS_FIELDS,
  },
  flags: ["closed", "lgbtq", "liveMusic"],
  shown: ["name", ...Object.keys(STREET_ADDRESS_FIELDS)],
  needs: [[["name"]], POSITION_NEED],
};

const OSM_ID = /^(node|way|relation)\/\d+$/;

export const isOsmId = (id) => OSM_ID.test(id);

export const isFromOsm = (record) =>
  isOsmId(record.id) ||
  record.osmId !== undefined ||
  record.amenity !== undefined ||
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

  function addressOf(record) {
    const parts = streetAddressOf(record);
    const text = record.address || (parts.street && formatAddress(parts));
    if (venueInput.shape.address.safeParse(text).success) return text;
    onNote("overlong address");
    return "";
  }

  return (record) => {
    const { name = "", openingHours } = record;
    const kind = kindOf(record, fallbackKind);
    if (kind === null) return { skipped: SKIPPED.notNightlife };
    if (!venueInput.shape.name.safeParse(name).success) {
      return { skipped: characterCount(name) < 2 ? SKIPPED.noName : SKIPPED.longName };
    }
    const place = placeInCity(record, city);
    if (place.skipped) return place;
    return {
      sourceId: sourceIdOf(record),
      name,
      kind,
      lat: place.lat,
      lon: place.lon,
      address: ifGiven(record.address ?? record.street, () => addressOf(record)),
      openingHours: ifGiven(openingHours, hoursOf),
      ...traitsOf(record, () => onNote("unknown traits")),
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
