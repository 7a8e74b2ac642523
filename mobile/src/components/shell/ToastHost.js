import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import Toast from "react-native-toast-message";
import { CircleAlertIcon, CircleCheckIcon } from "../../constants/icons";
import { SHADOWS, TONES } from "../../constants/theme";
import Card from "../ui/Card";
import ListRow from "../ui/ListRow";

const toast = (icon, colors, { isVisible, text1, text2 }) =>
  isVisible && (
    <Card role="alert" style={styles.card}>
      <ListRow icon={icon} colors={colors} title={text1} detail={text2} onPress={Toast.hide} />
    </Card>
  );

const BELOW_TITLE_BAR = 68;
const KINDS = {
  success: (props) => toast(CircleCheckIcon, TONES.brand, props),
  error: (props) => toast(CircleAlertIcon, TONES.danger, props),
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  const toasts = <Toast config={KINDS} topOffset={top + BELOW_TITLE_BAR} />;
  if (Platform.OS !== "ios") return toasts;
  // iOS presents modals above the app's own views. A modal overlay would hide the app from VoiceOver.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toasts}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  card: { width: "92%", maxWidth: 380, paddingVertical: 8, boxShadow: SHADOWS.floating },
});
