import { StyleSheet, View } from "react-native";
import { CircleAlertIcon } from "../../constants/icons";
import { RADII, TONES } from "../../constants/theme";
import { useProblemRef } from "../../hooks/useProblemRef";
import Typography from "./Typography";

export default function Callout({ text, tone = "danger", icon: Icon = CircleAlertIcon, style }) {
  const { tint, text: color } = TONES[tone];
  const problemRef = useProblemRef();
  return (
    <View
      ref={tone === "danger" ? problemRef : undefined}
      role="alert"
      style={[styles.callout, { backgroundColor: tint }, style]}
    >
      <Icon size={16} color={color} style={styles.icon} />
      <Typography variant="strong" color={color} style={styles.text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.field,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});
