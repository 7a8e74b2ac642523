import { create } from "zustand";

/** `failure` is why the map's last refresh failed; `slow` is set while one drags on. */
export const useConnectionStore = create(() => ({
  networkUp: true,
  reachable: true,
  socketUp: false,
  slow: false,
  failure: null,
}));

export const selectIsOffline = (state) => !state.networkUp || !state.reachable;

export const selectIsStale = (state) =>
  selectIsOffline(state) || state.slow || state.failure !== null;
