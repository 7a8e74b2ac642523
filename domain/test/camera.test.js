import assert from "node:assert/strict";
import { test } from "node:test";
import { moveBy } from "../geo.js";
import {
  MAX_ZOOM,
  cameraAround,
  cameraIntoCluster,
  cameraOnNearest,
  cameraRevealing,
  citiesInView,
  holds,
  screenPointOf,
  zoomLevelOf,
} from "../scene/camera.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { CENTRE, CITY, PHONE, inventCity } from "./inventedCity.js";
import { forAll } from "./properties.js";
import { anyCase, isInView, pointsApart, stage } from "./sceneCases.js";

test("the map opens on the user, a walk wide or as wide as eight venues need", () => {
  forAll(anyCase, (given) => {
    const { table, frame, passing } = stage(given);
    const { zoom, ...centre } = cameraAround(given.place, table, frame.selection.rows, PHONE);
    const seenAt = (level) =>
      passing.filter(({ venue }) => isInView(venue, { ...centre, ...PHONE, zoom: level })).length;
    assert.deepEqual(centre, given.place);
    assert.ok(zoom >= 10 && zoom <= 14);
    if (zoom > 10) assert.ok(seenAt(zoom) >= Math.min(8, passing.length));
    if (zoom < 14) assert.ok(seenAt(zoom + 0.5) < 8);
  });
});

test("framing the nearest matches shows them all", () => {
  forAll(anyCase, (given) => {
    const { table, frame, passing } = stage(given);
    if (passing.length === 0) return;
    const camera = cameraOnNearest(given.place, table, frame.selection.rows, PHONE, 5);
    const away = ({ venue }) => Math.hypot(...pointsApart(venue, given.place, 15));
    const nearest = passing.sort((a, b) => away(a) - away(b)).slice(0, 5);
    assert.ok(camera.zoom <= 16);
    assert.ok(nearest.every(({ venue }) => isInView(venue, { ...camera, ...PHONE })));
  });
});

test("tapping a cluster zooms in and keeps its venues in view", () => {
  forAll(anyCase, (given) => {
    const { table, view, scene } = stage(given);
    for (const { rows } of scene.clusters) {
      const camera = cameraIntoCluster(table, rows, view);
      if (!camera) continue;
      assert.ok(camera.zoom <= MAX_ZOOM);
      assert.ok(zoomLevelOf(camera) > zoomLevelOf(view));
      // The least step that can split a cluster may be too close for a very wide one.
      if (camera.zoom === zoomLevelOf(view) + 1) continue;
      assert.ok(rows.every((row) => isInView(table.venues[row], { ...camera, ...PHONE })));
    }
  });
});

test("venues at one door, or at the closest zoom, cannot be pulled apart", () => {
  const { venues } = inventCity(3, 1);
  const oneDoor = venues.map((venue) => ({ ...venue, ...CENTRE }));
  const into = (group, zoom) =>
    cameraIntoCluster(buildVenueTable(group, CITY), [0, 1, 2], { ...CENTRE, ...PHONE, zoom });
  assert.equal(into(oneDoor, 14), null);
  assert.equal(into(venues, MAX_ZOOM), null);
  assert.notEqual(into(venues, 10), null);
});

test("an opened venue ends up in the clear, and the camera moves only if it must", () => {
  const clear = { left: 95, right: 295, top: 150, bottom: 260 };
  forAll(anyCase, ({ place, zoom }) => {
    const view = { ...CENTRE, ...PHONE, zoom };
    const moved = { ...view, ...cameraRevealing(place, view, clear) };
    const { x, y } = screenPointOf(place, moved);
    assert.ok(holds(clear, x, y));
    assert.equal(moved.zoom, Math.max(14, zoom));
    assert.equal(cameraRevealing(place, moved, clear), null);
  });
});

test("a city is in view while any of it is, wherever the centre lies", () => {
  const city = { centerLat: CENTRE.lat, centerLon: CENTRE.lon, radiusKm: 10 };
  const seenAt = (zoom) => citiesInView({ ...moveBy(CENTRE, 0, 10_800), ...PHONE, zoom }, [city]);
  assert.deepEqual([seenAt(14), seenAt(16)], [[city], []]);
});
