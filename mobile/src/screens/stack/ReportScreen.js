import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { metresBetween } from "@nightlife/domain/geo.js";
import { LEVEL_NAMES, bandOf, scoreOfLevel } from "@nightlife/domain/levels.js";
import { REPORT_RANGE_M } from "@nightlife/domain/limits.js";
import Callout from "../../components/ui/Callout";
import PillButton from "../../components/ui/PillButton";
import Sheet from "../../components/ui/Sheet";
import Tappable from "../../components/ui/Tappable";
import Typography from "../../components/ui/Typography";
import { CheckIcon, MapPinIcon } from "../../constants/icons";
import { BAND_COLORS, COLORS, RADII } from "../../constants/theme";
import { sendReport } from "../../flows/reporting";
import { notify } from "../../lib/notify";
import { selectIsDemo, useCatalogueStore } from "../../stores/catalogueStore";
import { selectPosition, useLocationStore } from "../../stores/locationStore";
import { failureText } from "../../utils/failureText";
import { joined, levelText, sourceText } from "../../utils/wording";

const FIXED_IN_SETTINGS = ["location_denied", "location_approximate"];

export default function ReportScreen({
  navigation,
  route: {
    params: { venue },
  },
}) {
  const { t } = useTranslation();
  const [level, setLevel] = useState(null);
  const demo = useCatalogueStore(selectIsDemo);
  const position = useLocationStore(selectPosition);
  const far = position && metresBetween(position, venue) > REPORT_RANGE_M;
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => sendReport(venue, level),
    onSuccess({ source, score, reportCount }) {
      notify.success(
        t("report.thanks"),
        source === "live"
          ? joined(levelText(score), sourceText(reportCount))
          : t("report.needsAnother"),
      );
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const problem = error ?? (far && !isPending ? { code: "too_far" } : null);

  function standHere() {
    useLocationStore.setState({ standIn: { lat: venue.lat, lon: venue.lon } });
    reset();
  }

  const footer = (
    <View style={styles.footer}>
      {problem && <Callout text={failureText(problem)} />}
      {FIXED_IN_SETTINGS.includes(problem?.code) && Linking.openSettings && (
        <PillButton
          compact
          tone="brand"
          label={t("report.openSettings")}
          onPress={() => Linking.openSettings()}
        />
      )}
      {demo && (far || !position) && (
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
              <View style={styles.meter}>
                {LEVEL_NAMES.map((notch, at) => (
                  <View
                    key={notch}
                    style={[
                      styles.notch,
                      { height: 6 + at * 3 },
                      at <= index && { backgroundColor: fill },
                    ]}
                  />
                ))}
              </View>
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
  meter: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  notch: { width: 5, borderRadius: RADII.bar, backgroundColor: COLORS.border },
  name: { flex: 1 },
  footer: { flex: 1, gap: 8 },
});
