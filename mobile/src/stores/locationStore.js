import { create } from "zustand";

/** `fix` is where the phone is; `standIn` is where the demo pretends that it is. */
export const useLocationStore = create(() => ({ fix: null, standIn: null, searched: false }));

export const selectPosition = (state) => state.standIn ?? state.fix;

const set = useLocationStore.setState;

// An equal fix keeps its object, or the scene would be drawn again for nothing.
export const noteFix = (fix) =>
  set((state) => (state.fix?.lat === fix?.lat && state.fix?.lon === fix?.lon ? state : { fix }));

export const noteSearched = () => set({ searched: true });

export const pretendAt = (place) => set({ standIn: place && { lat: place.lat, lon: place.lon } });
