import { LIVE } from "../evidence.js";
import { CLOSED } from "../levels.js";
import { busiestAt } from "./busiest.js";
import { heatPoints } from "./heat.js";
import { FEW_MATCHES, markersAt, shownRows } from "./markers.js";

/** Everything that the map shows of a frame at an hour. This is all the work of a wheel step. */
export function sceneAt(frame, hour, openOnly) {
  const matchCount = shownRows(frame.selection.rows, hour, openOnly).length;
  const inView = shownRows(frame.inView, hour, openOnly);
  const fewMatches = (frame.selection.narrowed || openOnly) && matchCount <= FEW_MATCHES;
  return {
    zoomLevel: frame.zoomLevel,
    heat: heatPoints(frame, hour),
    ...markersAt(frame, hour, { openOnly, inView, fewMatches }),
    busiest: busiestAt(frame, hour),
    hasLive: hasLive(inView, hour),
    assumedClosedCount: countAssumedClosed(frame, hour),
    matchCount,
    inViewCount: inView.length,
    fewMatches,
  };
}

function countAssumedClosed({ selection, inView }, { readings }) {
  const { schedules } = selection.table;
  let total = 0;
  for (let i = 0, count = inView.length; i < count; i++) {
    if (readings[inView[i]] === CLOSED && schedules[inView[i]].assumed) total += 1;
  }
  return total;
}

function hasLive(rows, { grades }) {
  return grades.includes(LIVE) && rows.some((row) => grades[row] === LIVE);
}
