import { StyleSheet, View } from "react-native";
import { COLORS, RADII, TOUCH_SIZE } from "../../constants/theme";
import Tappable from "./Tappable";
import Typography from "./Typography";

/** Options are { value, label, count? }. `value` is a list when `multiple`, otherwise one value. */
export default function ChoiceChips({ label, options, value, onChange, multiple }) {
  const toggled = (one) =>
    value.includes(one) ? value.filter((other) => other !== one) : [...value, one];
  return (
    <View style={styles.group}>
      <Typography variant="label">{label}</Typography>
      <View role={multiple ? "group" : "radiogroup"} aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const chosen = multiple ? value.includes(option.value) : value === option.value;
          return (
            <Tappable
              key={option.value}
              role={multiple ? "checkbox" : "radio"}
              aria-checked={chosen}
              style={[styles.chip, option.count === 0 && styles.unmatched, chosen && styles.chosen]}
              onPress={() => onChange(multiple ? toggled(option.value) : option.value)}
            >
              <Typography
                variant="strong"
                color={chosen ? COLORS.card : option.count === 0 ? COLORS.muted : COLORS.ink}
              >
                {option.label}
              </Typography>
              {option.count !== undefined && (
                <Typography variant="caption" color={chosen ? COLORS.card : COLORS.muted}>
                  {option.count}
                </Typography>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 14,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  unmatched: { borderColor: COLORS.fill },
  chosen: { backgroundColor: COLORS.brandDeep, borderColor: COLORS.brandDeep },
});
