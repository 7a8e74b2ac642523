import fs from "node:fs";
import path from "node:path";
import en from "../src/locales/en";
import fr from "../src/locales/fr";
import uk from "../src/locales/uk";

const ROOT = path.join(__dirname, "../..");
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );
const stemOf = (key) => key.replace(PLURAL, "");
const slotsOf = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort();
const english = new Map(flatten(en).map(([key, text]) => [stemOf(key), { key, text }]));

// The app may not import the server, so its codes are read as text.
const read = (file) => fs.readFileSync(path.join(ROOT, file), "utf8");
const matches = (text, pattern) => Array.from(text.matchAll(pattern), ([, found]) => found);
const appSource = fs
  .readdirSync(path.join(ROOT, "mobile/src"), { recursive: true })
  .filter((name) => name.endsWith(".js"))
  .map((name) => read(path.join("mobile/src", name)))
  .join("\n");

describe.each(Object.entries({ en, fr, uk }))("%s", (language, tree) => {
  const texts = flatten(tree);

  test("has every key, in each plural form of the language, and no other", () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = [...english].flatMap(([stem, { key }]) =>
      stem === key ? [key] : forms.map((form) => `${stem}_${form}`),
    );
    expect(texts.map(([key]) => key).sort()).toEqual(needed.sort());
  });

  test("has no blank text, and fills the same slots as English", () => {
    const isSound = ([key, text]) =>
      text.trim() && String(slotsOf(text)) === String(slotsOf(english.get(stemOf(key)).text));
    expect(texts.filter((entry) => !isSound(entry))).toEqual([]);
  });
});

test.each([
  ["key that the app names", matches(appSource, /\bt\(\s*"([\w.]+)"/g), ""],
  ["refusal of the server", matches(read("server/refusal.js"), /(\w+): \[\d{3},/g), "failures."],
  ["failure of the app", matches(appSource, /\bcode: "(\w+)"/g), "failures."],
])("every %s has a text", (_, names, prefix) => {
  expect(names.length).toBeGreaterThan(5);
  expect(names.filter((name) => !english.has(prefix + name))).toEqual([]);
});
