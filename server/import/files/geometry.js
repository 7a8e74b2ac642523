import { degreesOf } from "../position.js";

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

export const centreOfGeometry = (geometry) => centreOfPoints(pointsOf(geometry));

function pointsOf(shape) {
  if (!Array.isArray(shape)) return shape ? pointsOf(shape.geometries ?? shape.coordinates) : [];
  return typeof shape[0] === "object"
    ? shape.flatMap(pointsOf)
    : [{ lon: shape[0], lat: shape[1] }];
}
