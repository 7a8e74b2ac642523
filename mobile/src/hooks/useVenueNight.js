import { entryAt } from "@nightlife/domain/scene/timeline.js";
import { formatClock } from "@nightlife/domain/time.js";
import { useNight, useShownNight } from "./useNight";

/**
 * A venue in any city: its latest record and its `hours`, a { clock, entry } for each step of the
 * wheel. They are undefined while loading, and null once the venue is no longer listed.
 */
export function useVenueNight(opened) {
  const { city, table, wheel, now, failure } = useNight(opened.cityId);
  const shown = useShownNight();
  const known = { venue: opened, city, now, failure };
  if (!table) return known;
  const row = table.rowById.get(opened.id);
  if (row === undefined) return { ...known, hours: null };
  return {
    ...known,
    venue: table.venues[row],
    step: shown.city === city ? shown.step : 0,
    hours: wheel.map((hour) => ({
      clock: formatClock(hour.start, city.timezone),
      entry: entryAt(table, hour, row),
    })),
  };
}
