import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";
import { openVenue } from "../../flows/venues";
import { headlineText } from "../../utils/evidenceWording";
import { joined } from "../../utils/wording";
import Tappable from "../ui/Tappable";
import Typography from "../ui/Typography";
import EvidenceNote from "../venue/EvidenceNote";
import ScoreDisc from "../venue/ScoreDisc";

export default function BusiestCard({ entry, distance }) {
  return (
    <Tappable
      style={[styles.card, entry.live && styles.live]}
      onPress={() => openVenue(entry.venue)}
    >
      <ScoreDisc entry={entry} />
      <View style={styles.words}>
        <Typography variant="strong" numberOfLines={1}>
          {entry.venue.name}
        </Typography>
        <Typography variant="caption" style={styles.line}>
          {joined(headlineText(entry), distance)}
        </Typography>
        <EvidenceNote entry={entry} style={styles.line} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    maxWidth: 272,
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
  words: { flexShrink: 1 },
  line: { fontSize: 12, lineHeight: 15 },
});
