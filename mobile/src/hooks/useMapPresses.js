import { useLayoutEffect, useMemo, useRef } from "react";
import { Platform } from "react-native";
import { rankedRows } from "@nightlife/domain/scene/busiest.js";
import { cameraIntoCluster } from "@nightlife/domain/scene/camera.js";
import { shownRows } from "@nightlife/domain/scene/markers.js";
import { venuesAround, venuesMeantBy } from "@nightlife/domain/scene/pinBoxes.js";
import { USER_DOT_RADIUS } from "../components/map/UserDot";
import { openVenue } from "../flows/venues";
import { openScreen } from "../lib/navigation";
import { holdCamera, moveCamera } from "../stores/cameraStore";
import { usePreferencesStore } from "../stores/preferencesStore";

/** What a press on a marker or the strip's heading does. The handlers never change. */
export function useMapPresses(shown) {
  // Read on the press: as dependencies they would redraw every marker at every hour.
  const latest = useRef(shown);
  useLayoutEffect(() => {
    latest.current = shown;
  });

  return useMemo(
    () => ({
      pressPin(venue) {
        const { scene, view } = latest.current;
        open(venuesMeantBy(venue, scene.pins, view));
      },
      pressUser(place) {
        const { scene, view } = latest.current;
        open(venuesAround(place, USER_DOT_RADIUS, scene?.pins ?? [], view));
      },
      pressCluster(rows) {
        const { frame, view } = latest.current;
        const closer = cameraIntoCluster(frame.selection.table, rows, view);
        if (closer) moveCamera(closer);
        else open(venuesIn(frame, rows));
      },
      listAll() {
        const { frame, hour } = latest.current;
        const { openOnly } = usePreferencesStore.getState().filters;
        list(venuesIn(frame, shownRows(rankedRows(frame, hour), hour, openOnly)), { ranked: true });
      },
    }),
    [],
  );
}

const venuesIn = ({ selection }, rows) => Array.from(rows, (row) => selection.table.venues[row]);

const list = (venues, options) =>
  openScreen("VenueList", { ids: venues.map(({ id }) => id), ...options });

function open(venues) {
  // On iOS Google's map pans to a pressed marker unless it is sent elsewhere.
  if (Platform.OS === "ios") holdCamera();
  if (venues.length === 1) openVenue(venues[0]);
  else if (venues.length > 1) list(venues);
}
