// Hermes may lack plural rules, and Ukrainian would then be wrong without a sign.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { LOCALES } from "@nightlife/domain/inputs.js";
import en from "../locales/en";
import fr from "../locales/fr";
import uk from "../locales/uk";

const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => LOCALES.includes(languageCode))?.languageCode ?? "en";

i18next.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr }, uk: { translation: uk } },
  lng: deviceLanguage(),
  fallbackLng: "en",
  initAsync: false,
  // React shows text as text; escaping here as well would put entities on screen.
  interpolation: { escapeValue: false },
});

/** Null follows the device. */
export function showLanguage(chosen) {
  const language = chosen ?? deviceLanguage();
  if (language !== i18next.language) i18next.changeLanguage(language);
}

export default i18next;
