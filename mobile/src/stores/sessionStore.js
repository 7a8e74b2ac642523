import { create } from "zustand";

const SIGNED_OUT = { token: null, expired: false, deletionUnconfirmed: false };

export const useSessionStore = create(() => SIGNED_OUT);

const set = useSessionStore.setState;

export const sessionToken = () => useSessionStore.getState().token;

export const useIsSignedIn = () => useSessionStore((state) => state.token !== null);

export const holdToken = (token) => set({ ...SIGNED_OUT, token });

export const dropToken = ({ expired = false } = {}) => set({ ...SIGNED_OUT, expired });

export const noteDeletionUnconfirmed = (deletionUnconfirmed) => set({ deletionUnconfirmed });
