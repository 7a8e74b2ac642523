import slugify from "slugify";
import { namesOfCity } from "#domain/cityNames.js";
import { LOCALES } from "#domain/inputs.js";
import { plainWords } from "#domain/search.js";

const namesOfCountry = (code) =>
  LOCALES.map((locale) => new Intl.DisplayNames(locale, { type: "region" }).of(code));

/** A name in Latin letters, as in odesa or new-york; "" in a script that has no such table. */
export const slugOf = (name) =>
  slugify(name.normalize(), { lower: true, strict: true, locale: "uk" });

const keysOf = (name) =>
  [slugOf(name), plainWords(name)].map((key) => key.replace(/[ -]/g, "")).filter(Boolean);

/** Whether a city goes by a name, in any case, script or language of the app, country or not. */
export function isCalled(city, name) {
  const keys = keysOf(name);
  const endings = ["", ...namesOfCountry(city.country)];
  return namesOfCity(city)
    .flatMap((own) => endings.map((ending) => `${own} ${ending}`))
    .flatMap(keysOf)
    .some((key) => keys.includes(key));
}
