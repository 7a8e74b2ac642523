import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/theme";
import PillButton from "./PillButton";
import Typography from "./Typography";

/** An empty or failed state. `action` is { label, onPress }. */
export default function Placeholder({ icon: Icon, title, detail, action }) {
  return (
    <View style={styles.box}>
      <Icon size={48} color={COLORS.muted} strokeWidth={1.5} />
      <Typography variant="row" centred>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="caption" centred>
          {detail}
        </Typography>
      ) : null}
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: 8, paddingHorizontal: 24, paddingVertical: 40 },
  action: { marginTop: 12 },
});
