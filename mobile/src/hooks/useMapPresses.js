import { useLayoutEffect, useMemo, useRef } from "react";
import { rankedRows } from "@nightlife/domain/scene/busiest.js";
import { cameraIntoCluster } from "@nightlife/domain/scene/camera.js";
import { shownRows } from "@nightlife/domain/scene/markers.js";
import { venuesMeantBy } from "@nightlife/domain/scene/pinBoxes.js";
import { openVenue } from "../flows/venues";
import { openScreen } from "../lib/navigation";
import { moveCamera } from "../stores/cameraStore";
import { usePreferencesStore } from "../stores/preferencesStore";

/** What a press on a pin, a cluster or the strip's heading does. The handlers never change. */
export function useMapPresses(shown) {
  // Read on the press: as dependencies they would redraw every marker at every hour.
  const latest = useRef(shown);
  useLayoutEffect(() => {
    latest.current = shown;
  });

  return useMemo(() => {
    function open(venues) {
      if (venues.length === 1) openVenue(venues[0]);
      else openScreen("VenueList", { ids: venues.map(({ id }) => id) });
    }
    const venuesIn = (rows) =>
      Array.from(rows, (row) => latest.current.frame.selection.table.venues[row]);

    return {
      pressPin(venue) {
        const { scene, view } = latest.current;
        open(venuesMeantBy(venue, scene.pins, view));
      },
      pressCluster(rows) {
        const { frame, view } = latest.current;
        const closer = cameraIntoCluster(frame.selection.table, rows, view);
        if (closer) moveCamera(closer);
        else open(venuesIn(rows));
      },
      listAll() {
        const { frame, hour } = latest.current;
        const { openOnly } = usePreferencesStore.getState().filters;
        const venues = venuesIn(shownRows(rankedRows(frame, hour), hour, openOnly));
        openScreen("VenueList", { ids: venues.map(({ id }) => id), ranked: true });
      },
    };
  }, []);
}
