import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { noteTouch, shieldLastTouch, useTapShieldStore } from "../../stores/tapShieldStore";

const REACH = 32;

/** Fills the screen and draws the tap shield, which also goes up when it comes to the `front` or leaves. */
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
  const touch = useTapShieldStore((state) => state.touch);
  if (!touch) return null;
  const spot = { left: touch.x - REACH, top: touch.y - REACH };
  return <View style={[styles.shield, spot]} onStartShouldSetResponder={() => true} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: "absolute", width: 2 * REACH, height: 2 * REACH },
});
