import { useQuery } from "@tanstack/react-query";
import memoizeOne from "memoize-one";
import { newsStillStanding } from "@nightlife/domain/scene/news.js";
import { readForecasts, wheelAt, withNews } from "@nightlife/domain/scene/timeline.js";
import { buildVenueTable } from "@nightlife/domain/scene/venueTable.js";
import { MINUTE_MS } from "@nightlife/domain/time.js";
import { useCatalogue } from "../queries/catalogue";
import { forecastsQuery, newsQuery, venuesQuery } from "../queries/city";
import { useCityStore } from "../stores/cityStore";

const NO_FORECASTS = { hourStarts: [], forecasts: {}, ownHistory: {}, leans: {} };
const stagesByCity = new Map();

/** A city's venue `table` and its `wheel` of hours, both undefined until its venues are known. */
export function useNight(cityId) {
  const { liveCities, failure } = useCatalogue();
  const city = liveCities.find(({ id }) => id === cityId);
  const now = useCityStore((state) => state.minute);
  // The socket says when the city on screen has changed.
  const staleTime = useCityStore((state) => (state.cityId === cityId ? Infinity : MINUTE_MS));
  const options = { enabled: Boolean(city), staleTime };
  const listed = useQuery({ ...venuesQuery(cityId), ...options });
  const scored = useQuery({ ...forecastsQuery(cityId), ...options });
  const { news, updatedAt } = useQuery(newsQuery(cityId)).data ?? {};

  const night = {
    city,
    now,
    updatedAt,
    hasScores: Boolean(scored.data),
    failure: listed.failureReason ?? scored.failureReason ?? failure,
  };
  const venues = listed.data?.venues;
  const forecasts = scored.data ?? NO_FORECASTS;
  if (!city || !venues) return night;

  const stages = stagesOf(cityId);
  const table = stages.table(venues, city);
  const standing = now - updatedAt >= MINUTE_MS ? stages.lapsed(table, news, updatedAt, now) : news;
  const wheel = stages.wheel(table, stages.forecasts(table, forecasts), now);
  return { ...night, table, wheel: stages.live(table, wheel, standing) };
}

/** The night of the city on screen, with the chosen `hour`. Once the clock reaches that, it is Now. */
export function useShownNight() {
  const night = useNight(useCityStore((state) => state.cityId));
  const step = useCityStore(({ chosenHour }) =>
    Math.max(0, night.wheel?.findIndex(({ start }) => start === chosenHour) ?? 0),
  );
  return { ...night, step, hour: night.wheel?.[step] };
}

// Each stage is redone only when its own inputs change, and is shared by every screen.
function stagesOf(cityId) {
  if (!stagesByCity.has(cityId)) {
    stagesByCity.set(cityId, {
      table: memoizeOne(buildVenueTable),
      forecasts: memoizeOne(readForecasts),
      wheel: memoizeOne(wheelAt),
      lapsed: memoizeOne(newsStillStanding),
      live: memoizeOne(withNews),
    });
  }
  return stagesByCity.get(cityId);
}
