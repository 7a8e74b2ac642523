import memoizeOne from "memoize-one";
import { create } from "zustand";
import { readForecasts, wheelAt, withNews } from "@nightlife/domain/scene/timeline.js";
import { buildVenueTable } from "@nightlife/domain/scene/venueTable.js";

export const NO_CITY = {
  city: null,
  venues: null,
  venuesTag: null,
  scores: null,
  news: null,
  updatedAt: null,
  chosenHour: null,
  chosenVenueId: null,
};

/** The city on screen. `minute` is the server's time, and `chosenHour` is null for Now. */
export const useCityStore = create(() => ({ ...NO_CITY, minute: 0 }));

// Each stage is redone only when its own inputs change, and is shared by every screen.
const tableOf = memoizeOne(buildVenueTable);
const forecastsOf = memoizeOne(readForecasts);
const wheelOf = memoizeOne(wheelAt);
const liveWheelOf = memoizeOne(withNews);

export const selectTable = ({ venues, city }) => venues && tableOf(venues, city);

export function selectWheel(state) {
  const table = selectTable(state);
  if (!table) return null;
  return liveWheelOf(
    table,
    wheelOf(table, forecastsOf(table, state.scores), state.minute),
    state.news,
  );
}

/** The chosen hour's place on the wheel. Once the clock reaches that hour, it is Now. */
export const selectStep = (state) =>
  Math.max(0, selectWheel(state)?.findIndex((hour) => hour.start === state.chosenHour) ?? 0);

export const selectHour = (state) => selectWheel(state)?.[selectStep(state)] ?? null;

export function chooseStep(step) {
  useCityStore.setState((state) => ({
    chosenHour: step === 0 ? null : selectWheel(state)?.[step].start,
  }));
}

export const chooseVenue = ({ id }) => useCityStore.setState({ chosenVenueId: id });

export function showCity(city) {
  if (useCityStore.getState().city?.id !== city.id) useCityStore.setState({ ...NO_CITY, city });
}
