import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatClock } from "@nightlife/domain/time.js";
import { selectStep, selectWheel, useCityStore } from "../../stores/cityStore";
import Typography from "../ui/Typography";
import CrowdReading from "./CrowdReading";
import ForecastChart from "./ForecastChart";

export default function VenueCrowd({ table, row }) {
  const { t } = useTranslation();
  const wheel = useCityStore(selectWheel);
  const step = useCityStore(selectStep);
  const hours = wheel.map(({ start, readings, reportCounts }) => ({
    clock: formatClock(start, table.city.timezone),
    reading: readings[row],
    reportCount: reportCounts[row],
  }));
  const shared = { hoursAssumed: table.schedules[row].assumed, small: step > 0 };
  const open = wheel.filter((hour) => hour.readings[row] >= 0);
  const learned = open.filter((hour) => hour.learned[row]).length;
  const basis = learned === 0 ? "typical" : learned === open.length ? "history" : "mixed";
  return (
    <>
      <View style={styles.readings}>
        {step > 0 && <CrowdReading when={hours[step].clock} {...hours[step]} {...shared} />}
        <CrowdReading when={t("wheel.now")} {...hours[0]} {...shared} />
      </View>
      <View style={styles.forecast}>
        <Typography variant="label">{t("venue.nextHours")}</Typography>
        <ForecastChart hours={hours} step={step} />
        {open.length > 0 && <Typography variant="caption">{t(`venue.basis.${basis}`)}</Typography>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  forecast: { gap: 8 },
});
