import * as Location from "expo-location";
import { REPORT_RANGE_M } from "@nightlife/domain/limits.js";
import { exactPosition, recentPosition, requirePermission } from "../src/lib/position";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const asking = Location.requestForegroundPermissionsAsync;
const locating = Location.watchPositionAsync;
const remove = jest.fn();
const fixWithin = (accuracy, { latitude = 48.86, age = 0 } = {}) => ({
  coords: { latitude, longitude: 2.35, accuracy },
  timestamp: Date.now() - age,
});
const deliver = (...fixes) =>
  locating.mockImplementation(async (_, receive) => {
    fixes.forEach(receive);
    return { remove };
  });
const allow = (details) => asking.mockResolvedValue({ status: "granted", ...details });

beforeEach(() => {
  jest.resetAllMocks();
  allow();
  deliver();
});

test("a report takes the first fresh fix that is good enough, and stops watching", async () => {
  deliver(
    fixWithin(5, { latitude: 1, age: 60_000 }),
    fixWithin(900, { latitude: 2 }),
    fixWithin(REPORT_RANGE_M),
    fixWithin(5, { latitude: 3 }),
  );
  expect(await exactPosition()).toEqual({ lat: 48.86, lon: 2.35 });
  expect(remove).toHaveBeenCalled();
});

test.each([
  ["a denial", "location_denied", () => allow({ status: "denied" })],
  ["a failed request", "location_denied", () => asking.mockRejectedValue(new Error())],
  ["reduced accuracy", "location_approximate", () => allow({ ios: { accuracy: "reduced" } })],
  ["coarse accuracy", "location_approximate", () => allow({ android: { accuracy: "coarse" } })],
  ["a vague fix", "location_inexact", () => deliver(fixWithin(REPORT_RANGE_M + 1))],
  ["a fix that never comes", "location_unavailable", deliver],
  ["location turned off", "location_unavailable", () => locating.mockRejectedValue(new Error())],
])("%s is refused as %s", async (_, code, arrange) => {
  arrange();
  const outcome = exactPosition().catch((failure) => failure.code);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toBe(code);
});

test("checking the permission shows no prompt", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  await expect(requirePermission(false)).rejects.toMatchObject({ code: "location_denied" });
  expect(asking).not.toHaveBeenCalled();
});

test("a failed look-up of the last position gives none", async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error());
  expect(await recentPosition()).toBeNull();
});
