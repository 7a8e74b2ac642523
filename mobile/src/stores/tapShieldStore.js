import { create } from "zustand";

const DOUBLE_TAP_MS = 500;

/** The `touch` whose spot is covered, so that a second tap reaches nothing that has come under it. */
export const useTapShieldStore = create(() => ({ touch: null }));

const { getState, setState } = useTapShieldStore;
let lastTouch = null;

export function noteTouch({ nativeEvent: { pageX, pageY } }) {
  lastTouch = { x: pageX, y: pageY, at: performance.now() };
}

export function shieldLastTouch() {
  const touch = lastTouch;
  const remaining = touch ? touch.at + DOUBLE_TAP_MS - performance.now() : 0;
  if (remaining <= 0) return;
  setState({ touch });
  setTimeout(() => getState().touch === touch && setState({ touch: null }), remaining);
}
