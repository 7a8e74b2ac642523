// Stands in for react-native-maps, and throws on input that would crash or blank the real map.
// The rules come from reading the library's source, not from a device.
import Constants from "expo-constants";
import { useImperativeHandle, useState } from "react";
import { Platform, View } from "react-native";

export const PROVIDER_GOOGLE = "google";
export const calls = { animateCamera: jest.fn(), marker: jest.fn(), heatmap: jest.fn() };

function insist(holds, fault) {
  if (!holds) throw new Error(`Fatal on a phone: ${fault}`);
}

function checkCoordinate({ latitude, longitude }) {
  insist(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180, "coordinate");
}

function checkCamera({ center, zoom, pitch, heading }) {
  checkCoordinate(center);
  insist(zoom < 22, "zoom");
  insist(Number.isFinite(pitch) && Number.isFinite(heading), "pitch or heading");
}

export default function MapView({ ref, children, onMapReady, ...props }) {
  const [isReady, setReady] = useState(false);
  insist(Constants.expoConfig.extra.hasMapKey[Platform.OS], "no key");
  insist(props.maxZoomLevel < 22, "zoom");
  checkCamera(props.initialCamera);
  useImperativeHandle(ref, () => ({
    animateCamera(camera) {
      checkCamera(camera);
      if (isReady) calls.animateCamera(camera);
    },
  }));

  function becomeReady() {
    setReady(true);
    onMapReady();
  }

  return (
    <View testID="map" onMapReady={becomeReady} {...props}>
      {isReady && children}
    </View>
  );
}

export function Heatmap(props) {
  const { points, radius, opacity, gradient } = props;
  insist(points?.length > 0, "no points");
  points.forEach(checkCoordinate);
  insist(Number.isInteger(radius) && radius >= 10 && radius <= 50, "radius");
  insist(opacity >= 0 && opacity <= 1, "opacity");
  insist(gradient?.colorMapSize > 0, "colorMapSize");
  const { colors, startPoints } = gradient;
  insist(colors.length === startPoints.length, "unequal stops and colours");
  insist(
    startPoints.every(
      (stop, i) => stop >= 0 && stop <= 1 && (i === 0 || stop > startPoints[i - 1]),
    ),
    "stops",
  );
  calls.heatmap(props);
  return <View testID="heat" {...props} />;
}

export function Marker(props) {
  const [wasPin] = useState(Boolean(props.pinColor));
  checkCoordinate(props.coordinate);
  insist(!wasPin || props.pinColor, "pinColor taken away");
  insist(!["image", "icon", "zIndex"].some((name) => name in props), "image, icon or zIndex");
  calls.marker(props);
  return <View testID="marker" {...props} />;
}
