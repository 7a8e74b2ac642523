import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import CuratorVenueRow from "../../components/curator/CuratorVenueRow";
import CardList from "../../components/ui/CardList";
import ChoiceChips from "../../components/ui/ChoiceChips";
import Page from "../../components/ui/Page";
import RoundButton from "../../components/ui/RoundButton";
import TextField from "../../components/ui/TextField";
import Typography from "../../components/ui/Typography";
import { MapPinIcon, PlusIcon, SearchXIcon } from "../../constants/icons";
import { GUTTER } from "../../constants/theme";
import { useCuratorVenues } from "../../hooks/useCuratorVenues";
import { useCatalogue } from "../../queries/catalogue";
import { useCityStore } from "../../stores/cityStore";
import { cityName } from "../../utils/wording";

const renderVenue = ({ item }) => <CuratorVenueRow venue={item} />;

export default function CuratorVenuesScreen({ navigation }) {
  const { t } = useTranslation();
  const { liveCities: cities } = useCatalogue();
  const [chosenId, setChosenId] = useState(null);
  const [query, setQuery] = useState("");
  const cityId = useCityStore((state) => chosenId ?? state.cityId) ?? cities[0]?.id;
  const list = useCuratorVenues(cityId, query);

  const add = {
    label: t("curator.venues.add"),
    onPress: () => navigation.navigate("VenueEditor", { cityId }),
  };
  const empty = query.trim()
    ? {
        icon: SearchXIcon,
        title: t("curator.venues.noMatch"),
        action: { label: t("curator.venues.clear"), onPress: () => setQuery("") },
      }
    : { icon: MapPinIcon, title: t("curator.venues.empty"), action: add };

  return (
    <Page
      title={t("curator.venues.title")}
      action={<RoundButton icon={PlusIcon} disabled={!cityId} {...add} />}
    >
      <CardList
        {...list}
        renderItem={renderVenue}
        empty={empty}
        ListHeaderComponent={
          <View style={styles.header}>
            <ChoiceChips
              label={t("curator.venues.city")}
              options={cities.map((city) => ({ value: city.id, label: cityName(city) }))}
              value={cityId}
              onChange={setChosenId}
            />
            <TextField
              label={t("curator.venues.search")}
              value={query}
              onChangeText={setQuery}
              autoCorrect={false}
              returnKeyType="search"
            />
            {list.data?.length > 0 && (
              <Typography variant="label" role="status">
                {t("curator.venues.count", { count: list.data.length })}
              </Typography>
            )}
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: GUTTER, paddingBottom: 10 } });
