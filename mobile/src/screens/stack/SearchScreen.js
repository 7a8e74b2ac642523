import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { isInCity, nearestFirst } from "@nightlife/domain/geo.js";
import { createVenueSearch } from "@nightlife/domain/search.js";
import TextField from "../../components/ui/TextField";
import VenueSheet from "../../components/venue/VenueSheet";
import { SearchXIcon } from "../../constants/icons";
import { GUTTER } from "../../constants/theme";
import { openVenue } from "../../flows/venues";
import { useShownNight } from "../../hooks/useNight";
import { useCameraStore } from "../../stores/cameraStore";
import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { cityName } from "../../utils/wording";

/** Finds a venue of the city on screen, whatever the filters, with no call. */
export default function SearchScreen() {
  const { t } = useTranslation();
  const { table } = useShownNight();
  const [query, setQuery] = useState("");
  // Taken once, so that the list does not reshuffle as the user walks.
  const [origin] = useState(() => {
    const position = selectPosition(useLocationStore.getState());
    return position && isInCity(position, table.city) ? position : useCameraStore.getState().camera;
  });
  const search = useMemo(
    () => createVenueSearch(nearestFirst(origin, table?.venues ?? [])),
    [origin, table],
  );
  const venues = useMemo(() => search(query), [search, query]);

  const field = (
    <TextField
      label={t("search.field")}
      value={query}
      onChangeText={setQuery}
      autoFocus
      autoCorrect={false}
      returnKeyType="search"
      style={styles.field}
    />
  );
  return (
    <VenueSheet
      title={t("search.title")}
      subtitle={table && cityName(table.city)}
      header={field}
      listKey={query}
      venues={venues}
      empty={{ icon: SearchXIcon, title: t("search.none"), detail: t("search.hint") }}
      onPick={(venue) => {
        Keyboard.dismiss();
        openVenue(venue);
      }}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: GUTTER, paddingTop: 10 } });
