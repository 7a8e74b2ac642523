import { MAP_COLORS } from "./theme";

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: "off" }],
});

export const GOOGLE_MAP_STYLE = [
  paint("all", "geometry", MAP_COLORS.land),
  paint("all", "labels.text.fill", MAP_COLORS.streetLabel),
  paint("all", "labels.text.stroke", MAP_COLORS.land),
  paint("administrative", "labels.text.fill", MAP_COLORS.districtLabel),
  paint("water", "geometry", MAP_COLORS.water),
  paint("poi.park", "geometry", MAP_COLORS.park),
  paint("road", "geometry", MAP_COLORS.street),
  paint("road.arterial", "geometry", MAP_COLORS.avenue),
  paint("road.highway", "geometry", MAP_COLORS.highway),
  hide("poi", "labels"),
  hide("road", "labels.icon"),
  hide("transit", "all"),
];
