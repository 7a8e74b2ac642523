import { Linking, Platform } from "react-native";

export function openDirections({ lat, lon }) {
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${lat},${lon}`,
      android: `geo:${lat},${lon}?q=${lat},${lon}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}`,
    }),
  );
}
