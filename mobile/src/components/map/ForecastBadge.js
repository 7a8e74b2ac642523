import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClockIcon } from "../../constants/icons";
import { TONES } from "../../constants/theme";
import { selectStep, useCityStore } from "../../stores/cityStore";
import Tag from "../ui/Tag";

export default function ForecastBadge() {
  const { t } = useTranslation();
  const ahead = useCityStore((state) => selectStep(state) > 0);
  return (
    ahead && (
      <View style={styles.badge}>
        <Tag icon={ClockIcon} label={t("wheel.forecast")} colors={TONES.solid} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", left: 12, bottom: 40, pointerEvents: "none" },
});
