import { create } from "zustand";

/** `fix` is where the phone is; `standIn` is where the demo pretends that it is. */
export const useLocationStore = create(() => ({ fix: null, standIn: null, searched: false }));

export const selectPosition = (state) => state.standIn ?? state.fix;
