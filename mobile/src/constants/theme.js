export const COLORS = {
  brand: "#059669",
  // White on the brand colour has a contrast of 3.8, so text sits on this one.
  brandDeep: "#047857",
  brandTint: "#ECFDF5",
  page: "#F8FAFC",
  card: "#FFFFFF",
  border: "#E2E8F0",
  outline: "#CBD5E1",
  fill: "#F1F5F9",
  ink: "#0F172A",
  inkSoft: "#475569",
  muted: "#64748B",
  danger: "#DC2626",
  dangerDeep: "#B91C1C",
  dangerTint: "#FEF2F2",
  scrim: "rgba(2, 6, 23, 0.45)",
  clear: "transparent",
};

export const MAP_COLORS = {
  land: COLORS.ink,
  water: "#0C2A4A",
  park: "#10262B",
  street: "#222E44",
  avenue: "#2C3A54",
  highway: "#374763",
  streetLabel: "#8493AB",
  districtLabel: "#B4C0D3",
  bubble: "rgba(15, 23, 42, 0.82)",
  bubbleEdge: "#475569",
  user: COLORS.brand,
  userHalo: "rgba(255, 255, 255, 0.22)",
};

// `fill` is for shapes, `text` for words on white or on `tint`.
const GREY = { fill: "#94A3B8", tint: COLORS.fill, text: COLORS.inkSoft };
export const BAND_COLORS = {
  cool: { fill: "#3B82F6", tint: "#DBEAFE", text: "#1D4ED8" },
  mild: { fill: "#14B8A6", tint: "#CCFBF1", text: "#0F766E" },
  warm: { fill: "#FBBF24", tint: "#FEF3C7", text: "#92400E" },
  hot: { fill: "#F43F4E", tint: "#FFE4E6", text: "#BE123C" },
  closed: GREY,
  no_data: GREY,
};

export const TONES = {
  brand: { tint: COLORS.brandTint, text: COLORS.brandDeep },
  solid: { tint: COLORS.brandDeep, text: COLORS.card },
  floating: { tint: COLORS.card, text: COLORS.brandDeep },
  neutral: GREY,
  caution: BAND_COLORS.warm,
  danger: { tint: COLORS.dangerTint, text: COLORS.dangerDeep },
};

export const FONTS = {
  body: "Manrope_500Medium",
  bold: "Manrope_700Bold",
  heavy: "Manrope_800ExtraBold",
  heading: "Chivo_700Bold",
  figure: "Chivo_900Black",
};

export const RADII = { bar: 4, tag: 7, tile: 12, field: 16, card: 24, pill: 999 };

export const SHADOWS = {
  card: "0 2px 8px rgba(148, 163, 184, 0.12)",
  floating: "0 4px 14px rgba(2, 6, 23, 0.28)",
};

export const GUTTER = 16;
export const TOUCH_SIZE = 44;
/** How much of the screen a sheet may take when the map above it matters. */
export const MAP_SHEET_SHARE = 0.66;
export const DISABLED_OPACITY = 0.45;
// Text in fixed-size controls follows the system's size only this far.
export const TIGHT_FONT_SCALE = 1.3;
