import { useQuery } from "@tanstack/react-query";
import { newsFrom } from "@nightlife/domain/scene/news.js";
import { entryAt, readForecasts, wheelAt, withNews } from "@nightlife/domain/scene/timeline.js";
import { buildVenueTable } from "@nightlife/domain/scene/venueTable.js";
import { formatClock } from "@nightlife/domain/time.js";
import { mapService } from "../services/mapService";
import { liveCityById } from "../stores/catalogueStore";
import { selectStep, selectTable, selectWheel, useCityStore } from "../stores/cityStore";
import { useConnectionStore } from "../stores/connectionStore";

/**
 * A venue in any city: its latest record and its `hours`, a { clock, entry } for each step of the
 * wheel. They are undefined while loading, and null once the venue is no longer listed.
 */
export function useVenueNight(opened) {
  const city = liveCityById(opened.cityId);
  const isShown = useCityStore((state) => state.city?.id === opened.cityId);
  const shownTable = useCityStore(selectTable);
  const shownWheel = useCityStore(selectWheel);
  const step = useCityStore(selectStep);
  const minute = useCityStore((state) => state.minute);
  const failure = useConnectionStore((state) => state.failure);
  const { data: scores, error } = useQuery({
    queryKey: ["scores", opened.cityId],
    queryFn: () => mapService.scores(opened.cityId),
    enabled: !isShown,
  });

  const table = isShown
    ? shownTable
    : scores &&
      buildVenueTable(
        [opened].filter(({ id }) => scores.forecasts[id]),
        city,
      );
  if (!table) return { venue: opened, failure: error ?? failure };
  const row = table.rowById.get(opened.id);
  if (row === undefined) return { venue: opened, hours: null };
  const wheel = isShown
    ? shownWheel
    : withNews(
        table,
        wheelAt(table, readForecasts(table, scores), minute),
        newsFrom(scores.hourStarts[0], scores),
      );
  return {
    venue: table.venues[row],
    step: isShown ? step : 0,
    hours: wheel.map((hour) => ({
      clock: formatClock(hour.start, city.timezone),
      entry: entryAt(table, hour, row),
    })),
  };
}
