import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform, UIManager } from "react-native";
import { NO_FILTERS } from "@nightlife/domain/filters.js";
import { CLOSED } from "@nightlife/domain/levels.js";
import { indexClusters } from "@nightlife/domain/scene/clusters.js";
import { frameView } from "@nightlife/domain/scene/frame.js";
import { withNames } from "@nightlife/domain/scene/names.js";
import { sceneAt } from "@nightlife/domain/scene/scene.js";
import { selectVenues } from "@nightlife/domain/scene/selection.js";
import { blankHour, entryAt, withNews } from "@nightlife/domain/scene/timeline.js";
import { buildVenueTable } from "@nightlife/domain/scene/venueTable.js";
import MapCanvas from "../src/components/map/MapCanvas";
import PinMap from "../src/components/map/PinMap";
import { BAND_COLORS } from "../src/constants/theme";
import { calls } from "./support/strictMaps";
import { venuesOnGrid } from "./support/venues";

jest.useFakeTimers();

const SIZE = { width: 390, height: 600 };
const STREET = { lat: 48.861, lon: 2.352, zoom: 16 };
const DISTRICT = { ...STREET, zoom: 13 };
const ANCHOR = { latitude: -84, longitude: 0, weight: 8192 };
const HEAT_VIEW = Platform.OS === "ios" ? "AIRGoogleMapHeatmap" : "AIRMapHeatmap";
const venues = venuesOnGrid(200);
const selection = selectVenues(buildVenueTable(venues, { timezone: "Europe/Paris" }), NO_FILTERS);
const clusterIndex = indexClusters(selection.table);
const handlers = { onCameraChange: jest.fn(), onPinPress: jest.fn(), onClusterPress: jest.fn() };

function sceneOf(readingAt, { camera = STREET, openOnly = false, news, chosenRow } = {}) {
  const readings = Int8Array.from(venues, (_, row) => readingAt(row));
  const guessed = { ...blankHour(selection.table, 0), readings, minute: 22 * 60 };
  const [hour] = withNews(selection.table, [guessed], { hourStart: 0, ...news });
  const view = { ...camera, ...SIZE };
  const scene = sceneAt(frameView(selection, view, null, clusterIndex), hour, openOnly);
  return withNames(scene, view, chosenRow && entryAt(selection.table, hour, chosenRow));
}

const canvas = (props) => (
  <MapCanvas scene={null} move={STREET} size={SIZE} userPosition={null} {...handlers} {...props} />
);
const emit = (...event) => fireEvent(screen.getByTestId("map"), ...event);
const markers = () => screen.queryAllByTestId("marker");
const heatPoints = () => screen.getByTestId("heat").props.points;
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function open(element) {
  render(element);
  emit("mapReady");
  wait(1000);
  jest.clearAllMocks();
}

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasMapKey[Platform.OS] = true;
  UIManager.hasViewManagerConfig = (name) => name === HEAT_VIEW;
});

describe("heat", () => {
  test("is the scene's points and the anchor, on a fixed scale", () => {
    const scene = sceneOf((row) => row % 101);
    open(canvas({ scene }));
    const { points, radius, gradient } = screen.getByTestId("heat").props;
    expect(scene.heat.length).toBeGreaterThan(10);
    expect(points).toEqual([...scene.heat, ANCHOR]);
    expect([radius, gradient.colorMapSize]).toEqual([50, 65537]);
    expect(gradient.startPoints.map((stop) => stop * 8192)).toEqual(
      expect.arrayContaining([0.125, 1.5, 5.5, 26]),
    );
  });

  test.each([
    ["there is no scene", null],
    ["everything is closed", sceneOf(() => CLOSED)],
  ])("is the anchor alone when %s", (_, scene) => {
    open(canvas({ scene }));
    expect(heatPoints()).toEqual([ANCHOR]);
  });

  test("is not sent again when it is the same", () => {
    open(canvas({ scene: sceneOf(() => 60) }));
    screen.rerender(canvas({ scene: sceneOf(() => 60) }));
    wait(1000);
    expect(calls.heatmap).not.toHaveBeenCalled();
  });

  test("follows a spinning wheel in few redraws, and ends on the last hour", () => {
    open(canvas());
    for (let step = 1; step <= 12; step++) {
      screen.rerender(canvas({ scene: sceneOf(() => step * 8, { camera: DISTRICT }) }));
      wait(30);
    }
    expect(calls.heatmap).toHaveBeenCalledTimes(3);
    wait(1000);
    expect(heatPoints()).toEqual([...sceneOf(() => 96, { camera: DISTRICT }).heat, ANCHOR]);
  });

  test("is left out of a build that lacks its view, and the pins stay", () => {
    UIManager.hasViewManagerConfig = () => false;
    open(canvas({ scene: sceneOf(() => 60) }));
    expect(screen.queryByTestId("heat")).toBeNull();
    expect(screen.getByText("This build cannot draw the heat layer.")).toBeTruthy();
    expect(markers()).toHaveLength(200);
  });
});

describe("markers", () => {
  test("pins take their band's colour, fade when closed, and open their venue", () => {
    open(canvas({ scene: sceneOf((row) => (row === 0 ? CLOSED : 90)) }));
    const [closed, packed] = markers();
    expect(closed.props.opacity).toBeLessThan(1);
    expect(packed.props).toMatchObject({ pinColor: BAND_COLORS.hot.fill, opacity: 1 });
    fireEvent.press(screen.getByLabelText("Bar 1, Usually packed"));
    expect(handlers.onPinPress).toHaveBeenCalledWith(venues[1]);
  });

  test("a venue's pin gives way to a question at one report, and to its score at two", () => {
    const reportedAt = "2027-01-08T21:00:00.000Z";
    const now = Date.parse("2027-01-08T21:12:00Z");
    const tell = (news) => screen.rerender(canvas({ scene: sceneOf(() => 72, { news }), now }));
    open(canvas({ scene: sceneOf(() => 72) }));
    tell({ unconfirmed: { v0003: { level: 5, reportedAt } } });
    expect(
      screen.getByLabelText("Bar 3, Usually busy, 1 person said Packed, 10 min ago"),
    ).toHaveTextContent("?");
    tell({ live: { v0003: { score: 0, reportCount: 2, reportedAt } } });
    expect(screen.getByLabelText("Bar 3, Empty, 0, Live · 10 min ago")).toHaveTextContent("0");
    expect(markers()).toHaveLength(200);
  });

  test("of 200 pins with new scores, only the one that changed band renders again", () => {
    open(canvas({ scene: sceneOf(() => 52), userPosition: STREET }));
    screen.rerender(
      canvas({ scene: sceneOf((row) => (row === 7 ? 95 : 58)), userPosition: STREET }),
    );
    expect(calls.marker.mock.calls.map(([pin]) => pin.accessibilityLabel)).toEqual([
      "Bar 7, Usually packed",
    ]);
  });

  test("a cluster whose members change does not render again, yet hands over the new ones", () => {
    const view = { camera: { ...STREET, zoom: 10 }, openOnly: true };
    const without = (closed) => sceneOf((row) => (row === closed ? CLOSED : 60), view);
    open(canvas({ scene: without(0) }));
    const scene = without(1);
    screen.rerender(canvas({ scene }));
    expect(calls.marker).not.toHaveBeenCalled();
    fireEvent.press(screen.getByText("199"));
    expect(handlers.onClusterPress.mock.calls[0][0]).toBe(scene.clusters[0].rows);
  });

  test("the opened venue has a pin and a name even among clusters, and its name opens it", () => {
    open(canvas({ scene: sceneOf(() => 60, { camera: DISTRICT, chosenRow: 7 }) }));
    expect(screen.getByLabelText("Bar 7, Usually lively")).toBeTruthy();
    fireEvent.press(screen.getByText("Bar 7"));
    expect(handlers.onPinPress).toHaveBeenCalledWith(venues[7]);
  });

  test("drawn markers stop being tracked", () => {
    open(canvas({ scene: sceneOf(() => 60, { camera: DISTRICT }), userPosition: STREET }));
    expect(screen.getByLabelText("Your position")).toBeTruthy();
    expect(markers().filter(({ props }) => props.tracksViewChanges)).toEqual([]);
  });
});

describe("camera", () => {
  test("opens on Google's map, flat and uncontrolled", () => {
    render(canvas());
    emit("mapReady");
    const { props } = screen.getByTestId("map");
    expect(props).toMatchObject({ provider: "google", rotateEnabled: false, pitchEnabled: false });
    expect(props.initialCamera).toMatchObject({ center: { latitude: STREET.lat }, zoom: 16 });
    expect(props.camera ?? props.region).toBeUndefined();
    expect(calls.animateCamera).not.toHaveBeenCalled();
  });

  test("holds the latest move until the map is ready", () => {
    render(canvas());
    screen.rerender(canvas({ move: DISTRICT }));
    screen.rerender(canvas({ move: { ...STREET, zoom: 25 } }));
    emit("mapReady");
    expect(calls.animateCamera.mock.calls).toEqual([[expect.objectContaining({ zoom: 19 })]]);
  });

  test("moves for a new object, even to the same place, and for nothing else", () => {
    open(canvas());
    screen.rerender(canvas({ userPosition: STREET }));
    expect(calls.animateCamera).not.toHaveBeenCalled();
    screen.rerender(canvas({ move: { ...STREET } }));
    expect(calls.animateCamera).toHaveBeenCalledTimes(1);
  });

  test("reports where it rests and who moved it, unless the map has no size", () => {
    open(canvas());
    const span = (360 * SIZE.width) / (256 * 2 ** 14);
    const rest = (longitudeDelta, details) =>
      emit("regionChangeComplete", { latitude: 48, longitude: 2, longitudeDelta }, details);
    rest(span, { isGesture: true });
    rest(span - 360, {});
    rest(0, {});
    const camera = { lat: 48, lon: 2, zoom: expect.closeTo(14) };
    expect(handlers.onCameraChange.mock.calls).toEqual([
      [camera, true],
      [camera, false],
    ]);
  });
});

describe("the curator's pin", () => {
  const onChange = jest.fn();
  const pinMap = (point) => <PinMap point={point} centre={STREET} onChange={onChange} />;
  const at = (latitude, action) => ({
    nativeEvent: { action, coordinate: { latitude, longitude: 2 } },
  });

  test("is placed by a tap or a drag, and the map stays still", () => {
    open(pinMap(null));
    expect(markers()).toEqual([]);
    emit("press", at(48));
    screen.rerender(pinMap({ lat: 48, lon: 2 }));
    emit("press", at(47, "marker-press"));
    fireEvent(markers()[0], "dragEnd", at(49));
    expect(onChange.mock.calls).toEqual([[{ lat: 48, lon: 2 }], [{ lat: 49, lon: 2 }]]);
    expect(calls.animateCamera).not.toHaveBeenCalled();
  });

  test("is followed when an address moves it", () => {
    open(pinMap(null));
    screen.rerender(pinMap({ lat: 48, lon: 2 }));
    screen.rerender(pinMap({ lat: 48, lon: 2 }));
    expect(calls.animateCamera.mock.calls).toEqual([
      [expect.objectContaining({ center: { latitude: 48, longitude: 2 } })],
    ]);
  });
});

test.each([
  ["the heat map", canvas()],
  ["the curator's map", <PinMap key="pin" point={null} centre={STREET} />],
])("without a key %s names the setting and mounts no map", (_, element) => {
  Constants.expoConfig.extra.hasMapKey[Platform.OS] = false;
  render(element);
  expect(screen.queryByTestId("map")).toBeNull();
  expect(screen.getByText(new RegExp(`GOOGLE_MAPS_${Platform.OS.toUpperCase()}_KEY`))).toBeTruthy();
});
