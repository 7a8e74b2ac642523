import { openScreen, showTab } from "../lib/navigation";
import { liveCityById } from "../queries/catalogue";
import { aimAtVenue } from "../stores/cameraStore";
import { chooseVenue } from "../stores/cityStore";
import { showPlace } from "./placement";

/** Marks a venue on the map, and opens its sheet below it. */
export function openVenue(venue) {
  chooseVenue(venue);
  aimAtVenue(venue);
  openScreen("VenueDetail", { venue, onMap: true });
}

export function showVenueOnMap(venue) {
  showPlace(liveCityById(venue.cityId), venue);
  chooseVenue(venue);
  showTab("Map");
}
