import { StyleSheet, View } from "react-native";
import { LEVEL_NAMES } from "@nightlife/domain/levels.js";
import { COLORS, RADII } from "../../constants/theme";

/** Five rising bars, filled up to a level. */
export default function LevelMeter({ level, color, height = 18 }) {
  const unit = height / 6;
  return (
    <View style={[styles.meter, { gap: unit / 2 }]}>
      {LEVEL_NAMES.map((name, at) => (
        <View
          key={name}
          style={[
            styles.notch,
            { width: unit * 1.3, height: unit * (2 + at) },
            at < level && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "flex-end" },
  notch: { borderRadius: RADII.bar, backgroundColor: COLORS.border },
});
