import { useTranslation } from "react-i18next";
import { entryAt } from "@nightlife/domain/scene/timeline.js";
import VenueSheet from "../../components/venue/VenueSheet";
import { MapPinOffIcon } from "../../constants/icons";
import { openVenue } from "../../flows/venues";
import { selectHour, selectTable, useCityStore } from "../../stores/cityStore";

/** The venues of a cluster that no zoom can split. */
export default function VenueListScreen({ route }) {
  const { t } = useTranslation();
  const table = useCityStore(selectTable);
  const hour = useCityStore(selectHour);
  const entries = route.params.ids
    .map((id) => table?.rowById.get(id))
    .filter((row) => row !== undefined)
    .map((row) => entryAt(table, hour, row))
    .sort((a, b) => b.reading - a.reading);
  return (
    <VenueSheet
      title={t("map.venues", { count: entries.length })}
      entries={entries}
      empty={{ icon: MapPinOffIcon, title: t("venue.unlisted") }}
      onPick={openVenue}
    />
  );
}
