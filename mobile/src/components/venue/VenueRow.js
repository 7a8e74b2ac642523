import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { openScreen } from "../../lib/navigation";
import { joined, levelText, sourceText } from "../../utils/wording";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";
import ScoreDisc from "./ScoreDisc";

export default function VenueRow({ venue, reading, reportCount, place, onPress }) {
  const { t } = useTranslation();
  const level = joined(levelText(reading), reading >= 0 && sourceText(reportCount));
  return (
    <Card style={styles.card}>
      <ListRow
        title={venue.name}
        detail={`${joined(t(`kind.${venue.kind}`), place)}\n${level}`}
        trailing={<ScoreDisc reading={reading} size={44} />}
        onPress={onPress ?? (() => openScreen("VenueDetail", { venue }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12 } });
