import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { NO_FILTERS } from "../filters.js";
import { moveBy } from "../geo.js";
import { screenPointOf } from "../scene/camera.js";
import { frameView } from "../scene/frame.js";
import { NAME_HEIGHT, nameWidthOf, withNames } from "../scene/names.js";
import { boxOfPin, overlap, venuesMeantBy } from "../scene/pinBoxes.js";
import { sceneAt } from "../scene/scene.js";
import { selectVenues } from "../scene/selection.js";
import { entryAt } from "../scene/timeline.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { CENTRE, CITY, PHONE, inventCity, inventHour } from "./inventedCity.js";
import { forAll } from "./properties.js";
import { anyCase, stage } from "./sceneCases.js";

const closeCase = fc
  .tuple(anyCase, fc.constantFrom(16.9, 17, 18, 19))
  .map(([given, zoom]) => ({ ...given, zoom }));

function boxOfName({ venue, side, gap }, view) {
  const { x, y } = screenPointOf(venue, view);
  const width = nameWidthOf(venue.name);
  const left = side === "right" ? x + gap : x - gap - width;
  return { left, right: left + width, top: y - 30, bottom: y - 30 + NAME_HEIGHT };
}

test("from zoom 17 a few pins are named, and no name covers a pin or another name", () => {
  let named = 0;
  forAll(closeCase, (given) => {
    const { view, scene } = stage(given);
    const { names, pins } = withNames(scene, view, null);
    assert.ok(names.length <= (view.zoom < 17 ? 0 : 10));
    const boxes = [
      ...names.map((name) => boxOfName(name, view)),
      ...pins.map((pin) => boxOfPin(pin, view)),
    ];
    names.forEach((_, at) =>
      assert.equal(boxes.filter((box) => overlap(box, boxes[at])).length, 1),
    );
    named += names.length;
  });
  assert.ok(named > 200);
});

// Bars in a line from south to north, `gap` metres apart.
function street(size, gap, live) {
  const venues = inventCity(size, 1).venues.map((venue, n) => ({
    ...venue,
    ...moveBy(CENTRE, (n - size / 2) * gap, 0),
  }));
  const table = buildVenueTable(venues, CITY);
  const view = { ...CENTRE, ...PHONE, zoom: 17 };
  const hour = inventHour(table, Array(size).fill(50), live);
  return {
    venues,
    view,
    scene: sceneAt(frameView(selectVenues(table, NO_FILTERS), view), hour, false),
  };
}

test("a live venue is named before nearer guesses", () => {
  const isNamed = ({ venues, view, scene }) =>
    withNames(scene, view).names.some(({ venue }) => venue === venues[0]);
  assert.deepEqual([isNamed(street(16, 18, [])), isNamed(street(16, 18, [0]))], [false, true]);
});

test("a tap means every venue whose pin overlaps the one hit", () => {
  const meant = ({ venues, view, scene }) =>
    venuesMeantBy(venues[0], scene.pins, view).map(({ id }) => id);
  assert.deepEqual(meant(street(3, 0)), ["v0", "v1", "v2"]);
  assert.deepEqual(meant(street(3, 15)), ["v0", "v1"]);
  assert.deepEqual(meant(street(3, 30)), ["v0"]);
});

test("the opened venue has one pin and its name, whatever the zoom and filters", () => {
  forAll(anyCase, (given) => {
    const { table, view, hour, scene } = stage(given);
    fc.pre(table.venues.length > 0);
    const { names, pins } = withNames(scene, view, entryAt(table, hour, 0));
    assert.equal(pins.filter(({ entry }) => entry.venue.id === "v0").length, 1);
    assert.deepEqual(
      names.filter(({ side }) => side === "above").map(({ venue }) => venue.id),
      ["v0"],
    );
  });
});
