import * as Location from "expo-location";
import { REPORT_RANGE_M } from "@nightlife/domain/limits.js";
import { exactPosition, recentPosition, requirePermission } from "../src/lib/position";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

const asking = Location.requestForegroundPermissionsAsync;
const locating = Location.getCurrentPositionAsync;
const fixWithin = (accuracy) => ({ coords: { latitude: 48.86, longitude: 2.35, accuracy } });
const allow = (details) => asking.mockResolvedValue({ status: "granted", ...details });

beforeEach(() => {
  jest.resetAllMocks();
  allow();
  locating.mockResolvedValue(fixWithin(REPORT_RANGE_M));
});

test("a report gets a fresh position", async () => {
  expect(await exactPosition()).toEqual({ lat: 48.86, lon: 2.35 });
  expect(locating).toHaveBeenCalledWith(expect.objectContaining({ maximumAge: 0 }));
});

test.each([
  ["a denial", "location_denied", () => allow({ status: "denied" })],
  ["a failed request", "location_denied", () => asking.mockRejectedValue(new Error())],
  ["reduced accuracy", "location_approximate", () => allow({ ios: { accuracy: "reduced" } })],
  ["coarse accuracy", "location_approximate", () => allow({ android: { accuracy: "coarse" } })],
  [
    "a vague fix",
    "location_inexact",
    () => locating.mockResolvedValue(fixWithin(REPORT_RANGE_M + 1)),
  ],
  ["location turned off", "location_unavailable", () => locating.mockRejectedValue(new Error())],
])("%s is refused as %s", async (_, code, arrange) => {
  arrange();
  await expect(exactPosition()).rejects.toMatchObject({ code });
});

test("a fix that never comes is given up after 10 s", async () => {
  locating.mockReturnValue(new Promise(() => {}));
  const outcome = exactPosition().catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBe("location_unavailable");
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
