import assert from "node:assert/strict";
import { test } from "node:test";
import { NO_FILTERS } from "../filters.js";
import { moveBy } from "../geo.js";
import { BANDS } from "../levels.js";
import { frameView } from "../scene/frame.js";
import { heatPoints } from "../scene/heat.js";
import { HEAT_CEILING, HEAT_SCALE } from "../scene/heatScale.js";
import { selectVenues } from "../scene/selection.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { ceilingOn, heatAt, inPixels, inReach } from "./googleHeatModel.js";
import { CENTRE, CITY, PHONE, inventCity, inventHour } from "./inventedCity.js";
import { forAll } from "./properties.js";
import { anyCase, isInView, pointsApart, stage } from "./sceneCases.js";

const ANCHOR = { latitude: -84, longitude: 0, weight: HEAT_CEILING };
const bandOfHeat = (heat) => BANDS.findLastIndex(({ name }) => heat >= HEAT_SCALE[name].starts);
const bandOfScore = (score) => BANDS.findIndex(({ max }) => score <= max);
const bandOfWeight = (weight) =>
  BANDS.findIndex(({ name }) => weight >= HEAT_SCALE[name].lone && weight <= HEAT_SCALE[name].full);
const totalOf = (points) => points.reduce((sum, { weight }) => sum + weight, 0);

// Venues in rows of 40, `metres` apart, around the centre.
function heatOfGrid(scores, metres, zoom, live) {
  const venues = inventCity(scores.length, 1).venues.map((venue, n) => ({
    ...venue,
    ...moveBy(CENTRE, Math.floor(n / 40) * metres, ((n + 20) % 40) * metres - 20 * metres),
  }));
  const selection = selectVenues(buildVenueTable(venues, CITY), NO_FILTERS);
  const frame = frameView(selection, { ...CENTRE, ...PHONE, zoom }, null);
  return heatPoints(frame, inventHour(selection.table, scores, live));
}

function bandAtCentre(scores) {
  const pixels = inPixels(heatOfGrid(scores, 10, 14), 14);
  return bandOfHeat(heatAt(pixels, pixels[0]));
}

test("a lone venue shows the band of its score", () => {
  for (let score = 1; score <= 100; score++) {
    assert.equal(bandAtCentre([score]), bandOfScore(score));
  }
});

test("ten quiet bars stay cool, and one packed club among them is hot", () => {
  assert.equal(bandAtCentre(Array(10).fill(15)), 0);
  assert.equal(bandAtCentre([...Array(10).fill(15), 95]), 3);
});

test("a spot brightens with the venues of its own band, and is full if one is live", () => {
  const { lone, full } = HEAT_SCALE.warm;
  const weightOf = (scores, live) => heatOfGrid(scores, 1, 14, live)[0].weight;
  const weights = [1, 2, 5, 20].map((count) => weightOf(Array(count).fill(72)));
  assert.deepEqual([weights[0], weights[3]], [lone, full]);
  assert.ok(lone < weights[1] && weights[1] < weights[2] && weights[2] < full);
  assert.equal(weightOf([72, ...Array(19).fill(30)]), lone);
  assert.deepEqual([weightOf([72], [0]), weightOf([72, 60], [1])], [full, full]);
});

test("no number of venues, however spaced, adds up to the next band", () => {
  for (const score of [19, 49, 79]) {
    for (const metres of [15, 31, 43]) {
      const pixels = inPixels(heatOfGrid(Array(1600).fill(score), metres, 14), 14);
      const hottest = Math.max(...pixels.map((at) => heatAt(pixels, at)));
      assert.equal(bandOfHeat(hottest), bandOfScore(score));
    }
  }
});

test("among equal scores a spot is drawn on a live venue, else on the one with most neighbours", () => {
  const places = [0, 110, 150, 190, 200, 210].map((east) => moveBy(CENTRE, 0, east));
  const venues = inventCity(places.length, 1).venues.map((venue, n) => ({
    ...venue,
    ...places[n],
  }));
  const table = buildVenueTable(venues, CITY);
  const frame = frameView(selectVenues(table, NO_FILTERS), { ...CENTRE, ...PHONE, zoom: 14 }, null);
  const firstKept = (live) => {
    const [{ longitude }] = heatPoints(
      frame,
      inventHour(
        table,
        places.map(() => 72),
        live,
      ),
    );
    return places.findIndex(({ lon }) => lon === longitude);
  };
  assert.notEqual(firstKept([]), 0);
  assert.equal(firstKept([0]), 0);
});

test("a city that is packed all over stays under the ceiling, and spends it in view", () => {
  const points = heatOfGrid(Array(1600).fill(100), 130, 14);
  const total = totalOf(points);
  assert.ok(total < HEAT_CEILING && total >= HEAT_CEILING - HEAT_SCALE.hot.full);
  const view = { ...CENTRE, ...PHONE, zoom: 14 };
  assert.ok(points.every(({ latitude: lat, longitude: lon }) => isInView({ lat, lon }, view)));
});

test("points are spaced, and every venue left out has a point as hot beside it", () => {
  forAll(anyCase, (given) => {
    const { view, passing, scene } = stage(given);
    // A tile pixel is a point of the next zoom.
    const crowding = (place) =>
      scene.heat.filter(({ latitude: lat, longitude: lon }) => {
        return Math.hypot(...pointsApart({ lat, lon }, place, scene.zoomLevel + 1)) < 40;
      });
    const lit = passing.filter(({ venue, reading }) => reading > 0 && isInView(venue, view, 0.5));
    for (const { latitude: lat, longitude: lon, weight } of scene.heat) {
      const here = lit.filter(({ venue }) => venue.lat === lat && venue.lon === lon);
      assert.ok(here.some(({ reading }) => bandOfScore(reading) === bandOfWeight(weight)));
      assert.equal(crowding({ lat, lon }).length, 1);
    }
    for (const { venue, reading } of lit) {
      assert.ok(crowding(venue).some(({ weight }) => bandOfWeight(weight) >= bandOfScore(reading)));
    }
  });
});

test("the anchor is the ceiling on both platforms", () => {
  forAll(anyCase, (given) => {
    const { heat, zoomLevel } = stage(given).scene;
    for (const platform of ["android", "ios"]) {
      assert.equal(ceilingOn(platform, [...heat, ANCHOR], zoomLevel), HEAT_CEILING);
    }
  });
});

test("venues show their own band, and neighbours do not add up to a hotter one", (t) => {
  const tally = { venues: 0, ownBand: 0, pixels: 0, tooHot: 0 };
  forAll(anyCase, (given) => {
    const { heat, zoomLevel } = stage(given).scene;
    const pixels = inPixels(heat, zoomLevel);
    for (const spot of pixels) {
      tally.venues += 1;
      tally.ownBand += bandOfHeat(heatAt(pixels, spot)) === bandOfWeight(spot.weight);
      for (const [across, down] of [
        [0, 0],
        [20, 0],
        [0, 20],
        [14, 14],
        [-14, 14],
      ]) {
        const at = { x: spot.x + across, y: spot.y + down };
        const heaviest = Math.max(...inReach(pixels, at).map(({ weight }) => weight));
        tally.pixels += 1;
        tally.tooHot += bandOfHeat(heatAt(pixels, at)) > bandOfWeight(heaviest);
      }
    }
  });
  t.diagnostic(JSON.stringify(tally));
  assert.ok(tally.ownBand / tally.venues > 0.98);
  assert.ok(tally.tooHot / tally.pixels < 0.001);
});
