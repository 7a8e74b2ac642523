import memoizeOne from "memoize-one";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persistedAs } from "../lib/deviceStorage";
import { catalogueShape } from "../lib/shapes";

/** The server's cities and clock. `databaseId` is null until they are first known. */
export const useCatalogueStore = create(
  persist(
    () => ({ databaseId: null, demoStart: null, cities: [], clockOffset: 0 }),
    persistedAs("catalogue", catalogueShape.extend({ clockOffset: z.number() })),
  ),
);

/** The time by the server's clock, whatever the phone is set to. */
export const serverNow = () => Date.now() + useCatalogueStore.getState().clockOffset;

const liveOnes = memoizeOne((cities) => cities.filter((city) => city.status === "live"));

const candidatesByVotes = memoizeOne((cities) =>
  cities.filter((city) => city.status === "candidate").sort((a, b) => b.voteCount - a.voteCount),
);

export const selectLiveCities = (state) => liveOnes(state.cities);
export const selectCandidates = (state) => candidatesByVotes(state.cities);
export const selectIsDemo = (state) => state.demoStart !== null;

export const liveCityById = (id) =>
  selectLiveCities(useCatalogueStore.getState()).find((city) => city.id === id);
