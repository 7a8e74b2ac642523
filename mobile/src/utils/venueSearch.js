import { foldText } from "@nightlife/domain/text.js";

/** Folds the venues' text once, and returns a search for venues that hold every word typed. */
export function createVenueSearch(venues) {
  const texts = venues.map(({ name, address }) => foldText(`${name} ${address}`));
  return (query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return venues.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
