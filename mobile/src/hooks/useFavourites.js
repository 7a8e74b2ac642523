import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";
import { NO_EVIDENCE } from "@nightlife/domain/evidence.js";
import { favouriteOfEvidence } from "@nightlife/domain/favourite.js";
import { MINUTE_MS } from "@nightlife/domain/time.js";
import { asMember } from "../flows/account";
import { queryClient, refresh } from "../lib/queryClient";
import { favouritesQuery } from "../queries/account";
import { serverNow } from "../queries/catalogue";
import { favouriteService } from "../services/favouriteService";
import { sessionToken, useIsSignedIn } from "../stores/sessionStore";
import { notify } from "../utils/notify";

const mutationKey = ["favourite"];

function withTap(favourites, { venue, saved }) {
  const others = favourites?.items.filter((item) => item.venue.id !== venue.id) ?? [];
  const items = saved ? [{ venue, ...favouriteOfEvidence(NO_EVIDENCE) }, ...others] : others;
  return { fetchedAt: serverNow(), ...favourites, items };
}

/** The favourites, refreshed behind while `active`, with the taps that the server has yet to answer. */
export function useFavourites(active) {
  const signedIn = useIsSignedIn();
  const query = useQuery({
    ...favouritesQuery,
    enabled: active && signedIn,
    refetchInterval: MINUTE_MS,
  });
  const taps = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables,
  });
  const { mutate } = useMutation({
    mutationKey,
    // In turn, so that the last of several quick taps is the one stored.
    scope: { id: "favourite" },
    mutationFn: ({ venue, saved }) => favouriteService.set(venue.id, saved),
    onSuccess: (_, tap) =>
      queryClient.setQueryData(favouritesQuery.queryKey, (held) =>
        sessionToken() ? withTap(held, tap) : undefined,
      ),
    onError: notify.failure,
    onSettled: () => refresh(favouritesQuery),
  });
  return {
    signedIn,
    favourites: taps.reduce(withTap, query.data),
    error: query.failureReason,
    setFavourite: (venue, saved) => asMember(() => mutate({ venue, saved })),
  };
}
