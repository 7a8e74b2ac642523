import { getName, registerLocale } from "i18n-iso-countries/index";
import en from "i18n-iso-countries/langs/en.json";
import fr from "i18n-iso-countries/langs/fr.json";
import uk from "i18n-iso-countries/langs/uk.json";
import i18n from "../lib/i18n";

// Hermes has no Intl.DisplayNames.
[en, fr, uk].forEach(registerLocale);

export function countryName(code) {
  const [official, everyday = official] = getName(code, i18n.language, { select: "all" }) ?? [code];
  const isAcronym = everyday === everyday.toUpperCase();
  return !isAcronym && everyday.length < official.length ? everyday : official;
}
