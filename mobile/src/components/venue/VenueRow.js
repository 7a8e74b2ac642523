import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { headlineText } from "../../utils/evidenceWording";
import { joined } from "../../utils/wording";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import EvidenceNote from "./EvidenceNote";
import ScoreDisc from "./ScoreDisc";

export default function VenueRow({ entry, place, onPress }) {
  const { t } = useTranslation();
  const { venue } = entry;
  return (
    <Card style={styles.card}>
      <ListRow
        title={venue.name}
        detail={joined(headlineText(entry), t(`kind.${venue.kind}`), place)}
        trailing={<ScoreDisc entry={entry} size={44} />}
        onPress={() => onPress(venue)}
      >
        <EvidenceNote entry={entry} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 10 } });
