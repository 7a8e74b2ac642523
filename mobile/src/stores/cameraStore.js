import { create } from "zustand";

/**
 * `camera` is where the map is, and `move` the last place that it was sent to. `aim` is a wish
 * that needs venues to become a move. Once `settled`, the map moves only when asked.
 */
export const useCameraStore = create(() => ({
  camera: null,
  move: null,
  aim: null,
  settled: false,
}));

export function moveCamera(camera) {
  useCameraStore.setState({ camera, move: camera, aim: null });
}

export function followMap(camera, movedByUser) {
  useCameraStore.setState(movedByUser ? { camera, aim: null, settled: true } : { camera });
}
