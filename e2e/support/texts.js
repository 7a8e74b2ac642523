import { createRequire } from "node:module";

const readJson = createRequire(import.meta.url);
const PARTS = ["account", "curator", "map"];

/** All of the app's texts in one language. */
export const textsIn = (language) =>
  Object.assign(
    {},
    ...PARTS.map((part) => readJson(`../../mobile/src/locales/${language}/${part}.json`)),
  );
