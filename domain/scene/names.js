import { zoomLevelOf } from "./camera.js";
import { byKey, withPinFor } from "./markers.js";
import { PIN_SIZES, boxOfPin, overlap } from "./pinBoxes.js";

const NAME_ZOOM = 17;
// A name is made of views, and the phone's map copies each to a bitmap.
const MOST_NAMES = 10;
const LONGEST_NAME = 22;
export const NAME_HEIGHT = 20;
const GAP = 2;
// Controls float over the map's top and bottom.
const COVERED = { top: 60, bottom: 105 };

/** Generous, because the phone's map needs a tag's size before its text is laid out. */
export const nameWidthOf = (text) => 16 + 7 * Math.min(LONGEST_NAME, text.length);

/**
 * A scene with names beside its pins, each `gap` points to one `side` of its venue. The `chosen`
 * entry has a pin and a name at any zoom; close in, so have the few that fit, best evidence first.
 */
export function withNames(scene, view, chosen) {
  const isChosen = ({ entry }) => entry.venue.id === chosen?.venue.id;
  const pins = chosen && !scene.pins.some(isChosen) ? withPinFor(chosen, scene.pins) : scene.pins;
  const inSight = zoomLevelOf(view) >= NAME_ZOOM ? pins : pins.filter(isChosen);
  const boxed = inSight.map((pin) => ({ entry: pin.entry, box: boxOfPin(pin, view) }));
  const taken = boxed.map(({ box }) => box);
  const isFree = (place) =>
    place.left >= 0 &&
    place.right <= view.width &&
    place.top >= COVERED.top &&
    place.bottom <= view.height - COVERED.bottom &&
    !taken.some((box) => overlap(box, place));
  const offCentre = ({ box }) => Math.hypot(box.left - view.width / 2, box.top - view.height / 2);
  boxed.sort(
    (a, b) =>
      isChosen(b) - isChosen(a) ||
      meritOf(b.entry) - meritOf(a.entry) ||
      offCentre(a) - offCentre(b),
  );

  const names = [];
  for (const pin of boxed) {
    const { venue } = pin.entry;
    const width = nameWidthOf(venue.name);
    const place = isChosen(pin) ? above(pin.box, width) : beside(pin.box, width).find(isFree);
    if (!place) continue;
    const { side, gap } = place;
    taken.push(place);
    names.push({ key: `name ${venue.id} ${side} ${gap} ${venue.name}`, venue, side, gap });
    if (names.length === MOST_NAMES) break;
  }
  return { ...scene, pins, names: names.sort(byKey), chosen: chosen?.venue };
}

// Grade, then a report that waits for a second, then the crowd.
function meritOf({ reading, grade, lean, unconfirmed }) {
  return 1000 * grade + (unconfirmed ? 1500 : 0) + reading + lean;
}

function above({ left, right, top, bottom }, width) {
  const from = (left + right - width) / 2;
  const gap = Math.round(bottom - top) + GAP;
  return {
    side: "above",
    gap,
    left: from,
    right: from + width,
    top: top - GAP - NAME_HEIGHT,
    bottom: top,
  };
}

function beside({ left, right, bottom }, width) {
  const level = { gap: Math.round((right - left) / 2) + GAP, top: bottom - PIN_SIZES.plain.height };
  level.bottom = level.top + NAME_HEIGHT;
  return [
    { ...level, side: "right", left: right + GAP, right: right + GAP + width },
    { ...level, side: "left", left: left - GAP - width, right: left - GAP },
  ];
}
