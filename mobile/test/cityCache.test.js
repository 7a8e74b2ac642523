import AsyncStorage from "@react-native-async-storage/async-storage";
import { HOUR_MS, WHEEL_STEPS } from "@nightlife/domain/time.js";
import { cityCache } from "../src/lib/cityCache";
import { venuesOnGrid } from "./support/venues";

const NOW = Date.parse("2026-06-05T20:00:00Z");
const venues = venuesOnGrid(600);
const hours = Array.from({ length: WHEEL_STEPS }, (_, step) => new Date(NOW + step * HOUR_MS));
const scores = {
  hourStarts: hours.map((hour) => hour.toISOString()),
  forecasts: { v0000: hours.map(() => 40) },
  ownHistory: {},
  leans: {},
};
const news = { hourStart: NOW, live: { v0000: { score: 75, reportCount: 2 } }, unconfirmed: {} };
const keyOf = (name) => `city/1/paris/${name}`;

const PARTS = {
  venues: { venues, etag: "tag" },
  forecasts: scores,
  news: { news, updatedAt: NOW },
};

async function store(cityId) {
  for (const [name, data] of Object.entries(PARTS)) await cityCache[name].write(cityId, data);
}

const read = (cityId) =>
  Promise.all(Object.keys(PARTS).map((name) => cityCache[name].read(cityId)));
const missingParts = async (cityId) => (await read(cityId)).filter((part) => !part).length;

const fillDisk = () => AsyncStorage.multiSet.mockRejectedValueOnce(new Error("Disk full"));

beforeEach(async () => {
  await AsyncStorage.clear();
  await store("paris");
});

test("a city comes back as it was stored, and another does not", async () => {
  expect(await read("paris")).toEqual(Object.values(PARTS));
  expect(await missingParts("kyiv")).toBe(3);
});

describe.each(["venues", "venues/0", "venues/500", "scores", "live"])("the record %s", (name) => {
  test("is needed", async () => {
    await AsyncStorage.removeItem(keyOf(name));
    expect(await missingParts("paris")).toBe(1);
  });

  test.each(['{"cut', "null", "7", "[]", "{}"])(
    "spoils its part when it holds %s",
    async (text) => {
      await AsyncStorage.setItem(keyOf(name), text);
      expect(await missingParts("paris")).toBe(1);
    },
  );
});

test.each([
  ["a part from another write", "venues/500", { stamp: 1 }],
  ["a venue with no position", "venues/0", { venues: [{ ...venues[0], lat: undefined }] }],
  ["a short forecast", "scores", { forecasts: { v0000: [40] } }],
  ["a time that is not one", "live", { updatedAt: "yesterday" }],
])("%s spoils its part until it is stored again", async (_, name, change) => {
  const record = JSON.parse(await AsyncStorage.getItem(keyOf(name)));
  await AsyncStorage.setItem(keyOf(name), JSON.stringify({ ...record, ...change }));
  expect(await missingParts("paris")).toBe(1);
  await store("paris");
  expect(await missingParts("paris")).toBe(0);
});

test("on a full disk other cities make room", async () => {
  fillDisk();
  await store("kyiv");
  expect(await missingParts("paris")).toBe(3);
  expect(await missingParts("kyiv")).toBe(0);
});

test("a city that cannot fit is dropped, and the settings stay", async () => {
  await AsyncStorage.setItem("preferences", "{}");
  fillDisk();
  fillDisk();
  await cityCache.forecasts.write("paris", scores);
  expect(await AsyncStorage.getAllKeys()).toEqual(["preferences"]);
});
