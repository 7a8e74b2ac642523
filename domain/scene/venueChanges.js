// What a `venues.changed` event that carries its venues does to what the app holds.
import { WHEEL_MEMBERS } from "../forecast.js";

export function venuesAfter(venues, event) {
  const byId = new Map([...venues, ...event.venues].map((venue) => [venue.id, venue]));
  return [...byId.values()].filter(({ status }) => status !== "archived");
}

export function forecastsAfter(scores, event) {
  const next = { ...scores };
  for (const member of WHEEL_MEMBERS) {
    const kept = { ...scores[member] };
    for (const { id } of event.venues) delete kept[id];
    next[member] = Object.assign(kept, event[member]);
  }
  return next;
}
