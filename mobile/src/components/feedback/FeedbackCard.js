import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, TONES } from "../../constants/theme";
import { joined, momentText } from "../../utils/wording";
import Card from "../ui/Card";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

const STATUS_TONES = { open: TONES.caution, seen: TONES.brand, closed: TONES.neutral };

export default function FeedbackCard({ feedback, venueName, children }) {
  const { t } = useTranslation();

  const { category, status, text, createdAt } = feedback;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Typography variant="row">{t(`feedback.categories.${category}`)}</Typography>
          <Typography variant="caption" color={COLORS.muted}>
            {joined(momentText(Date.parse(createdAt)), venueName)}
          </Typography>
        </View>
        <Tag label={t(`feedback.statuses.${status}`)} colors={STATUS_TONES[status]} />
      </View>
      <Typography>{text}</Typography>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  titles: { flex: 1 },
});
