import sketches from "./sketches";
import { FONTS, MAP_COLORS } from "../../../constants/theme";

const pointOf = (pair) => pair.split(",").map(Number).reverse();
const lineOf = (path) => path.split(" ").map(pointOf);
const area = (path) => ({ type: "Polygon", coordinates: [[...lineOf(path), lineOf(path)[0]]] });
const road = (paths) => ({ type: "MultiLineString", coordinates: [paths].flat().map(lineOf) });

const GEOMETRIES = {
  water: area,
  islands: area,
  parks: area,
  rivers: ({ path }) => road(path),
  streets: road,
  avenues: road,
  highways: road,
  districts: (pair) => ({ type: "Point", coordinates: pointOf(pair) }),
};

const features = Object.entries(GEOMETRIES).flatMap(([group, geometryOf]) =>
  sketches.flatMap((sketch) =>
    Object.entries(sketch[group] ?? {}).map(([name, drawing]) => ({
      type: "Feature",
      properties: { group, name, metres: drawing.width ?? 0 },
      geometry: geometryOf(drawing),
    })),
  ),
);

const layer = (id, groups, rest) => ({
  id,
  source: "sketch",
  filter: ["in", "group", ...groups],
  ...rest,
});
const fill = (group, color) =>
  layer(group, [group], { type: "fill", paint: { "fill-color": color } });
const line = (group, color, width) =>
  layer(group, [group], {
    type: "line",
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": color, "line-width": width },
  });
const widening = (width) => [
  "interpolate",
  ["exponential", 1.6],
  ["zoom"],
  10,
  width / 3,
  13,
  width,
  18,
  width * 9,
];
// At zoom 16 a pixel is about 0.8 m in these cities.
const TRUE_WIDTH = [
  "interpolate",
  ["exponential", 2],
  ["zoom"],
  8,
  1,
  18,
  ["*", ["get", "metres"], 5],
];
const label = (id, groups, minzoom, color, layout) =>
  layer(id, groups, {
    type: "symbol",
    minzoom,
    layout: {
      "text-field": ["get", "name"],
      "text-font": [FONTS.bold],
      "text-size": 10,
      ...layout,
    },
    paint: { "text-color": color, "text-halo-color": MAP_COLORS.land, "text-halo-width": 1.2 },
  });

export const FIRST_LABEL_LAYER = "street-names";

/** A map style that needs no server: every city's sketch, labelled in the app's own font. */
export const SKETCH_STYLE = {
  version: 8,
  sources: { sketch: { type: "geojson", data: { type: "FeatureCollection", features } } },
  layers: [
    { id: "land", type: "background", paint: { "background-color": MAP_COLORS.land } },
    fill("water", MAP_COLORS.water),
    fill("islands", MAP_COLORS.land),
    fill("parks", MAP_COLORS.park),
    line("rivers", MAP_COLORS.water, TRUE_WIDTH),
    line("streets", MAP_COLORS.street, widening(1.6)),
    line("avenues", MAP_COLORS.avenue, widening(2.8)),
    line("highways", MAP_COLORS.highway, widening(3.6)),
    label(FIRST_LABEL_LAYER, ["streets", "avenues", "highways"], 13.6, MAP_COLORS.streetLabel, {
      "symbol-placement": "line",
    }),
    label("district-names", ["districts"], 9, MAP_COLORS.districtLabel, {
      "text-transform": "uppercase",
      "text-letter-spacing": 0.12,
      "text-padding": 10,
      "text-offset": [0, 1.4],
    }),
  ],
};
