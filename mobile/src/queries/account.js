import { useQuery } from "@tanstack/react-query";
import { queryClient } from "../lib/queryClient";
import { accountService } from "../services/accountService";
import { favouriteService } from "../services/favouriteService";
import { noteDeletionUnconfirmed, useIsSignedIn } from "../stores/sessionStore";
import { serverNow } from "./catalogue";

/** Everything that belongs to the signed-in user, and goes when they do. */
export const ACCOUNT_DATA = { queryKey: ["account"] };

export const accountKey = (...parts) => [...ACCOUNT_DATA.queryKey, ...parts];

export const profileQuery = {
  queryKey: accountKey("profile"),
  async queryFn() {
    const profile = await accountService.profile();
    noteDeletionUnconfirmed(false);
    return profile;
  },
  staleTime: Infinity,
  gcTime: Infinity,
};

export const favouritesQuery = {
  queryKey: accountKey("favourites"),
  queryFn: async () => ({
    items: (await favouriteService.list()).favourites,
    fetchedAt: serverNow(),
  }),
  gcTime: Infinity,
};

export const knownProfile = () => queryClient.getQueryData(profileQuery.queryKey);

/** The { user, voteCityId }, both undefined for a guest. */
export function useProfile() {
  return useQuery({ ...profileQuery, enabled: useIsSignedIn() }).data ?? {};
}
