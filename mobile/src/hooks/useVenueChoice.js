import { useMemo, useState } from "react";
import { createVenueSearch, plainWords } from "@nightlife/domain/search.js";
import { useShownNight } from "./useNight";

const MOST_MATCHES = 4;

/** One venue of the city on screen, chosen by typing its name, or none. */
export function useVenueChoice(initialVenue) {
  const venues = useShownNight().table?.venues;
  const search = useMemo(() => venues && createVenueSearch(venues), [venues]);
  const [state, restore] = useState({ venue: initialVenue, query: "" });
  const { venue, query } = state;

  const found = query.trim() && search ? search(query) : null;
  const namesakes = found?.filter(({ name }) => plainWords(name) === plainWords(query)) ?? [];

  /** The venue that is meant, or null for none. Undefined, having asked, if the typing leaves it open. */
  function settle() {
    if (venue || !found) return venue;
    if (namesakes.length === 1) return namesakes[0];
    restore({ ...state, isAsked: true });
  }

  return {
    ...{ state, restore, settle },
    canSearch: Boolean(search),
    matches: found?.slice(0, Math.max(MOST_MATCHES, namesakes.length)),
    type: (text) => restore({ venue: null, query: text }),
    choose: (chosen) => restore({ venue: chosen, query: "" }),
  };
}
