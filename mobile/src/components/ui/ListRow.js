import { StyleSheet, View } from "react-native";
import { COLORS, RADII, TONES } from "../../constants/theme";
import Tappable from "./Tappable";
import Typography from "./Typography";

/** `trailing` is shown inside the row's tap area, and `action`, a button of its own, beside it. */
export default function ListRow({
  icon: Icon,
  colors = TONES.brand,
  title,
  detail,
  trailing,
  action,
  onPress,
  children,
}) {
  const Body = onPress ? Tappable : View;
  return (
    <View style={styles.row}>
      <Body style={[styles.row, styles.grow]} {...(onPress && { onPress })}>
        {Icon && (
          <View style={[styles.tile, { backgroundColor: colors.tint }]}>
            <Icon size={18} color={colors.text} />
          </View>
        )}
        <View style={styles.grow}>
          <Typography variant="row">{title}</Typography>
          {detail ? (
            <Typography variant="caption" color={COLORS.muted}>
              {detail}
            </Typography>
          ) : null}
          {children}
        </View>
        {trailing}
      </Body>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12 },
  grow: { flex: 1 },
  tile: {
    width: 36,
    height: 36,
    borderRadius: RADII.tile,
    alignItems: "center",
    justifyContent: "center",
  },
});
