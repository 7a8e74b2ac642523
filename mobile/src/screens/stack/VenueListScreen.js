import { useTranslation } from "react-i18next";
import CardList from "../../components/ui/CardList";
import Sheet from "../../components/ui/Sheet";
import VenueRow from "../../components/venue/VenueRow";
import { MapPinOffIcon } from "../../constants/icons";
import { selectHour, selectTable, useCityStore } from "../../stores/cityStore";

/** The venues of a cluster that no zoom can split. */
export default function VenueListScreen({ route }) {
  const { t } = useTranslation();
  const table = useCityStore(selectTable);
  const hour = useCityStore(selectHour);
  const entries = route.params.ids
    .map((id) => table?.rowById.get(id))
    .filter((row) => row !== undefined)
    .map((row) => ({
      venue: table.venues[row],
      reading: hour.readings[row],
      reportCount: hour.reportCounts[row],
    }))
    .sort((a, b) => b.reading - a.reading);
  return (
    <Sheet list title={t("map.venues", { count: entries.length })}>
      <CardList
        data={entries}
        keyExtractor={({ venue }) => venue.id}
        renderItem={({ item }) => <VenueRow {...item} />}
        empty={{ icon: MapPinOffIcon, title: t("venue.unlisted") }}
      />
    </Sheet>
  );
}
