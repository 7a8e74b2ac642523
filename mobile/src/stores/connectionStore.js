import { create } from "zustand";

/** `reachable` is what the last real call found; `networkUp` is only the phone's opinion. */
export const useConnectionStore = create(() => ({
  networkUp: true,
  reachable: true,
  socketCityId: null,
  slowCalls: 0,
}));

const set = useConnectionStore.setState;

export const noteNetwork = (networkUp) => set({ networkUp });

export const noteContact = (reachable) => set({ reachable });

export const noteSocket = (socketCityId) => set({ socketCityId });

export const noteSlowCall = (begun) =>
  set(({ slowCalls }) => ({ slowCalls: slowCalls + (begun ? 1 : -1) }));
