// The one wording of evidence, for cards, rows, the sheet and screen readers.
import { isKnown, leanNameOf } from "@nightlife/domain/evidence.js";
import { CLOSED, levelNameOf, scoreOfLevel } from "@nightlife/domain/levels.js";
import { PUBLISHED_TIME_STEP_MS } from "@nightlife/domain/liveScore.js";
import { MINUTE_MS } from "@nightlife/domain/time.js";
import i18n from "../lib/i18n";
import { joined } from "./wording";

export const levelText = (reading) => i18n.t(`levels.${levelNameOf(reading)}`);

export const showsNumber = ({ reading, grade }) => reading >= 0 && isKnown(grade);

/** "Busy" for what is known, and "Usually busy" for what is guessed. */
export function headlineText({ reading, grade, schedule }) {
  if (reading === CLOSED && schedule.assumed) return i18n.t("evidence.probablyClosed");
  if (reading < 0 || isKnown(grade)) return levelText(reading);
  return i18n.t(`evidence.usually.${levelNameOf(reading)}`);
}

export function leanText({ lean }) {
  const name = leanNameOf(lean);
  return name && i18n.t(`evidence.${name}`);
}

/** How fresh a live score is, or what one person said; otherwise null. */
export function newsText({ live, unconfirmed }, now) {
  if (live) return joined(i18n.t("evidence.live"), ageText(live, now));
  if (!unconfirmed) return null;
  const level = levelText(scoreOfLevel(unconfirmed.level));
  return i18n.t("evidence.unconfirmed", { level, age: ageText(unconfirmed, now) });
}

export function ageText({ reportedAt }, now) {
  // What device storage 1 kept of a live score has no time.
  if (!reportedAt) return null;
  const age = now - Date.parse(reportedAt);
  if (age < PUBLISHED_TIME_STEP_MS) return i18n.t("evidence.justNow");
  const minutes = (age - (age % PUBLISHED_TIME_STEP_MS)) / MINUTE_MS;
  return i18n.t("evidence.minutesAgo", { minutes });
}

export const sourceText = ({ live }) =>
  live ? i18n.t("venue.liveFrom", { count: live.reportCount }) : i18n.t("venue.forecast");

export function spokenEvidence(entry, now) {
  const number = showsNumber(entry) && String(entry.reading);
  return spoken(headlineText(entry), number, leanText(entry), newsText(entry, now));
}

export const pinLabel = (entry, now) => spoken(entry.venue.name, spokenEvidence(entry, now));

export const clusterLabel = ({ rows, open, mark }) =>
  spoken(
    i18n.t("map.venues", { count: rows.length }),
    !open && i18n.t("map.noneOpen"),
    mark && i18n.t(`map.holds.${mark}`),
  );

function spoken(...parts) {
  return parts.filter(Boolean).join(", ");
}
