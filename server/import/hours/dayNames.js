import { plainWords } from "#domain/search.js";

export const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
export const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

const WORD = /\p{L}[\p{L}'’]+/gu;

// The app's languages, and those of the cities' neighbours. The year 2023 began on a Sunday.
const LANGUAGES = ["en", "fr", "uk", "de", "es", "ru"].map((language) => {
  const { format } = new Intl.DateTimeFormat(language, { weekday: "long", timeZone: "UTC" });
  return WEEKDAYS.map((_, day) => plainWords(format(Date.UTC(2023, 0, 1 + day))));
});

/**
 * A text with its days as the notation names them, or "" if that is uncertain. All must be of one
 * language, since "Di" is Sunday in French and Tuesday in German, and "Mar" may be a month.
 */
export function withStandardDays(text) {
  const words = [...new Set(text.match(WORD))].filter((word) => !WEEKDAYS.includes(word));
  const meanings = new Map(
    words
      .map((word) => [word, meaningsOf(plainWords(word))])
      .filter(([, all]) => all.some(Boolean)),
  );
  const readings = LANGUAGES.map((_, language) => language)
    .filter((language) => [...meanings.values()].every((all) => all[language]))
    .map((language) => text.replace(WORD, (word) => meanings.get(word)?.[language] ?? word));
  return new Set(readings).size === 1 ? readings[0] : "";
}

// A name may be cut short, or go on as a plural does.
function meaningsOf(word) {
  const [english, ...others] = LANGUAGES.map(
    (names) => WEEKDAYS[names.findIndex((name) => name.startsWith(word) || word.startsWith(name))],
  );
  return [english ?? MONTHS.find((month) => month.toLowerCase() === word), ...others];
}
