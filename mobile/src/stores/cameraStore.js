import { create } from "zustand";
import { WALKING_ZOOM } from "@nightlife/domain/scene/camera.js";

/**
 * `camera` is where the map is, and `move` the last place that it was sent to. `aim` is a wish
 * that needs venues or the map's size to become a move. Once `settled`, it moves only when asked.
 */
export const useCameraStore = create(() => ({
  camera: null,
  move: null,
  aim: null,
  settled: false,
}));

const set = useCameraStore.setState;

export const moveCamera = (camera) => set({ camera, move: camera, aim: null });

export const followMap = (camera, movedByUser) =>
  set(movedByUser ? { camera, aim: null, settled: true } : { camera });

export const settleCamera = () => set({ settled: true });

export function aimAround({ lat, lon }) {
  const camera = { lat, lon, zoom: WALKING_ZOOM };
  set({ camera, move: camera, aim: { around: { lat, lon } } });
}

/** Frames the matches nearest to the view, unless `onlyIfLost` is set and plenty show already. */
export const aimAtMatches = ({ onlyIfLost }) => set({ aim: { onlyIfLost }, settled: true });

export const aimAtVenue = (venue) => set({ aim: { venue }, settled: true });

export const dropAim = () => set({ aim: null });

/** Sends the map to where it already is, for one that will be mounted anew or would drift. */
export const holdCamera = () => set(({ camera }) => ({ move: camera && { ...camera } }));

export const resetCamera = () => set(useCameraStore.getInitialState());
