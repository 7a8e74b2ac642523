const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

export function metresBetween(a, b) {
  const northing = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const easting = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine =
    northing ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * easting ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The point some metres north and east of another. Good over a city, not over an ocean. */
export function moveBy({ lat, lon }, northMetres, eastMetres) {
  const degrees = 1 / (EARTH_RADIUS_M * RADIANS);
  return {
    lat: lat + northMetres * degrees,
    lon: lon + (eastMetres * degrees) / Math.cos(lat * RADIANS),
  };
}

export function nearestFirst(origin, places, pointOf = (place) => place) {
  return places
    .map((place) => ({ place, metres: metresBetween(origin, pointOf(place)) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}

export const centreOf = (city) => ({ lat: city.centerLat, lon: city.centerLon });

export const isInCity = (point, city) =>
  metresBetween(point, centreOf(city)) <= city.radiusKm * 1000;

export const nearestCity = (point, cities) => nearestFirst(point, cities, centreOf)[0] ?? null;

export function cityAt(point, cities) {
  return nearestCity(
    point,
    cities.filter((city) => isInCity(point, city)),
  );
}

// Web Mercator, as fractions of the world: x from the west, y from the north.
export const worldX = (lon) => lon / 360 + 0.5;
export const worldY = (lat) => 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI);
export const worldWidthInMetres = (lat) => 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS);
export const lonOfWorldX = (x) => (x - 0.5) * 360;
export const latOfWorldY = (y) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
