import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";
import PillButton from "../ui/PillButton";

const FIXED_IN_SETTINGS = ["location_denied", "location_approximate"];

/** Never in a browser, which has no settings to open. */
export const isFixedInSettings = (failure) =>
  FIXED_IN_SETTINGS.includes(failure?.code) && Boolean(Linking.openSettings);

export default function SettingsButton() {
  const { t } = useTranslation();
  return (
    <PillButton
      compact
      tone="brand"
      label={t("report.openSettings")}
      style={styles.button}
      onPress={() => Linking.openSettings()}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
