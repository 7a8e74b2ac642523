import { useQuery } from "@tanstack/react-query";
import { useDeferredValue, useMemo } from "react";
import { createVenueSearch, plainWords } from "@nightlife/domain/search.js";
import { queryClient } from "../lib/queryClient";
import { accountKey } from "../queries/account";
import { curatorService } from "../services/curatorService";
import { useIsSignedIn } from "../stores/sessionStore";

export const curatorVenuesQuery = (cityId) => ({
  queryKey: accountKey("venues", cityId),
  queryFn: async () => (await curatorService.venues(cityId)).venues,
});

export async function fetchLatestVenue(cityId, venueId) {
  const venues = await queryClient.fetchQuery({ ...curatorVenuesQuery(cityId), retry: false });
  return venues.find(({ id }) => id === venueId);
}

const byName = (venues) =>
  venues
    .map((venue) => [plainWords(venue.name), venue])
    .sort(([a], [b]) => (a > b) - (a < b))
    .map(([, venue]) => venue);

/** A city's venues that match a search, archived ones included, as CardList's props. */
export function useCuratorVenues(cityId, query) {
  const { data, failureReason } = useQuery({
    ...curatorVenuesQuery(cityId),
    enabled: useIsSignedIn() && Boolean(cityId),
  });
  const search = useMemo(() => data && createVenueSearch(byName(data)), [data]);
  // Deferred, so that typing never waits for the list.
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => search?.(deferredQuery), [search, deferredQuery]);
  return { data: matches, error: failureReason };
}
