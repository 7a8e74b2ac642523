import { foldText } from "./text.js";

const LIGATURES = { œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l" };

/**
 * Reads the venues once, and returns a search for those that hold every word typed: exact names,
 * then names that start so, then other names, then addresses. Each lot keeps the order given.
 */
export function createVenueSearch(venues) {
  const names = venues.map(({ name }) => plainWords(name));
  const runTogether = names.map((name) => name.replaceAll(" ", ""));
  const texts = venues.map(({ address }, at) => `${names[at]} ${plainWords(address)}`);
  return (query) => {
    const phrase = plainWords(query);
    if (phrase === "") return venues;
    const words = phrase.split(" ");
    const letters = words.join("");
    const [exact, starting, named, addressed] = [[], [], [], []];
    for (let at = 0; at < venues.length; at++) {
      if (runTogether[at].startsWith(letters))
        (names[at] === phrase ? exact : starting).push(venues[at]);
      else if (holdsAll(texts[at], words))
        (holdsAll(names[at], words) ? named : addressed).push(venues[at]);
    }
    return exact.concat(starting, named, addressed);
  };
}

/** A name without what people type in many ways: case, accents, ligatures and punctuation. */
export function plainWords(text) {
  return foldText(text)
    .replace(/[œæßøł'’‘ʼ`´]/g, (letter) => LIGATURES[letter] ?? "")
    .replace(/[\s.,;:!?"“”«»()/–—-]+/g, " ")
    .trim();
}

function holdsAll(text, words) {
  for (let i = 0; i < words.length; i++) if (!text.includes(words[i])) return false;
  return true;
}
