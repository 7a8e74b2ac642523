import assert from "node:assert/strict";
import { test } from "node:test";
import { LEAN, OWN_HISTORY, isKnown } from "../evidence.js";
import { NO_FILTERS, activeFilterCount } from "../filters.js";
import { metresBetween, moveBy } from "../geo.js";
import { CLOSED } from "../levels.js";
import { rankedRows } from "../scene/busiest.js";
import { indexClusters } from "../scene/clusters.js";
import { areaScore, firstOpenStep, frameView } from "../scene/frame.js";
import { sceneAt } from "../scene/scene.js";
import { selectVenues } from "../scene/selection.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { CENTRE, CITY, PHONE, inventCity, inventHour } from "./inventedCity.js";
import { forAll } from "./properties.js";
import { anyCase, isInView, stage } from "./sceneCases.js";

const idsOf = (spots) => spots.map((spot) => (spot.entry ?? spot).venue.id);
const shownOf = (passing, { openOnly }) =>
  passing.filter(({ reading }) => !openOnly || reading !== CLOSED);

// Pubs a few metres apart, all in view, the first `closed` of them closed.
function sceneOfStreet(size, zoom, { filters = NO_FILTERS, closed = 0, live, alter } = {}) {
  const venues = inventCity(size, 1).venues.map((venue, n) => ({
    ...venue,
    ...moveBy(CENTRE, n / 10, 0),
    kind: "pub",
  }));
  const selection = selectVenues(buildVenueTable(venues, CITY), filters);
  const readings = new Int8Array(size).fill(50).fill(CLOSED, 0, closed);
  const frame = frameView(
    selection,
    { ...CENTRE, ...PHONE, zoom },
    null,
    indexClusters(selection.table),
  );
  const hour = inventHour(selection.table, readings, live);
  alter?.(hour);
  return sceneAt(frame, hour, filters.openOnly);
}

test("200 venues in view are pins, and 201 are clusters at any zoom", () => {
  assert.equal(sceneOfStreet(200, 17).pins.length, 200);
  for (const zoom of [12, 15, 19]) assert.deepEqual(sceneOfStreet(201, zoom).pins, []);
  const filters = { ...NO_FILTERS, openOnly: true };
  assert.equal(sceneOfStreet(201, 17, { filters, closed: 1 }).pins.length, 200);
});

test("pins start at zoom 15, give or take the phone's rounding", () => {
  assert.equal(sceneOfStreet(50, 14.995).pins.length, 50);
  assert.equal(sceneOfStreet(50, 14.9).pins.length, 0);
});

test("20 matches of a filter are pins at any zoom", () => {
  const filters = { ...NO_FILTERS, kinds: ["pub"] };
  assert.equal(sceneOfStreet(20, 10, { filters }).pins.length, 20);
  assert.equal(sceneOfStreet(21, 10, { filters }).pins.length, 0);
  assert.equal(sceneOfStreet(20, 10).pins.length, 0);
});

test("the counts and the kind of marker follow the rules", () => {
  forAll(anyCase, (given) => {
    const { view, passing, scene } = stage(given);
    const shown = shownOf(passing, given.filters);
    const inView = shown.filter(({ venue }) => isInView(venue, view));
    const fewMatches = activeFilterCount(given.filters) > 0 && shown.length <= 20;
    assert.deepEqual(
      [scene.matchCount, scene.inViewCount, scene.fewMatches],
      [shown.length, inView.length, fewMatches],
    );
    if (inView.length > 200) {
      assert.deepEqual(scene.pins, []);
    } else if (fewMatches || view.zoom >= 15) {
      assert.deepEqual(idsOf(scene.pins), idsOf(inView).sort());
      assert.deepEqual(scene.clusters, []);
    } else {
      assert.ok(scene.clusters.every(({ rows }) => rows.length > 1));
    }
  });
});

test("markers hold every shown venue in view, once, and no other", () => {
  forAll(anyCase, (given) => {
    const { table, view, passing, scene } = stage(given);
    const shown = shownOf(passing, given.filters);
    const allowed = new Set(shown.map(({ row }) => row));
    const held = [
      ...idsOf(scene.pins).map((id) => table.rowById.get(id)),
      ...scene.clusters.flatMap(({ rows }) => [...rows]),
    ];
    const heldOnce = new Set(held);
    assert.equal(heldOnce.size, held.length);
    assert.ok(held.every((row) => allowed.has(row)));
    const missing = shown.filter(({ venue, row }) => isInView(venue, view) && !heldOnce.has(row));
    assert.deepEqual(idsOf(missing), []);
  });
});

test("a marker carries the best news of its venues, and keys are distinct and in order", () => {
  forAll(anyCase, (given) => {
    const { view, passing, scene } = stage(given);
    const markOf = (spots) =>
      ["live", "unconfirmed"].find((kind) => spots.some((spot) => spot[kind])) ?? null;
    for (const { rows, mark, open } of scene.clusters) {
      const members = passing.filter(({ row }) => rows.includes(row));
      assert.deepEqual(
        [mark, open],
        [markOf(members), members.some(({ reading }) => reading >= 0)],
      );
    }
    for (const { entry, mark } of scene.pins) assert.equal(mark, markOf([entry]));
    assert.equal(
      scene.hasLive,
      passing.some(({ venue, live }) => live && isInView(venue, view)),
    );
    for (const markers of [scene.pins, scene.clusters]) {
      const keys = markers.map(({ key }) => key);
      assert.deepEqual(keys, [...new Set(keys)].sort());
    }
  });
});

test("an Empty live venue is marked, and of very many only the busiest 60", () => {
  const [pin] = sceneOfStreet(1, 17, { live: [0], alter: (hour) => hour.readings.fill(0) }).pins;
  assert.equal(pin.mark, "live");
  const { pins } = sceneOfStreet(100, 17, { live: [...Array(100).keys()] });
  assert.equal(pins.filter(({ mark }) => mark).length, 60);
});

test("among equal scores the better grade is listed first, then the nearer venue", () => {
  const alter = ({ grades, leans }) => {
    grades.set([LEAN, OWN_HISTORY, OWN_HISTORY], 2);
    leans[2] = 1;
  };
  assert.deepEqual(idsOf(sceneOfStreet(6, 17, { live: [5], alter }).busiest), [
    "v5",
    "v3",
    "v4",
    "v2",
    "v0",
    "v1",
  ]);
});

test("the busiest list has what is known to be lively, then guesses less 5 points a kilometre", () => {
  forAll(anyCase, (given) => {
    const { view, passing, scene } = stage(given);
    const pointsOf = ({ venue, reading, grade, lean }) =>
      isKnown(grade) && reading >= 38
        ? 500 + reading
        : reading + lean - metresBetween(venue, given.user ?? view) / 200;
    const expected = passing
      .filter(({ venue, reading }) => reading >= 0 && isInView(venue, view))
      .map(pointsOf)
      .sort((a, b) => b - a)
      .slice(0, 8);
    assert.equal(scene.busiest.length, expected.length);
    // The scene measures on the map's plane, which is metres out across a city.
    scene.busiest.forEach((entry, rank) =>
      assert.ok(Math.abs(pointsOf(entry) - expected[rank]) < 0.05),
    );
  });
});

test("the area's score is the mean of the venues in view, closed ones counting as 0", () => {
  forAll(anyCase, (given) => {
    const { view, frame, hour, passing } = stage(given);
    const readings = passing.filter(({ venue }) => isInView(venue, view)).map((at) => at.reading);
    const open = readings.filter((reading) => reading >= 0);
    const total = open.reduce((sum, reading) => sum + reading, 0);
    assert.equal(areaScore(frame, hour), Math.round(total / readings.length) || 0);
    assert.equal(firstOpenStep(frame.inView, [hour]), open.length > 0 ? 0 : -1);
  });
});

test("the full list holds all that is in view, and starts as the strip does", () => {
  forAll(anyCase, (given) => {
    const { table, frame, hour, scene } = stage(given);
    const rows = rankedRows(frame, hour);
    assert.deepEqual(new Set(rows), new Set(frame.inView));
    assert.deepEqual(
      rows.slice(0, scene.busiest.length).map((row) => table.venues[row].id),
      idsOf(scene.busiest),
    );
  });
});

test("the venues in view that are closed only by assumption are counted", () => {
  forAll(anyCase, (given) => {
    const { view, passing, scene } = stage(given);
    const assumed = passing.filter(
      ({ venue, reading }) =>
        reading === CLOSED && venue.openingHours.length === 0 && isInView(venue, view),
    );
    assert.equal(scene.assumedClosedCount, assumed.length);
  });
});
