import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { formatClock, weekdayOf } from "@nightlife/domain/time.js";
import { chooseStep, selectStep, useCityStore } from "../../stores/cityStore";
import HourWheel from "./HourWheel";

/** The hour wheel in the time of the city on screen. */
function CityWheel({ wheel, areaScores, zone }) {
  const { t } = useTranslation();
  const step = useCityStore(selectStep);
  const minute = useCityStore((state) => state.minute);
  const hours = useMemo(
    () =>
      areaScores.map((score, index) => ({
        score,
        label: index === 0 ? t("wheel.now") : formatClock(wheel[index].start, zone),
      })),
    [areaScores, wheel, zone, t],
  );
  const cityTime = `${t(`weekdays.${weekdayOf(minute, zone)}`)}\n${formatClock(minute, zone)}`;
  return <HourWheel hours={hours} step={step} cityTime={cityTime} onChange={chooseStep} />;
}

export default memo(CityWheel);
