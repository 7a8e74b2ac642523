import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const DOUBLE_TAP_MS = 600;
const SHIELD_SIZE = 80;

let lastTouch = null;
const useShield = create(() => ({ spot: null }));

function noteTouch({ nativeEvent: { pageX, pageY } }) {
  const spot = { left: pageX - SHIELD_SIZE / 2, top: pageY - SHIELD_SIZE / 2 };
  lastTouch = { spot, at: performance.now() };
  return false;
}

function shieldLastTouch() {
  const remaining = lastTouch ? lastTouch.at + DOUBLE_TAP_MS - performance.now() : 0;
  if (remaining <= 0) return;
  const { spot } = lastTouch;
  useShield.setState({ spot });
  setTimeout(
    () => useShield.getState().spot === spot && useShield.setState({ spot: null }),
    remaining,
  );
}

/**
 * Fills the screen. When a tap has brought it to the `front` or sent it away, the spot under the
 * finger is covered for a moment, so that a second tap reaches nothing that its user has not seen.
 */
export default function DoubleTapGuard({ front = true, children }) {
  useLayoutEffect(() => {
    shieldLastTouch();
    return shieldLastTouch;
  }, [front]);

  return (
    <View style={styles.fill} inert={!front} onStartShouldSetResponderCapture={noteTouch}>
      {children}
      {front && <Shield />}
    </View>
  );
}

function Shield() {
  const spot = useShield((state) => state.spot);
  return spot && <View style={[styles.shield, spot]} onStartShouldSetResponder={() => true} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: "absolute", width: SHIELD_SIZE, height: SHIELD_SIZE },
});
