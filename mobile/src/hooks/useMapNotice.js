import { useTranslation } from "react-i18next";
import { NO_FILTERS } from "@nightlife/domain/filters.js";
import { isAnythingOpen } from "@nightlife/domain/scene/frame.js";
import { formatClock } from "@nightlife/domain/time.js";
import { frameMatches, jumpToCity, jumpToNearestCity } from "../flows/placement";
import { refreshMap } from "../flows/refresh";
import { openScreen, showTab } from "../lib/navigation";
import { chooseStep } from "../stores/cityStore";
import { useConnectionStore } from "../stores/connectionStore";
import { usePreferencesStore } from "../stores/preferencesStore";
import { failureText } from "../utils/failureText";
import { cityName } from "../utils/wording";

/** What the map has to say in place of its busiest venues, or null. */
export function useMapNotice({ city, cityInView, needsCity, wheel, hour, camera, frame, scene }) {
  const { t } = useTranslation();
  const failure = useConnectionStore((state) => state.failure);
  const say = (text, ...actions) => ({
    text,
    actions: actions.map(([label, onPress]) => ({ label, onPress })),
  });

  if (camera && !cityInView)
    return say(
      t("map.notLive"),
      [t("map.jumpToNearest"), jumpToNearestCity],
      [t("map.vote"), () => showTab("Cities")],
    );
  if (needsCity)
    return say(t("map.whereTo"), [t("map.chooseCity"), () => openScreen("CityPicker")]);
  if (!scene) return failure && say(failureText(failure), [t("common.retry"), refreshMap]);
  if (cityInView.id !== city.id)
    return say(t("map.noneInView"), [cityName(cityInView), () => jumpToCity(cityInView)]);
  if (frame.selection.table.venues.length === 0) return say(t("map.noVenues"));
  if (scene.matchCount === 0)
    return say(t("map.noMatches"), [
      t("filters.reset"),
      () => usePreferencesStore.setState({ filters: NO_FILTERS }),
    ]);
  if (frame.inView.length === 0)
    return say(t("map.noneInView"), [
      t("map.showNearest"),
      () => frameMatches({ onlyIfLost: false }),
    ]);
  if (scene.busiest.length > 0) return null;
  if (!hour.hasData) return say(t("levels.no_data"));

  const step = wheel.findIndex((each) => isAnythingOpen(frame, each));
  if (step < 0) return say(t("map.nothingOpen"));
  const label =
    step === 0
      ? t("wheel.now")
      : t("map.seeHour", { time: formatClock(wheel[step].start, city.timezone) });
  return say(t("map.nothingOpen"), [label, () => chooseStep(step)]);
}
