import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CircleCheckIcon, VoteIcon } from "../../constants/icons";
import { COLORS, TONES } from "../../constants/theme";
import { countryName } from "../../utils/countryName";
import { cityName, joined } from "../../utils/wording";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import PillButton from "../ui/PillButton";

/** `onVote` gets this city's id, or null when the vote that it holds is withdrawn. */
export default function CandidateCard({ city, chosen, disabled, onVote }) {
  const { t } = useTranslation();
  const name = cityName(city);
  const votes = t("cities.votes", { count: city.voteCount });
  return (
    <Card role="group" aria-label={name} style={[styles.card, chosen && styles.chosen]}>
      <ListRow
        icon={chosen ? CircleCheckIcon : VoteIcon}
        colors={chosen ? TONES.solid : TONES.neutral}
        title={name}
        detail={joined(countryName(city.country), votes, chosen && t("cities.yours"))}
        action={
          !chosen && (
            <PillButton
              compact
              tone="brand"
              label={t("cities.vote")}
              aria-label={t("cities.voteFor", { name })}
              disabled={disabled}
              onPress={() => onVote(city.id)}
            />
          )
        }
      />
      {chosen && (
        <PillButton
          compact
          tone="neutral"
          label={t("cities.withdraw")}
          disabled={disabled}
          onPress={() => onVote(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 8 },
  chosen: { borderColor: COLORS.brand },
});
