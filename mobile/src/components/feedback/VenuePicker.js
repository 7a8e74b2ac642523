import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createVenueSearch } from "@nightlife/domain/search.js";
import { MapPinIcon, XIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { useShownNight } from "../../hooks/useNight";
import ListRow from "../ui/ListRow";
import RoundButton from "../ui/RoundButton";
import TextField from "../ui/TextField";
import Typography from "../ui/Typography";

const MOST_MATCHES = 4;

/** Picks one venue of the city on screen, or none. */
export default function VenuePicker({ venue, onChange }) {
  const { t } = useTranslation();
  const venues = useShownNight().table?.venues;
  const [query, setQuery] = useState("");
  const search = useMemo(() => venues && createVenueSearch(venues), [venues]);

  if (venue) {
    const unlink = (
      <RoundButton icon={XIcon} label={t("feedback.unlink")} onPress={() => onChange(null)} />
    );
    return (
      <View style={styles.picker}>
        <Typography variant="label">{t("feedback.venue")}</Typography>
        <ListRow icon={MapPinIcon} title={venue.name} detail={venue.address} action={unlink} />
      </View>
    );
  }
  if (!search) return null;

  function pick(match) {
    setQuery("");
    onChange(match);
  }

  const matches = query.trim() ? search(query).slice(0, MOST_MATCHES) : null;
  return (
    <View style={styles.picker}>
      <TextField
        label={t("feedback.venue")}
        placeholder={t("search.field")}
        hint={matches?.length === 0 && t("feedback.noVenue")}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      {matches?.map((match) => (
        <ListRow
          key={match.id}
          icon={MapPinIcon}
          colors={TONES.neutral}
          title={match.name}
          detail={match.address}
          onPress={() => pick(match)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 6 } });
