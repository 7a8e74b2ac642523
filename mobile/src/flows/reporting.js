import { openScreen } from "../lib/navigation";
import { exactPosition } from "../lib/position";
import { hearOwnReport } from "../queries/city";
import { reportService } from "../services/reportService";
import { noteFix, selectPosition, useLocationStore } from "../stores/locationStore";
import { asMember, whenOnline } from "./account";

export function startReport(venue, options) {
  whenOnline(() => asMember(() => openScreen("Report", { venue, ...options })));
}

export async function sendReport(venue, level) {
  const answer = await reportService.send({ venueId: venue.id, level }, await reporterPosition());
  hearOwnReport(venue, answer);
  return answer;
}

export async function reporterPosition() {
  if (!useLocationStore.getState().standIn) noteFix(await exactPosition());
  return selectPosition(useLocationStore.getState());
}
