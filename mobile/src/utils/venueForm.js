import { zodResolver } from "@hookform/resolvers/zod";
import { readClock } from "@nightlife/domain/clockEntry.js";
import { isInCity } from "@nightlife/domain/geo.js";
import { venueInput } from "@nightlife/domain/inputs.js";
import { plainWords } from "@nightlife/domain/search.js";

// The venue form holds a venue's fields as typed, and `pinnedAddress`: the one that its pin is for.

const BLANK = {
  name: "",
  kind: null,
  musicStyles: [],
  dressCode: "none",
  clientele: [],
  address: "",
  lat: null,
  lon: null,
  openingHours: [],
};

const fieldsOf = (venue) =>
  Object.fromEntries(Object.keys(BLANK).map((field) => [field, venue[field]]));

export const formValuesOf = (venue = BLANK) => ({
  ...fieldsOf(venue),
  pinnedAddress: venue.address,
});

/** What the form would save. A phone's field keeps the focus at Save, so its time is still as typed. */
export const venueOfForm = (values) => ({
  ...fieldsOf(values),
  name: values.name.trim(),
  address: values.address.trim(),
  openingHours: values.openingHours.map((period) => ({
    ...period,
    open: readClock(period.open),
    close: readClock(period.close),
    openEnd: period.openEnd || undefined,
  })),
});

export const isPinInDoubt = ({ address, pinnedAddress, lat }) =>
  lat !== null && !["", plainWords(pinnedAddress)].includes(plainWords(address));

export function venueResolver(city) {
  const resolve = zodResolver(
    venueInput.omit({ cityId: true }).refine((point) => isInCity(point, city), { path: ["lat"] }),
  );
  return async (values, ...context) => {
    const result = await resolve(venueOfForm(values), ...context);
    if (!isPinInDoubt(values)) return result;
    return { values: {}, errors: { ...result.errors, pinnedAddress: { type: "custom" } } };
  };
}
