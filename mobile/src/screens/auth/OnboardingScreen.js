import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import FiltersPicture from "../../components/onboarding/FiltersPicture";
import HeatPicture from "../../components/onboarding/HeatPicture";
import WheelPicture from "../../components/onboarding/WheelPicture";
import PillButton from "../../components/ui/PillButton";
import RoundButton from "../../components/ui/RoundButton";
import Typography from "../../components/ui/Typography";
import { ArrowLeftIcon } from "../../constants/icons";
import { COLORS, GUTTER, RADII } from "../../constants/theme";
import { updateFix } from "../../flows/placement";
import { finishOnboarding } from "../../stores/preferencesStore";

const CARDS = [
  { topic: "heat", Picture: HeatPicture },
  { topic: "filters", Picture: FiltersPicture },
  { topic: "wheel", Picture: WheelPicture },
];

export default function OnboardingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  const { topic, Picture } = CARDS[index];
  const last = index === CARDS.length - 1;

  function finish() {
    if (route.name === "Replay") navigation.goBack();
    else finishOnboarding();
    updateFix({ ask: true });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.bar}>
        <View
          role="img"
          aria-label={t("onboarding.progress", { step: index + 1, steps: CARDS.length })}
          style={styles.dots}
        >
          {CARDS.map((card) => (
            <View key={card.topic} style={[styles.dot, card.topic === topic && styles.current]} />
          ))}
        </View>
        <PillButton compact tone="neutral" label={t("onboarding.skip")} onPress={finish} />
      </View>
      <ScrollView tabIndex={0} contentContainerStyle={styles.card}>
        <Picture />
        <View aria-live="polite" style={styles.words}>
          <Typography variant="display" role="heading">
            {t(`onboarding.${topic}.title`)}
          </Typography>
          <Typography color={COLORS.inkSoft}>{t(`onboarding.${topic}.detail`)}</Typography>
          {last && <Typography variant="strong">{t("onboarding.location")}</Typography>}
        </View>
      </ScrollView>
      <View style={styles.bar}>
        {index > 0 && (
          <RoundButton
            icon={ArrowLeftIcon}
            label={t("common.back")}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <PillButton
          label={t(last ? "onboarding.start" : "onboarding.next")}
          style={styles.next}
          onPress={last ? finish : () => setIndex(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.card },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  dots: { flex: 1, flexDirection: "row", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.outline },
  current: { width: 24, backgroundColor: COLORS.brand },
  card: { flexGrow: 1, gap: 20, paddingHorizontal: GUTTER },
  // Tall enough for most cards, so that the picture keeps its size from one to the next.
  words: { minHeight: 150, gap: 8 },
  next: { flex: 1 },
});
