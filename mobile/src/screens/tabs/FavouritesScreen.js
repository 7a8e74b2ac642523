import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import CardList from "../../components/ui/CardList";
import Page from "../../components/ui/Page";
import FavouriteRow from "../../components/venue/FavouriteRow";
import { HeartIcon } from "../../constants/icons";
import { useFavourites } from "../../hooks/useFavourites";
import { useNight } from "../../hooks/useNight";
import { showTab } from "../../lib/navigation";
import { useCityStore } from "../../stores/cityStore";

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const { signedIn, favourites, error, setFavourite } = useFavourites(useIsFocused());
  const night = useNight(useCityStore((state) => state.cityId));

  return (
    <Page tab title={t("tabs.Favourites")}>
      <CardList
        data={signedIn ? favourites?.items : []}
        error={error}
        keyExtractor={({ venue }) => venue.id}
        renderItem={({ item }) => (
          <FavouriteRow
            favourite={item}
            fetchedAt={favourites.fetchedAt}
            night={night}
            onRemove={() => setFavourite(item.venue, false)}
          />
        )}
        empty={{
          icon: HeartIcon,
          title: t("favourites.empty"),
          action: { label: t("favourites.explore"), onPress: () => showTab("Map") },
        }}
      />
    </Page>
  );
}
