import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CLOSED } from "@nightlife/domain/levels.js";
import { formatClock } from "@nightlife/domain/time.js";
import { RadioIcon } from "../../constants/icons";
import { COLORS, TONES } from "../../constants/theme";
import { selectStep, selectWheel, useCityStore } from "../../stores/cityStore";
import { levelText, sourceText } from "../../utils/wording";
import Typography from "../ui/Typography";
import ForecastChart from "./ForecastChart";
import ScoreDisc from "./ScoreDisc";

export default function VenueCrowd({ table, row }) {
  const { t } = useTranslation();
  const wheel = useCityStore(selectWheel);
  const step = useCityStore(selectStep);
  const hours = wheel.map(({ start, readings }) => ({
    clock: formatClock(start, table.city.timezone),
    reading: readings[row],
  }));
  const level = (reading) =>
    reading === CLOSED && table.schedules[row].assumed
      ? t("venue.probablyClosed")
      : levelText(reading);
  const { reading } = hours[0];
  const reportCount = wheel[0].reportCounts[row];
  const open = wheel.filter((hour) => hour.readings[row] >= 0);
  const learned = open.filter((hour) => hour.learned[row]).length;
  const basis = learned === 0 ? "typical" : learned === open.length ? "history" : "mixed";
  return (
    <>
      <View style={styles.now}>
        <ScoreDisc reading={reading} size={60} />
        <View style={styles.words}>
          <Typography variant="display">{level(reading)}</Typography>
          <View style={styles.source}>
            {reportCount > 0 && <RadioIcon size={15} color={TONES.brand.text} />}
            <Typography
              variant="strong"
              color={reportCount > 0 ? TONES.brand.text : COLORS.inkSoft}
            >
              {t("wheel.now")}
            </Typography>
            {reading >= 0 && <Typography variant="caption">{sourceText(reportCount)}</Typography>}
          </View>
        </View>
      </View>
      <View style={styles.forecast}>
        <Typography variant="label">
          {step === 0
            ? t("venue.nextHours")
            : t("venue.at", { time: hours[step].clock, level: level(hours[step].reading) })}
        </Typography>
        <ForecastChart hours={hours} step={step} />
        {open.length > 0 && <Typography variant="caption">{t(`venue.basis.${basis}`)}</Typography>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  now: { flexDirection: "row", alignItems: "center", gap: 14 },
  words: { flex: 1 },
  source: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  forecast: { gap: 8 },
});
