/** Shapes digits into HH:MM as they are typed, since a number pad has no colon. */
export function typedClock(text) {
  const digits = text
    .replace(/^(\d):(?=\d?$)/, "0$1")
    .replace(/\D/g, "")
    .replace(/^[3-9]/, "0$&")
    .slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : digits;
}

/** An hour typed alone means that hour sharp. */
export const finishedClock = (text) =>
  /^\d\d?$/.test(text) ? `${text.padStart(2, "0")}:00` : text;
