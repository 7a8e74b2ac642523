import { StyleSheet, View } from "react-native";
import { RadioIcon } from "../../constants/icons";
import { COLORS } from "../../constants/theme";
import { ageText, headlineText, leanText, sourceText } from "../../utils/evidenceWording";
import Typography from "../ui/Typography";
import ScoreDisc from "./ScoreDisc";

export default function CrowdReading({ when, entry, now, small }) {
  const { reading, live } = entry;
  const color = live ? COLORS.brandDeep : COLORS.inkSoft;
  const remark = live ? ageText(live, now) : leanText(entry);
  return (
    <View style={styles.reading}>
      <ScoreDisc entry={entry} size={small ? 44 : 60} />
      <View style={styles.words}>
        <Typography variant={small ? "title" : "display"}>{headlineText(entry)}</Typography>
        <View style={styles.source}>
          <Typography variant="strong" color={color}>
            {when}
          </Typography>
          {live && <RadioIcon size={15} color={color} />}
          {reading >= 0 && (
            <Typography variant="caption" color={color}>
              {sourceText(entry)}
            </Typography>
          )}
          {remark && (
            <Typography variant="strong" color={live ? color : COLORS.ink}>
              {remark}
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
