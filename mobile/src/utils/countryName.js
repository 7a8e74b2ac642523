import { getName, registerLocale } from "i18n-iso-countries/index";
import en from "i18n-iso-countries/langs/en.json";
import fr from "i18n-iso-countries/langs/fr.json";
import uk from "i18n-iso-countries/langs/uk.json";
import i18n from "../lib/i18n";

// Hermes has no Intl.DisplayNames.
[en, fr, uk].forEach(registerLocale);

export const countryName = (code) => getName(code, i18n.language) ?? code;
