import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CLOSED } from "@nightlife/domain/levels.js";
import { RadioIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { levelText, sourceText } from "../../utils/wording";
import Typography from "../ui/Typography";
import ScoreDisc from "./ScoreDisc";

export default function CrowdReading({ when, reading, reportCount, hoursAssumed, small }) {
  const { t } = useTranslation();
  const live = reportCount > 0;
  const color = live ? COLORS.brandDeep : COLORS.inkSoft;
  return (
    <View style={styles.reading}>
      <ScoreDisc reading={reading} size={small ? 44 : 60} />
      <View style={styles.words}>
        <Typography variant={small ? "title" : "display"}>
          {reading === CLOSED && hoursAssumed ? t("venue.probablyClosed") : levelText(reading)}
        </Typography>
        <View style={styles.source}>
          <Typography variant="strong" color={color}>
            {when}
          </Typography>
          {live && <RadioIcon size={15} color={color} />}
          {reading >= 0 && (
            <Typography variant="caption" color={color}>
              {sourceText(reportCount)}
            </Typography>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexGrow: 1, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flexShrink: 1 },
  source: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
});
