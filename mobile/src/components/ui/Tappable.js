import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY } from "../../constants/theme";

export default function Tappable({ style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
