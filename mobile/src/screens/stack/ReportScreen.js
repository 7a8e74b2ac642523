import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LEVEL_NAMES, bandOf, scoreOfLevel } from "@nightlife/domain/levels.js";
import { isInReportRange } from "@nightlife/domain/limits.js";
import { newsOfScore } from "@nightlife/domain/scene/news.js";
import Callout from "../../components/ui/Callout";
import PillButton from "../../components/ui/PillButton";
import Sheet from "../../components/ui/Sheet";
import Tappable from "../../components/ui/Tappable";
import Typography from "../../components/ui/Typography";
import LevelMeter from "../../components/venue/LevelMeter";
import SettingsButton, { isFixedInSettings } from "../../components/venue/SettingsButton";
import { CheckIcon, MapPinIcon } from "../../constants/icons";
import { BAND_COLORS, COLORS, RADII } from "../../constants/theme";
import { sendReport } from "../../flows/reporting";
import { useKeptDraft } from "../../hooks/useKeptDraft";
import { useReporterPosition } from "../../hooks/useReporterPosition";
import { useVenueNight } from "../../hooks/useVenueNight";
import { showTab } from "../../lib/navigation";
import { useCatalogue } from "../../queries/catalogue";
import { chooseHour } from "../../stores/cityStore";
import { pretendAt } from "../../stores/locationStore";
import { levelText, sourceText } from "../../utils/evidenceWording";
import { failureText } from "../../utils/failureText";
import { notify } from "../../utils/notify";
import { joined } from "../../utils/wording";

export default function ReportScreen({ navigation, route }) {
  const { endsOnMap } = route.params;
  // The listed one, in case a curator has moved its pin since the sheet opened.
  const { venue, city, hours } = useVenueNight(route.params.venue);
  const { t } = useTranslation();
  const [level, setLevel] = useState(null);
  useKeptDraft(() => level, setLevel);
  const { isDemo } = useCatalogue();
  const { position } = useReporterPosition();
  const far = position && !isInReportRange(position, venue);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => sendReport(venue, level),
    onSuccess(answer) {
      const news = newsOfScore(answer);
      notify.success(
        t("report.thanks"),
        news.live
          ? joined(`${levelText(answer.score)} ${answer.score}`, sourceText(news))
          : t("report.needsAnother"),
      );
      if (!navigation.isFocused()) return;
      if (!endsOnMap) return navigation.goBack();
      // What the report did shows at Now only.
      chooseHour(null);
      showTab("Map");
    },
  });
  // "Get closer" follows the user's steps, not the last refusal.
  const refusal = error?.code === "too_far" ? null : error;
  const problem = refusal ?? (far && !isPending ? { code: "too_far" } : null);

  function standHere() {
    pretendAt(venue);
    reset();
  }

  if (hours === null) {
    return (
      <Sheet title={venue.name} titleVariant="name">
        <Callout text={t("venue.unlisted")} />
      </Sheet>
    );
  }

  const footer = (
    <View style={styles.footer}>
      {problem && <Callout text={failureText(problem, city.timezone)} />}
      {isFixedInSettings(problem) && <SettingsButton />}
      {isDemo && (far || !position) && (
        <PillButton
          compact
          tone="caution"
          icon={MapPinIcon}
          label={t("report.standHere")}
          onPress={standHere}
        />
      )}
      <PillButton label={t("report.submit")} disabled={!level} busy={isPending} onPress={mutate} />
    </View>
  );
  return (
    <Sheet title={venue.name} titleVariant="name" subtitle={t("report.question")} footer={footer}>
      <View role="radiogroup" aria-label={t("report.question")} style={styles.levels}>
        {LEVEL_NAMES.map((name, index) => {
          const chosen = level === index + 1;
          const { fill, tint } = BAND_COLORS[bandOf(scoreOfLevel(index + 1))];
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={chosen}
              style={[styles.level, chosen && { borderColor: fill, backgroundColor: tint }]}
              onPress={() => setLevel(index + 1)}
            >
              <LevelMeter level={index + 1} color={fill} />
              <Typography variant="row" style={styles.name}>
                {t(`levels.${name}`)}
              </Typography>
              {chosen && <CheckIcon size={20} color={COLORS.ink} />}
            </Tappable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  levels: { gap: 6 },
  level: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: COLORS.border,
  },
  name: { flex: 1 },
  footer: { flex: 1, gap: 8 },
});
