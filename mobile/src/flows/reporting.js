import { applyEvents } from "@nightlife/domain/scene/timeline.js";
import { Failure } from "../lib/failure";
import { openScreen } from "../lib/navigation";
import { notify } from "../lib/notify";
import { exactPosition } from "../lib/position";
import { reportService } from "../services/reportService";
import { useCityStore } from "../stores/cityStore";
import { selectIsOffline, useConnectionStore } from "../stores/connectionStore";
import { useLocationStore } from "../stores/locationStore";
import { asMember } from "./account";

export function startReport(venue) {
  if (selectIsOffline(useConnectionStore.getState()))
    notify.failure(new Failure({ code: "offline" }));
  else asMember(() => openScreen("Report", { venue }));
}

export async function sendReport(venue, level) {
  const position = useLocationStore.getState().standIn ?? (await freshPosition());
  const result = await reportService.send({ venueId: venue.id, level, ...position });
  const { city, live } = useCityStore.getState();
  // The socket may already have brought this report, or a later one.
  const known = live?.scores[venue.id]?.reportCount ?? 0;
  if (city?.id === venue.cityId && result.reportCount > known) {
    useCityStore.setState({ live: applyEvents(live, [{ type: "score.updated", ...result }]) });
  }
  return result;
}

async function freshPosition() {
  const fix = await exactPosition();
  useLocationStore.setState({ fix });
  return fix;
}
