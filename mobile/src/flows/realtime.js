import { focusManager } from "@tanstack/react-query";
import { openLiveChannel } from "../lib/liveChannel";
import { refresh, revalidate } from "../lib/queryClient";
import { liveUrlOf } from "../lib/serverAddress";
import { MAP_DATA } from "../queries/catalogue";
import { hear, hearOfVenues, revalidateIfHourEnded } from "../queries/city";
import { shownCityId } from "../stores/cityStore";
import { noteSocket } from "../stores/connectionStore";

let closeChannel = null;

// The socket is closed in the background, where it could die unnoticed.
export function listenToShownCity() {
  const cityId = shownCityId();
  closeChannel?.();
  closeChannel = null;
  noteSocket(null);
  if (!cityId || !focusManager.isFocused()) return;
  closeChannel = openLiveChannel({
    url: liveUrlOf(cityId),
    onEvents: (events) => receive(cityId, events),
    onPoll: () => revalidate(MAP_DATA),
    onBack: refresh,
    onDown() {
      noteSocket(null);
      revalidate(MAP_DATA);
    },
  });
}

function receive(cityId, events) {
  noteSocket(cityId);
  hear(cityId, events);
  for (const event of events) {
    if (event.type === "venues.changed") hearOfVenues(cityId, event);
    if (event.type === "live.snapshot") revalidateIfHourEnded(cityId, Date.parse(event.hourStart));
  }
}
