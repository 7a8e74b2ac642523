import { applyEvents } from "@nightlife/domain/scene/news.js";
import { Failure } from "../lib/failure";
import { openScreen } from "../lib/navigation";
import { notify } from "../lib/notify";
import { exactPosition } from "../lib/position";
import { reportService } from "../services/reportService";
import { useCityStore } from "../stores/cityStore";
import { selectIsOffline, useConnectionStore } from "../stores/connectionStore";
import { useLocationStore } from "../stores/locationStore";
import { asMember } from "./account";

export function whenOnline(action) {
  if (selectIsOffline(useConnectionStore.getState()))
    notify.failure(new Failure({ code: "offline" }));
  else action();
}

export function startReport(venue, options) {
  whenOnline(() => asMember(() => openScreen("Report", { venue, ...options })));
}

export async function sendReport(venue, level) {
  const position = await reporterPosition();
  const result = await reportService.send({ venueId: venue.id, level, ...position });
  const { city, news } = useCityStore.getState();
  // The socket may already have brought this report, or a later one.
  const known = news?.live[venue.id]?.reportCount ?? 0;
  if (city?.id === venue.cityId && result.reportCount >= known) {
    useCityStore.setState({ news: applyEvents(news, [{ type: "score.updated", ...result }]) });
  }
  return result;
}

export async function reporterPosition() {
  const { standIn } = useLocationStore.getState();
  if (standIn) return standIn;
  const fix = await exactPosition();
  useLocationStore.setState({ fix });
  return fix;
}
