// The room that pins take on screen, in points.
import { screenPointOf } from "./camera.js";

export const PIN_SIZES = {
  plain: { width: 22, height: 30 },
  unconfirmed: { width: 30, height: 30 },
  live: { width: 54, height: 54 },
};

export function boxOfPin({ entry, mark }, view) {
  const { x, y } = screenPointOf(entry.venue, view);
  const { width, height } = PIN_SIZES[mark ?? "plain"];
  return { left: x - width / 2, right: x + width / 2, top: y - height, bottom: y };
}

export const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The venues that a tap on one's pin could mean: itself, and those whose pins overlap it. */
export function venuesMeantBy(venue, pins, view) {
  const tapped = pins.find(({ entry }) => entry.venue.id === venue.id);
  return tapped ? venuesUnder(boxOfPin(tapped, view), pins, view) : [venue];
}

/** The venues whose pins come within `radius` points of a place. */
export function venuesAround(place, radius, pins, view) {
  const { x, y } = screenPointOf(place, view);
  return venuesUnder(
    { left: x - radius, right: x + radius, top: y - radius, bottom: y + radius },
    pins,
    view,
  );
}

function venuesUnder(box, pins, view) {
  return pins.filter((pin) => overlap(box, boxOfPin(pin, view))).map(({ entry }) => entry.venue);
}
