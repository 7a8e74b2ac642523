import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { formatClock, weekdayOf } from "@nightlife/domain/time.js";
import { chooseHour } from "../../stores/cityStore";
import { cityName } from "../../utils/wording";
import HourWheel from "./HourWheel";
import WheelShortcut, { SHORTCUT_WIDTH } from "./WheelShortcut";

const MARGIN = 8;

/** The hour wheel in the time of the city on screen, between shortcuts to Now and to the peak. */
function CityWheel({ city, minute, step, wheel, areaScores }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const chooseStep = (chosen) => chooseHour(wheel[chosen]);
  const zone = city.timezone;
  const hours = useMemo(
    () =>
      areaScores.map((score, index) => ({ score, clock: formatClock(wheel[index].start, zone) })),
    [areaScores, wheel, zone],
  );
  const peak = areaScores.indexOf(Math.max(...areaScores));
  const cityTime = `${t(`shortWeekdays.${weekdayOf(minute, zone)}`)} ${formatClock(minute, zone)}`;

  return (
    <View style={styles.row}>
      <WheelShortcut
        caption={cityName(city)}
        text={step === 0 ? cityTime : t("wheel.nowShort")}

        onPress={step > 0 && (() => chooseStep(0))}
      />
      <HourWheel
        hours={hours}
        step={step}
        width={width - 2 * (SHORTCUT_WIDTH + MARGIN)}
        onChange={chooseStep}
      />
      <WheelShortcut
        caption={t("wheel.peak")}
        text={areaScores[peak] > 0 ? hours[peak].clock : "–"}

        onPress={areaScores[peak] > 0 && step !== peak && (() => chooseStep(peak))}
      />
    </View>
  );
}

export default memo(CityWheel);

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-evenly", alignItems: "center" },
});
