import { useTranslation } from "react-i18next";
import { NO_FILTERS } from "@nightlife/domain/filters.js";
import { firstOpenStep } from "@nightlife/domain/scene/frame.js";
import { formatClock } from "@nightlife/domain/time.js";
import { jumpToNearestCity, showCityInView } from "../flows/placement";
import { openScreen, showTab } from "../lib/navigation";
import { refresh } from "../lib/queryClient";
import { aimAtMatches } from "../stores/cameraStore";
import { chooseHour } from "../stores/cityStore";
import { useLocationStore } from "../stores/locationStore";
import { applyFilters } from "../stores/preferencesStore";
import { failureText } from "../utils/failureText";
import { cityName } from "../utils/wording";

/** What the map has to say in place of its busiest venues, or null. */
export function useMapNotice({
  city,
  failure,
  hasScores,
  cityInView,
  needsCity,
  wheel,
  hour,
  view,
  frame,
  scene,
}) {
  const { t } = useTranslation();
  const searched = useLocationStore((state) => state.searched);
  const say = (text, ...actions) => ({
    text,
    actions: actions.filter(Boolean).map(([label, onPress]) => ({ label, onPress })),
  });
  const chooseCity = [t("map.chooseCity"), () => openScreen("CityPicker")];

  function firstOpenHour(rows) {
    const step = firstOpenStep(rows, wheel);
    if (step < 0) return null;
    const time = formatClock(wheel[step].start, city.timezone);
    const show = () => {
      chooseHour(wheel[step]);
      aimAtMatches({ onlyIfLost: true });
    };
    return [step === 0 ? t("wheel.now") : t("map.seeHour", { time }), show];
  }

  if (view && !cityInView)
    return say(
      t("map.notLive"),
      [t("map.jumpToNearest"), jumpToNearestCity],
      [t("map.vote"), () => showTab("Cities")],
    );
  if (view && cityInView.id !== city?.id) {
    const name = cityName(cityInView);
    return say(t("map.otherCity", { name }), [
      t("map.showVenues"),
      () => showCityInView(cityInView),
    ]);
  }
  if (needsCity) return say(t("map.whereTo"), chooseCity);
  if (!hour?.hasData && failure && !scene?.busiest.length)
    return say(failureText(failure), [t("common.retry"), refresh]);
  if (!scene) return city || searched ? null : say(t("map.locating"), chooseCity);
  if (frame.selection.table.venues.length === 0) return say(t("map.noVenues"));
  if (scene.matchCount === 0)
    return say(t("map.noMatches"), firstOpenHour(frame.selection.rows), [
      t("filters.reset"),
      () => applyFilters(NO_FILTERS),
    ]);
  if (frame.inView.length === 0)
    return say(t("map.noneInView"), [
      t("map.showNearest"),
      () => aimAtMatches({ onlyIfLost: false }),
    ]);
  if (scene.busiest.length > 0) return null;
  if (!hour.hasData) return hasScores ? say(t("levels.no_data")) : null;
  const count = scene.assumedClosedCount;
  return say(
    count > 0 ? t("map.nothingKnownOpen", { count }) : t("map.nothingOpen"),
    firstOpenHour(frame.inView),
  );
}
