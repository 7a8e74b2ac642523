import { toIso } from "#domain/time.js";

const LIST_FIELDS = ["musicStyles", "clientele", "openingHours", "editedFields"];

export function venueOfRow(row) {
  return {
    id: row.id,
    cityId: row.cityId,
    name: row.name,
    kind: row.kind,
    musicStyles: JSON.parse(row.musicStyles),
    dressCode: row.dressCode,
    clientele: JSON.parse(row.clientele),
    lat: row.lat,
    lon: row.lon,
    address: row.address,
    openingHours: JSON.parse(row.openingHours),
    status: row.status,
    updatedAt: toIso(row.updatedAt),
  };
}

/** Any of a venue's fields, as the table stores them. */
export function columnsOf(fields) {
  const columns = { ...fields };
  for (const field of LIST_FIELDS) {
    if (field in fields) columns[field] = JSON.stringify(fields[field]);
  }
  return columns;
}
