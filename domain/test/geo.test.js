import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  cityAt,
  latOfWorldY,
  lonOfWorldX,
  metresBetween,
  moveBy,
  nearestCity,
  worldX,
  worldY,
} from "../geo.js";
import { forAll } from "./properties.js";

const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const anyPoint = fc.record({ lat: within(70), lon: within(180) });
const assertNear = (actual, expected, margin) =>
  assert.ok(Math.abs(actual - expected) <= margin, `${actual} is not near ${expected}`);

test("distances are right across a country, the date line and the globe", () => {
  assertNear(metresBetween({ lat: 48.857, lon: 2.352 }, { lat: 48.583, lon: 7.748 }), 397_000, 500);
  assertNear(metresBetween({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 }), 111.2, 0.1);
  assertNear(metresBetween({ lat: 10, lon: 0 }, { lat: -10, lon: 180 }), 20_015_114, 1);
});

test("a point moved some metres is that far away", () => {
  forAll(anyPoint, within(1000), within(1000), (point, north, east) => {
    assertNear(metresBetween(point, moveBy(point, north, east)), Math.hypot(north, east), 0.5);
  });
});

test("the map projection can be undone", () => {
  forAll(anyPoint, ({ lat, lon }) => {
    assertNear(latOfWorldY(worldY(lat)), lat, 1e-9);
    assertNear(lonOfWorldX(worldX(lon)), lon, 1e-9);
  });
});

test("a point is in the nearest city whose radius reaches it", () => {
  const wide = { centerLat: 0, centerLon: 0, radiusKm: 40 };
  const narrow = { centerLat: 0.2, centerLon: 0, radiusKm: 5 };
  const at = (lat) => cityAt({ lat, lon: 0 }, [wide, narrow]);
  assert.deepEqual([at(0.19), at(0.3), at(1)], [narrow, wide, null]);
  assert.equal(nearestCity({ lat: 1, lon: 0 }, [wide, narrow]), narrow);
  assert.equal(nearestCity({ lat: 1, lon: 0 }, []), null);
});
