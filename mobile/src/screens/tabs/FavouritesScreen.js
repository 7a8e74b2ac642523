import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { NO_EVIDENCE } from "@nightlife/domain/evidence.js";
import { evidenceOfFavourite } from "@nightlife/domain/favourite.js";
import { entryAt } from "@nightlife/domain/scene/timeline.js";
import { scheduleOf } from "@nightlife/domain/schedule.js";
import { hourStartOf } from "@nightlife/domain/time.js";
import Card from "../../components/ui/Card";
import CardList from "../../components/ui/CardList";
import ListRow from "../../components/ui/ListRow";
import Page from "../../components/ui/Page";
import PillButton from "../../components/ui/PillButton";
import VenueRow from "../../components/venue/VenueRow";
import { HeartIcon } from "../../constants/icons";
import { setFavourite } from "../../flows/favourites";
import { useFavourites } from "../../hooks/useFavourites";
import { openScreen, showTab } from "../../lib/navigation";
import { liveCityById } from "../../stores/catalogueStore";
import { selectTable, selectWheel, useCityStore } from "../../stores/cityStore";
import { cityName } from "../../utils/wording";

const openSheet = (venue) => openScreen("VenueDetail", { venue });

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const { signedIn, favourites, error, refetch } = useFavourites(useIsFocused());
  const table = useCityStore(selectTable);
  const wheel = useCityStore(selectWheel);
  const minute = useCityStore((state) => state.minute);

  function renderItem({ item }) {
    const { venue } = item;
    if (venue.status === "archived") {
      const remove = (
        <PillButton
          compact
          tone="danger"
          label={t("favourites.remove")}
          onPress={() => setFavourite(venue, false)}
        />
      );
      return (
        <Card>
          <ListRow title={venue.name} detail={t("venue.unlisted")} action={remove} />
        </Card>
      );
    }
    const city = liveCityById(venue.cityId);
    const row = table?.rowById.get(venue.id);
    if (row !== undefined) {
      return (
        <VenueRow
          entry={entryAt(table, wheel[0], row)}
          place={cityName(city)}
          onPress={openSheet}
        />
      );
    }
    // Another city's level comes with the list, and holds only for the hour it was fetched in.
    const current = city && favourites.fetchedAt >= hourStartOf(minute, city.timezone);
    const evidence = current ? evidenceOfFavourite(item) : NO_EVIDENCE;
    return (
      <VenueRow
        entry={{ venue, schedule: scheduleOf(venue, city ?? {}), ...evidence }}
        place={city && cityName(city)}
        onPress={openSheet}
      />
    );
  }

  return (
    <Page tab title={t("tabs.Favourites")}>
      <CardList
        data={signedIn ? favourites?.items : []}
        error={error}
        onRetry={refetch}
        keyExtractor={({ venue }) => venue.id}
        renderItem={renderItem}
        empty={{
          icon: HeartIcon,
          title: t("favourites.empty"),
          action: { label: t("favourites.explore"), onPress: () => showTab("Map") },
        }}
      />
    </Page>
  );
}
