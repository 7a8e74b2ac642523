import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const forbid = (target, from) => ({
  target,
  from,
  message: "Imports run mobile → domain ← server.",
});

// Each may import only those before it, so that no two folders depend on each other.
const SERVER_FOLDERS =
  "db limits http cities geocoder venues reports scores live votes favourites feedback accounts operator import demo cli"
    .split(" ")
    .map((name) => `./server/${name}`);

const MISSING_IN_HERMES = [
  "toSorted",
  "isWellFormed",
  "toWellFormed",
  "intersection",
  "difference",
  "symmetricDifference",
  "isSubsetOf",
  "isSupersetOf",
  "isDisjointFrom",
  "Object.groupBy",
  "Map.groupBy",
  "Array.fromAsync",
  "Promise.withResolvers",
  "Promise.try",
  "Intl.DisplayNames",
  "Intl.ListFormat",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
  "Intl.Locale",
].map((name) => {
  const [property, object] = name.split(".").reverse();
  return {
    ...(object && { object }),
    property,
    message: "The phone's engine, Hermes, may lack it.",
  };
});

export default defineConfig([
  globalIgnores(["preview", "data", "mobile/android", "mobile/ios", "**/.expo"]),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: {
      // This resolver follows package exports and the #domain alias; no type checker runs.
      "import/resolver": { typescript: { extensions: [".js", ".json"] } },
    },
    rules: {
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            forbid("./domain", ["./server", "./mobile"]),
            forbid("./server", "./mobile"),
            ...SERVER_FOLDERS.slice(0, -1).map((target, at) => ({
              target,
              from: SERVER_FOLDERS.slice(at + 1),
              message: "See SERVER_FOLDERS in eslint.config.js.",
            })),
            forbid("./mobile", "./server"),
            {
              target: "./mobile/src/lib",
              from: "./mobile/src",
              except: ["./lib", "./locales"],
              message: "lib/ knows nothing of the app above it.",
            },
          ],
        },
      ],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    ignores: ["mobile/src/**", "domain/*.js", "domain/scene/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["mobile/src/**"],
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  {
    files: ["domain/*.js", "domain/scene/**"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES,
        { object: "Date", property: "now", message: "Take the instant as an argument." },
      ],
    },
  },
]);
