import { notify } from "../lib/notify";
import { favouriteService } from "../services/favouriteService";
import { serverNow } from "../stores/catalogueStore";
import { useSessionStore } from "../stores/sessionStore";
import { asMember } from "./account";

let latestFetch = 0;

export async function refreshFavourites() {
  const { token } = useSessionStore.getState();
  const thisFetch = ++latestFetch;
  const { favourites: items } = await favouriteService.list();
  const favourites = { items, fetchedAt: serverNow() };
  if (thisFetch === latestFetch && token === useSessionStore.getState().token) {
    useSessionStore.setState({ favourites });
  }
  return favourites;
}

export function setFavourite(venue, saved) {
  return asMember(async () => {
    const before = useSessionStore.getState().favourites;
    const others = before?.items.filter((item) => item.venue.id !== venue.id) ?? [];
    const items = saved ? [{ venue, score: null, reportCount: 0, open: true }, ...others] : others;
    // The heart answers at once, and a list already on its way must not flip it back.
    latestFetch += 1;
    useSessionStore.setState({ favourites: { fetchedAt: before?.fetchedAt ?? 0, items } });
    try {
      await (saved ? favouriteService.add(venue.id) : favouriteService.remove(venue.id));
    } catch (failure) {
      if (useSessionStore.getState().user) useSessionStore.setState({ favourites: before });
      return notify.failure(failure);
    }
    await refreshFavourites().catch(() => {});
  });
}
