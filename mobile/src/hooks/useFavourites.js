import { useQuery } from "@tanstack/react-query";
import { refreshFavourites } from "../flows/favourites";
import { useSessionStore } from "../stores/sessionStore";

const REFRESH_EVERY_MS = 60_000;

/** The stored favourites, refreshed behind while `active`. */
export function useFavourites(active) {
  const userId = useSessionStore((state) => state.user?.id);
  const favourites = useSessionStore((state) => state.favourites);
  const { error, refetch } = useQuery({
    queryKey: ["favourites", userId],
    queryFn: refreshFavourites,
    enabled: active && Boolean(userId),
    refetchInterval: REFRESH_EVERY_MS,
  });
  return { signedIn: Boolean(userId), favourites, error, refetch };
}
