import { centreOfPoints } from "./geometry.js";

const listOf = (value) => (Array.isArray(value) ? value.filter(Boolean) : []);

/** Gives each tagged element of an Overpass export to `emit`, with its position. */
export function createOverpassReader(emit) {
  const nodes = new Map();
  const ways = new Map();
  // Without `out center` or `out geom`, a way only lists its nodes, which may come after it.
  const waiting = [];

  function add(element) {
    const position = centreOfPoints(ownPointsOf(element));
    if (element.type === "node" && position) nodes.set(element.id, position);
    if (element.type === "way") ways.set(element.id, listOf(element.nodes));
    if (!element.tags) return;
    if (position) emitElement(element, position);
    else waiting.push(element);
  }

  function finish() {
    const wayCentres = new Map(
      [...ways].map(([id, nodeIds]) => [
        id,
        centreOfPoints(nodeIds.map((node) => nodes.get(node))),
      ]),
    );
    const centreOf = ({ type, ref }) => (type === "way" ? wayCentres : nodes).get(ref);
    for (const element of waiting) {
      const parts = element.type === "way" ? [{ type: "way", ref: element.id }] : element.members;
      emitElement(element, centreOfPoints(listOf(parts).map(centreOf)));
    }
  }

  function emitElement({ type, id, tags }, position) {
    emit({ ...tags, "@id": id, "@type": type }, { ...position, hasAllTags: true });
  }

  return { add, finish };
}

function ownPointsOf(element) {
  const { center, bounds, geometry, members } = element;
  if (center) return [center];
  if (!bounds) return [element, ...listOf(geometry), ...listOf(members).flatMap(ownPointsOf)];
  return [
    { lat: bounds.minlat, lon: bounds.minlon },
    { lat: bounds.maxlat, lon: bounds.maxlon },
  ];
}
