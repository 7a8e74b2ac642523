/** Venues on a grid in Paris, `step` degrees apart. */
export const venuesOnGrid = (count, step = 0.0002) =>
  Array.from({ length: count }, (_, i) => ({
    id: `v${String(i).padStart(4, "0")}`,
    name: `Bar ${i}`,
    address: "",
    kind: "pub",
    dressCode: "none",
    lat: 48.86 + Math.floor(i / 20) * step,
    lon: 2.35 + (i % 20) * step,
    musicStyles: [],
    clientele: [],
    openingHours: [],
  }));
