import assert from "node:assert/strict";
import { test } from "node:test";
import { NO_FILTERS } from "../filters.js";
import { moveBy } from "../geo.js";
import { BANDS } from "../levels.js";
import { frameView } from "../scene/frame.js";
import { BAND_STARTS, HEAT_CEILING, heatPoints } from "../scene/heat.js";
import { selectVenues } from "../scene/selection.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { ceilingOn, heatAt, inPixels, inReach } from "./googleHeatModel.js";
import { CENTRE, CITY, PHONE, inventCity } from "./inventedCity.js";
import { forAll } from "./properties.js";
import { anyCase, isInView, pointsApart, stage } from "./sceneCases.js";

const ANCHOR = { latitude: -84, longitude: 0, weight: HEAT_CEILING };
const bandOfHeat = (heat) => BANDS.findLastIndex(({ name }) => heat >= BAND_STARTS[name]);
const bandOfScore = (score) => BANDS.findIndex(({ max }) => score <= max);
const bandOfWeight = (weight) => [1, 3, 9, 27].findLastIndex((least) => weight >= least);
const totalOf = (points) => points.reduce((sum, { weight }) => sum + weight, 0);

// Venues in rows of 40, `metres` apart, around the centre.
function heatOfGrid(scores, metres, zoom) {
  const venues = inventCity(scores.length, 1).venues.map((venue, n) => ({
    ...venue,
    ...moveBy(CENTRE, Math.floor(n / 40) * metres, ((n + 20) % 40) * metres - 20 * metres),
  }));
  const selection = selectVenues(buildVenueTable(venues, CITY), NO_FILTERS);
  const frame = frameView(selection, { ...CENTRE, ...PHONE, zoom }, null);
  return heatPoints(frame, { readings: Int8Array.from(scores) });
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

test("a city that is packed all over stays under the ceiling", () => {
  const total = totalOf(heatOfGrid(Array(1600).fill(100), 130, 14));
  assert.ok(total < HEAT_CEILING && total > HEAT_CEILING - 34);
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
