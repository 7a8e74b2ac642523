import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";

export default function RowsSkeleton({ across }) {
  const { t } = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.rows, across && styles.across]}
    >
      {[0, 1, 2].map((row) => (
        <View key={row} style={across ? styles.tile : styles.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  across: { flexDirection: "row", overflow: "hidden" },
  row: { height: 80, borderRadius: RADII.card, backgroundColor: COLORS.border },
  tile: { width: 160, height: 54, borderRadius: RADII.field, backgroundColor: COLORS.fill },
});
