import { useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { DISABLED_OPACITY } from "../../constants/theme";
import { noteTouch, shieldLastTouch } from "../../stores/tapShieldStore";

// A browser sends its click a moment after the finger lifts.
const CLICK_FOLLOWS_MS = 400;

/** Does what it offered when the finger landed, even if a list has given it another item since. */
export default function Tappable({ role = "button", style, disabled, onPress, ...props }) {
  const held = useRef(null);

  function press() {
    const action = performance.now() < held.current?.until ? held.current.onPress : onPress;
    held.current = null;
    // A button's work may move anything under the finger. A choice stays put, and can be undone at once.
    if (role === "button") shieldLastTouch();
    action();
  }

  function hold(event) {
    noteTouch(event);
    held.current = { onPress, until: Infinity };
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      delayPressIn={0}
      onPressIn={hold}
      onPressOut={() => held.current && (held.current.until = performance.now() + CLICK_FOLLOWS_MS)}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
});
