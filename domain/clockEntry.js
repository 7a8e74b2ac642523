import { clockOfMinutes } from "./time.js";

const TYPED_TIME = /^(\d\d?)(?: ?[:.,h ]? ?(\d\d)| ?[:h])?(?: ?([ap])\.?m\.?)?$/i;

/** A time as people type it (930, 2h30, 18, 9pm) as HH:MM. Anything else stays as it is. */
export function readClock(text) {
  const [, typedHour, minutes = "00", half] = text.trim().match(TYPED_TIME) ?? [];
  if (!(typedHour <= (half ? 12 : 24) && minutes < 60)) return text;
  const hour = half ? (typedHour % 12) + (/p/i.test(half) ? 12 : 0) : Number(typedHour);
  return clockOfMinutes(hour * 60 + Number(minutes));
}
