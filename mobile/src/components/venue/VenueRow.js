import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/theme";
import { headlineText } from "../../utils/evidenceWording";
import { joined } from "../../utils/wording";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import Typography from "../ui/Typography";
import EvidenceNote from "./EvidenceNote";
import ScoreDisc from "./ScoreDisc";

export default function VenueRow({ entry, place, address, onPress }) {
  const { t } = useTranslation();
  const { venue } = entry;
  return (
    <Card testID="venue-row" style={styles.card}>
      <ListRow
        title={venue.name}
        detail={joined(headlineText(entry), t(`kind.${venue.kind}`), place)}
        trailing={<ScoreDisc entry={entry} size={44} />}
        onPress={() => onPress(venue)}
      >
        {address ? (
          <Typography variant="caption" color={COLORS.muted}>
            {address}
          </Typography>
        ) : null}
        <EvidenceNote entry={entry} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
