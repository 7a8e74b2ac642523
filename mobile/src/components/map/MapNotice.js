import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/theme";
import PillButton from "../ui/PillButton";
import Typography from "../ui/Typography";

export default function MapNotice({ text, actions = [] }) {
  return (
    <View style={styles.notice}>
      <Typography variant="row" role="alert" centred>
        {text}
      </Typography>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <PillButton
            key={action.label}
            compact
            tone={index === 0 ? "solid" : "brand"}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8, paddingHorizontal: GUTTER },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
});
