import { render, screen } from "@testing-library/react-native";
import MapView, { Heatmap, Marker } from "./support/strictMaps";

const center = { latitude: 48.86, longitude: 2.35 };
const gradient = { colors: ["blue", "red"], startPoints: [0.1, 1], colorMapSize: 256 };
const heat = (props) => (
  <Heatmap points={[center]} radius={50} opacity={1} gradient={gradient} {...props} />
);
const heatWith = (change) => heat({ gradient: { ...gradient, ...change } });
const map = (change) => (
  <MapView maxZoomLevel={19} initialCamera={{ center, zoom: 9, pitch: 0, heading: 0, ...change }} />
);

test.each([
  ["no points", heat({ points: [] })],
  ["no points", heat({ points: undefined })],
  ["radius", heat({ radius: 51 })],
  ["radius", heat({ radius: 20.5 })],
  ["opacity", heat({ opacity: 1.1 })],
  ["colorMapSize", heat({ gradient: undefined })],
  ["colorMapSize", heatWith({ colorMapSize: undefined })],
  ["stops", heatWith({ startPoints: [0.5, 0.5] })],
  ["stops", heatWith({ startPoints: [0.5, 2] })],
  ["unequal", heatWith({ colors: ["red"] })],
  ["zoom", map({ zoom: 22 })],
  ["pitch", map({ pitch: undefined })],
  ["image", <Marker key="pin" coordinate={center} zIndex={1} />],
])("the double refuses fatal input %#: %s", (fault, element) => {
  expect(() => render(element)).toThrow(`Fatal on a phone: ${fault}`);
});

test("the double refuses a pin that loses its colour", () => {
  render(<Marker coordinate={center} pinColor="red" />);
  expect(() => screen.rerender(<Marker coordinate={center} />)).toThrow("pinColor taken away");
});
