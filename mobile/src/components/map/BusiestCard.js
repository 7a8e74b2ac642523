import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";
import { openScreen } from "../../lib/navigation";
import { joined, levelText } from "../../utils/wording";
import Tappable from "../ui/Tappable";
import Typography from "../ui/Typography";
import ScoreDisc from "../venue/ScoreDisc";

function BusiestCard({ venue, reading, reportCount, distance }) {
  const { t } = useTranslation();
  const live = reportCount > 0;
  return (
    <Tappable
      style={[styles.card, live && styles.live]}
      onPress={() => openScreen("VenueDetail", { venue })}
    >
      <ScoreDisc reading={reading} />
      <View>
        <Typography variant="strong">{venue.name}</Typography>
        <Typography variant="caption">
          {live && (
            <Typography variant="label" color={COLORS.brandDeep}>{`${t("map.live")} `}</Typography>
          )}
          {joined(levelText(reading), distance)}
        </Typography>
      </View>
    </Tappable>
  );
}

export default memo(BusiestCard);

const styles = StyleSheet.create({
  card: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.page,
  },
  live: { borderColor: COLORS.brand, backgroundColor: COLORS.brandTint },
});
