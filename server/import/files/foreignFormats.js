const FROM_OSM = "Convert it with: osmium export FILE -o city.geojson";
const FROM_GIS = "Convert it with: ogr2ogr -t_srs EPSG:4326 city.geojson FILE";
const FROM_SHEET = "Save it as CSV UTF-8";

// How each begins, read as Latin-1.
/* eslint-disable no-control-regex */
const FORMATS = [
  [/^.{6}OSMHeader/s, "OpenStreetMap PBF", FROM_OSM],
  [/^\W*(?:<\?xml[^]*)?<osm\b/, "OpenStreetMap XML", FROM_OSM],
  [/^\W*(?:<\?xml[^]*)?<(?:kml|gpx)\b/, "KML or GPX", FROM_GIS],
  [/^\W*<(?:\?xml|!doctype|html)/i, "XML or a web page", "Download the data as CSV or GeoJSON"],
  [/^PK\x03\x04[^]*(?:\[Content_Types]|xl\/|docProps\/)/, "an Excel workbook (xlsx)", FROM_SHEET],
  [/^PK\x03\x04[^]*opendocument/, "an OpenDocument sheet (ods)", FROM_SHEET],
  [/^PK\x03\x04/, "a zip archive", "Unzip it, and import the CSV or GeoJSON inside"],
  [/^BZh\d1AY|^7z\xbc\xaf|^\xfd7zXZ/, "a bzip2, 7z or xz archive", "Unpack it first"],
  [/^\xd0\xcf\x11\xe0/, "an Excel workbook (xls)", FROM_SHEET],
  [/^PAR1\x15/, "Parquet", FROM_GIS],
  [/^SQLite format 3/, "a GeoPackage or SQLite database", FROM_GIS],
  [/^\0\0\x27\x0a/, "a Shapefile", FROM_GIS],
];
/* eslint-enable no-control-regex */
const TELLING_BYTES = 2000;

/** Names a format in which cities publish but which is not read here, with the way out. */
export function refuseForeignFormat(firstBytes) {
  const start = firstBytes.toString("latin1", 0, TELLING_BYTES);
  const [, name, advice] = FORMATS.find(([signature]) => signature.test(start)) ?? [];
  if (name) throw new Error(`The file is ${name}, which is not read. ${advice}`);
}
