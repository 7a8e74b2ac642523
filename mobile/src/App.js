import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import CrashBoundary from "./components/shell/CrashBoundary";
import ToastHost from "./components/shell/ToastHost";
import { FONT_FILES } from "./constants/fonts";
import { COLORS } from "./constants/theme";
import { startUp } from "./flows/startUp";
import { queryClient } from "./lib/queryClient";
import RootNavigator from "./navigation/RootNavigator";

SplashScreen.preventAutoHideAsync();
const starting = startUp();

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [started, setStarted] = useState(false);
  const ready = started && Boolean(fontsLoaded || fontError);
  useEffect(() => {
    starting.finally(() => setStarted(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>
            <CrashBoundary>{ready && <RootNavigator />}</CrashBoundary>
          </KeyboardProvider>
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.ink, overflow: "hidden" },
});
