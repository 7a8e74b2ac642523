import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import DoubleTapGuard from "../ui/DoubleTapGuard";

/** Covered screens stay mounted, so they are made inert; the one in front sets the status bar. */
export default function FocusLayout({ dark, children }) {
  const focused = useIsFocused();
  return (
    <DoubleTapGuard front={focused}>
      {focused && <StatusBar style={dark ? "light" : "dark"} />}
      {children}
    </DoubleTapGuard>
  );
}
