import { metresBetween } from "#domain/geo.js";
import { degreesOf } from "../position.js";

const MAX_PREMISES_RADIUS_M = 250;

/** The middle of the box around some points, which is also what Overpass calls the centre. */
export function centreOfPoints(points) {
  const known = points.filter((point) => point?.lat != null && point.lon != null);
  if (known.length === 0) return undefined;
  const middleOf = (axis) => {
    const values = known.map((point) => degreesOf(point[axis]));
    return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  };
  return { lat: middleOf("lat"), lon: middleOf("lon") };
}

/** A geometry's centre, with its `shape` if that is no building's: a "line" or a "region". */
export function placeOfGeometry(geometry) {
  const points = pointsOf(geometry);
  const centre = centreOfPoints(points);
  if (!centre || points.length === 1) return centre;
  if (/Line/.test(geometry.type) && metresBetween(points[0], points.at(-1)) > 0) {
    return { ...centre, shape: "line" };
  }
  const isWide = points.some((point) => metresBetween(point, centre) > MAX_PREMISES_RADIUS_M);
  return isWide ? { ...centre, shape: "region" } : centre;
}

function pointsOf(shape) {
  if (!Array.isArray(shape)) return shape ? pointsOf(shape.geometries ?? shape.coordinates) : [];
  return typeof shape[0] === "object"
    ? shape.flatMap(pointsOf)
    : [{ lon: shape[0], lat: shape[1] }];
}
