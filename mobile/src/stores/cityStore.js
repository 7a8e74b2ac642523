import { create } from "zustand";

const NO_CITY = { cityId: null, chosenHour: null, chosenVenueId: null };

/** The city on screen. `minute` is the server's time, and `chosenHour` is null for Now. */
export const useCityStore = create(() => ({ ...NO_CITY, minute: 0 }));

const set = useCityStore.setState;

export const shownCityId = () => useCityStore.getState().cityId;

export function showCity(cityId) {
  if (shownCityId() !== cityId) set({ ...NO_CITY, cityId });
}

export const chooseHour = (hour) => set({ chosenHour: hour?.start ?? null });

export const chooseVenue = ({ id }) => set({ chosenVenueId: id });

export const reachMinute = (minute) => set({ minute });
