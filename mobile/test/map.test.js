import { Platform } from "react-native";
import { MINUTE_MS } from "@nightlife/domain/time.js";
import { catalogueShape, venueListShape } from "../src/lib/shapes";
import {
  eventually,
  find,
  launch,
  phone,
  relaunch,
  see,
  seeNo,
  setScene,
  settle,
  skip,
  tap,
  texts,
} from "./support/app";
import { server } from "./support/server";
import { venuesOnGrid } from "./support/venues";

const MAP_CALLS = ["GET /cities", "GET /scores", "GET /venues"];
const AT_21_58 = Date.parse("2027-01-08T20:58:00Z");
const takeCalls = () => phone.network.calls.splice(0).sort();
const nativeMap = () => phone.ui.screen.queryByTestId("map", { includeHiddenElements: true });

async function readyMap() {
  await see("Busiest in view");
  phone.ui.fireEvent(nativeMap(), "mapReady");
}

async function makeLive(venue) {
  for (const name of ["bea", "cy"]) await server.report(await server.signUp(name), venue, 5);
}

test("a cold start makes each call once, with a cache or without, and so does a new hour", async () => {
  const { user } = await setScene({ now: AT_21_58 + 90_000 });
  for (const start of [launch, relaunch]) {
    await start({ user });
    await see("Le Renard");
    await eventually(() => expect(phone.network.sockets.size).toBe(1));
    await settle();
    expect(takeCalls()).toEqual([...MAP_CALLS, "GET /me"].sort());
  }
  await skip(35_000);
  await eventually(() => expect(phone.network.calls).toContain("GET /scores"));
  await see("Fri 22:00");
  await settle();
  expect(takeCalls()).toEqual(MAP_CALLS);
});

test("without a socket, scores are polled each minute and fetched at the new hour", async () => {
  const { venue } = await setScene({ now: AT_21_58 + 30_000 });
  await launch({ before: ({ network }) => network.spoil("cut", /live/) });
  await see("Le Renard");
  await makeLive(venue);
  await eventually(async () => expect((await server.scores()).live).toHaveProperty(venue.id));
  await skip(60_000);
  await see(/^Live/);
  await settle();
  takeCalls();
  await skip(31_000);
  await eventually(() => expect(phone.network.calls).toContain("GET /scores"));
});

test("the background closes the socket, and coming back catches up", async () => {
  const { venue } = await setScene();
  await launch();
  await see("Le Renard");
  await eventually(() => expect(phone.network.sockets.size).toBe(1));
  phone.device.moveTo("background");
  await eventually(() => expect(phone.network.sockets.size).toBe(0));
  await server.editVenue(await server.signUp("cleo", "curator"), venue, { name: "Le Loup" });
  phone.device.moveTo("active");
  await see("Le Loup");
});

test("offline, the last live score outlasts the hour and a restart, but not 90 minutes", async () => {
  const { venue } = await setScene({ now: AT_21_58 });
  await launch();
  await see("Le Renard");
  await makeLive(venue);
  await see(/^Live/);
  phone.device.moveTo("background");
  await relaunch({ before: ({ network }) => network.spoil("cut") });
  await skip(7 * MINUTE_MS);
  await see("Live · 10 min ago");
  await see("Last updated 21:58");
  jest.setSystemTime(Date.now() + 80 * MINUTE_MS);
  await skip(MINUTE_MS);
  await see(/^Usually busy/);
});

test("what device storage 1 holds opens with no call answered", async () => {
  await setScene();
  const stored = require("./fixtures/storage-1.json");
  await launch({
    now: stored["city/1/paris/live"].updatedAt - stored.catalogue.state.clockOffset,
    stored: Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
    vault: { "session-token": "kept" },
    before: ({ network }) => network.spoil("cut"),
  });
  await see("En direct");
  await tap("Favoris");
  await see("Сова");
  await tap("Villes");
  await see(/Votre vote/);
  await tap("Profil");
  await see("ada@example.test");
});

test("a fetched venue list is kept when the scores fail, and odd records spoil nothing", async () => {
  await setScene();
  await launch({ before: ({ network }) => network.spoil("cut", /scores|live/) });
  await tap("Search");
  await see("Le Renard");

  const [venue] = venuesOnGrid(1);
  expect(
    venueListShape.parse([{ ...venue, kind: "karaoke", musicStyles: ["polka", "pop"] }]),
  ).toEqual([{ ...venue, kind: "other", musicStyles: ["pop"] }]);
  const { body } = await server.call("GET", "/cities");
  body.cities.find(({ id }) => id === "kyiv").timezone = "Mars/Olympus";
  expect(catalogueShape.parse(body).cities).toHaveLength(body.cities.length - 1);
});

test("real calls decide, when the phone wrongly says that it has no network", async () => {
  const { user } = await setScene();
  await launch({ user, before: ({ network }) => network.spoil("cut") });
  phone.device.hintNetwork(false);
  await settle();
  phone.network.mend();
  await tap("Try again", "Le Renard", "Report crowd", "Busy", "Submit");
  await see("Thanks, your report is in");
});

test("open-only takes closed venues off the map", async () => {
  await setScene({
    venues: [
      { name: "Le Renard" },
      { name: "Le Dur", kind: "techno_club", openingHours: [], lat: 48.859 },
    ],
  });
  await launch();
  await readyMap();
  await see("Le Dur, Probably closed");
  await tap("Filters");
  phone.ui.fireEvent(await find("Open at selected hour"), "valueChange", true);
  await tap("Apply");
  await see("Le Renard, Usually busy");
  await seeNo("Le Dur, Probably closed");
});

test("the map is mounted only on its tab, under a sheet too, and reopens where it was left", async () => {
  await setScene();
  await launch();
  await readyMap();
  phone.ui.fireEvent.press(texts("Paris")[0]);
  await see("Choose a city");
  expect(nativeMap()).not.toBeNull();
  await tap("Kyiv");
  await see("No venues are listed in this city yet");
  phone.ui.fireEvent(
    nativeMap(),
    "regionChangeComplete",
    { latitude: 50.4, longitude: 30.5, longitudeDelta: 0.01 },
    { isGesture: true },
  );
  await tap("Profile");
  await eventually(() => expect(nativeMap()).toBeNull());
  await tap("Map");
  await eventually(() =>
    expect(nativeMap().props.initialCamera.center).toEqual({ latitude: 50.4, longitude: 30.5 }),
  );
});

test("panned over to another live city, the map offers its venues", async () => {
  await setScene();
  await server.addVenues([{ cityId: "strasbourg", name: "La Cigogne", lat: 48.583, lon: 7.748 }]);
  await launch();
  await readyMap();
  phone.ui.fireEvent(
    nativeMap(),
    "regionChangeComplete",
    { latitude: 48.583, longitude: 7.748, longitudeDelta: 0.03 },
    { isGesture: true },
  );
  await tap("Show its venues");
  await see("La Cigogne");
});

test("a tap that the user's dot takes opens the pin under it, and directions lead there", async () => {
  await setScene();
  await launch();
  await readyMap();
  await see("Le Renard, Usually busy");
  await tap("Your position", "Directions");
  expect(phone.device.openUrl).toHaveBeenCalledWith(expect.stringMatching(/=48\.8532,2\.3692$/));
});

test("dragging the wheel ticks at each hour", async () => {
  await setScene();
  await launch();
  await see("Hour");
  const {
    fireGestureHandler,
    getByGestureTestId,
  } = require("react-native-gesture-handler/jest-utils");
  for (const ticks of [1, 2]) {
    await settle();
    fireGestureHandler(getByGestureTestId("wheel"), [
      { translationX: 0 },
      { translationX: -20 },
      { translationX: -52, velocityX: 0 },
    ]);
    await eventually(() => expect(phone.device.tick).toHaveBeenCalledTimes(ticks));
  }
  await see("Forecast");
});

test("the toasts' overlay, which only iOS has, leaves the app to VoiceOver", async () => {
  await setScene();
  await launch();
  const overlays = phone.ui.screen.UNSAFE_queryAllByType("RNSFullWindowOverlay");
  expect(overlays.map(({ props }) => props.accessibilityContainerViewIsModal)).toEqual(
    Platform.OS === "ios" ? [false] : [],
  );
});

test("a curator's edit shows with no call", async () => {
  const { user, venue } = await setScene({ role: "curator" });
  await launch();
  await see(/^Usually busy/);
  await settle();
  takeCalls();
  await server.editVenue(user, venue, { name: "Le Loup", kind: "nightclub" });
  await see("Le Loup");
  await see(/^Usually quiet/);
  expect(takeCalls()).toEqual([]);
});
