/** Text as searches compare it: without case or accents. */
export function foldText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

export const characterCount = (text) => [...text].length;
