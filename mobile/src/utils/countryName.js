import i18n from "../lib/i18n";

/** Falls back on the code itself. Hermes has no Intl.DisplayNames. */
export const countryName = (code) => i18n.t(`cities.countries.${code}`, { defaultValue: code });
