import { useQuery } from "@tanstack/react-query";
import memoizeOne from "memoize-one";
import { cityCache } from "../lib/cityCache";
import { queryClient } from "../lib/queryClient";
import { mapService } from "../services/mapService";

/** Everything that a guest can read. */
export const MAP_DATA = { queryKey: ["map"] };

const UNKNOWN = { databaseId: null, demoStart: null, cities: [], clockOffset: 0 };

export const catalogueQuery = {
  queryKey: [...MAP_DATA.queryKey, "catalogue"],
  async queryFn() {
    const catalogue = await mapService.catalogue();
    // Nothing from another database, the demo's above all, may show against this one.
    if (catalogue.databaseId !== knownCatalogue().databaseId) await cityCache.clear();
    return catalogue;
  },
  staleTime: Infinity,
  gcTime: Infinity,
};

/** The server's cities and clock. `databaseId` is null until they are first known. */
export const knownCatalogue = () => queryClient.getQueryData(catalogueQuery.queryKey) ?? UNKNOWN;

/** The time by the server's clock, whatever the phone is set to. */
export const serverNow = () => Date.now() + knownCatalogue().clockOffset;

const byStatus = memoizeOne((cities) => ({
  liveCities: cities.filter((city) => city.status === "live"),
  candidates: cities
    .filter((city) => city.status === "candidate")
    .sort((a, b) => b.voteCount - a.voteCount),
}));

export const liveCities = () => byStatus(knownCatalogue().cities).liveCities;

export const liveCityById = (id) => liveCities().find((city) => city.id === id);

export function useCatalogue() {
  const { data = UNKNOWN, failureReason } = useQuery(catalogueQuery);
  return {
    ...byStatus(data.cities),
    loaded: data !== UNKNOWN,
    isDemo: data.demoStart !== null,
    failure: failureReason,
  };
}
