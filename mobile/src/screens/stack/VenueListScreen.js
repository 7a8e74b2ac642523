import { useTranslation } from "react-i18next";
import { formatClock } from "@nightlife/domain/time.js";
import VenueSheet from "../../components/venue/VenueSheet";
import { MapPinOffIcon } from "../../constants/icons";
import { openVenue } from "../../flows/venues";
import { useShownNight } from "../../hooks/useNight";
import { joined } from "../../utils/wording";

/** The venues that a tap could mean, the busiest first; or all in view, already `ranked`. */
export default function VenueListScreen({ route }) {
  const { ids, ranked } = route.params;
  const { t } = useTranslation();
  const { table, hour, step } = useShownNight();
  const rows = ids.map((id) => table?.rowById.get(id)).filter((row) => row !== undefined);
  if (!ranked)
    rows.sort((a, b) => hour.grades[b] - hour.grades[a] || hour.readings[b] - hour.readings[a]);
  const count = t("map.venues", { count: rows.length });
  return (
    <VenueSheet
      title={ranked ? t("map.busiest") : count}
      subtitle={joined(
        step > 0 ? formatClock(hour.start, table.city.timezone) : t("wheel.now"),
        ranked && count,
      )}
      venues={rows.map((row) => table.venues[row])}
      empty={{ icon: MapPinOffIcon, title: t("venue.unlisted") }}
      onPick={openVenue}
    />
  );
}
