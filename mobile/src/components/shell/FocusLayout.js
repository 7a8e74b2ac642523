import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";

/** Covered screens stay mounted, so they are made inert; the one in front sets the status bar. */
export default function FocusLayout({ dark, children }) {
  const focused = useIsFocused();
  return (
    <View style={styles.fill} inert={!focused}>
      {focused && <StatusBar style={dark ? "light" : "dark"} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
