import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { FILTER_GROUPS, NO_FILTERS } from "@nightlife/domain/filters.js";
import { LOCALES } from "@nightlife/domain/inputs.js";
import { persistedAs } from "../lib/deviceStorage";

const chips = Object.fromEntries(
  FILTER_GROUPS.map(({ key, values }) => [key, z.array(z.enum(values))]),
);

// Each has its own fallback, so that one damaged value does not take the others with it.
const preferences = z.object({
  onboarded: z.boolean().catch(false),
  language: z.enum(LOCALES).nullable().catch(null),
  lastCityId: z.string().nullable().catch(null),
  filters: z.object({ ...chips, openOnly: z.boolean() }).catch(NO_FILTERS),
});

export const usePreferencesStore = create(
  persist(() => preferences.parse({}), persistedAs("preferences", preferences)),
);

const set = usePreferencesStore.setState;

export const applyFilters = (filters) => set({ filters });

export const rememberCity = ({ id }) => set({ lastCityId: id });

export const finishOnboarding = () => set({ onboarded: true });

export const preferLanguage = (language) => set({ language });
