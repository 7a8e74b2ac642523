import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MapPinIcon, XIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { distanceText, joined } from "../../utils/wording";
import Callout from "../ui/Callout";
import ListRow from "../ui/ListRow";
import RoundButton from "../ui/RoundButton";
import TextField from "../ui/TextField";
import Typography from "../ui/Typography";

/** Shows a `choice` from useVenueChoice. */
export default function VenuePicker({ choice }) {
  const { t } = useTranslation();
  const position = useLocationStore(selectPosition);
  const { state, canSearch, matches, type, choose } = choice;
  const { venue, query, isAsked } = state;

  if (venue) {
    const unlink = (
      <RoundButton icon={XIcon} label={t("feedback.unlink")} onPress={() => choose(null)} />
    );
    return (
      <View style={styles.picker}>
        <Typography variant="label">{t("feedback.venue")}</Typography>
        <ListRow icon={MapPinIcon} title={venue.name} detail={venue.address} action={unlink} />
      </View>
    );
  }
  if (!canSearch) return null;
  return (
    <View style={styles.picker}>
      <TextField
        label={t("feedback.venue")}
        placeholder={t("search.field")}
        hint={matches?.length === 0 && t("feedback.noVenue")}
        value={query}

        onChangeText={type}
        autoCorrect={false}
        returnKeyType="search"
      />
      {matches?.map((match) => (
        <ListRow
          key={match.id}
          icon={MapPinIcon}
          colors={TONES.neutral}
          title={match.name}
          detail={joined(match.address, distanceText(position, match))}
          onPress={() => choose(match)}
        />
      ))}
      {isAsked && <Callout text={t("feedback.pickVenue")} />}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 6 } });
