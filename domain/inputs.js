// What users may send, declared once for the app's forms and the server's routes.
import countries from "i18n-iso-countries/index.js";
import { z } from "zod";
import { characterCount } from "./text.js";
import { CLIENTELES, DRESS_CODES, KINDS, MUSIC_STYLES } from "./traits.js";

export const LOCALES = ["en", "fr", "uk"];
export const FEEDBACK_CATEGORIES = ["bug", "venue_wrong", "idea", "other"];
export const FEEDBACK_STATUSES = ["open", "seen", "closed"];
export const MAX_PERIODS = 42;

// Control characters other than line breaks and tabs, and halves of a surrogate pair.
const UNSTORABLE = /[^\t\n\r\u{20}-\u{d7ff}\u{e000}-\u{10ffff}]/u;

const ofLength = (base, min, max) =>
  base
    .refine((value) => {
      const length = characterCount(value);
      return length >= min && length <= max;
    }, `Use ${min} to ${max} characters`)
    .meta({ minLength: min, maxLength: max });

const text = (min, max) =>
  ofLength(z.string().trim(), min, max).refine(
    (value) => !UNSTORABLE.test(value),
    "Remove the control characters",
  );

const setOf = (values) =>
  z
    .array(z.enum(values))
    .max(values.length)
    .overwrite((chosen) => [...new Set(chosen)]);

export const id = z.string().regex(/^[\w-]{1,80}$/, "Not an id");
export const instant = z.iso.datetime({ offset: true });
export const point = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export const clock = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Use HH:MM, from 00:00 to 23:59");

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .regex(z.regexes.unicodeEmail, "Not an e-mail address")
  .refine((value) => !UNSTORABLE.test(value), "Not an e-mail address");

export const signInInput = z.object({ email, password: ofLength(z.string(), 1, 200) });

export const registerInput = z.object({
  // Asked of new accounts only, so that any stored address still signs in.
  email: email.regex(/@[^.]+(\.[^.]+)*\.[^.]{2,}$/, "Not an e-mail address"),
  password: ofLength(z.string(), 8, 200),
  displayName: text(1, 40),
  locale: z.enum(LOCALES).optional(),
});

export const profileInput = z.object({ locale: z.enum(LOCALES) });

export const reportInput = point.extend({ venueId: id, level: z.int().min(1).max(5) });

export const proposalInput = z.object({ text: text(2, 60) });

export const feedbackInput = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  text: text(10, 1000),
  venueId: id.nullish(),
});

export const venueInput = point.extend({
  cityId: id,
  name: text(2, 80),
  kind: z.enum(KINDS),
  musicStyles: setOf(MUSIC_STYLES),
  dressCode: z.enum(DRESS_CODES),
  clientele: setOf(CLIENTELES),
  address: text(0, 200),
  openingHours: z
    .array(
      z.object({
        weekday: z.int().min(0).max(6),
        open: clock,
        close: clock,
        openEnd: z.boolean().optional(),
      }),
    )
    .max(MAX_PERIODS),
});

export const geocodeInput = z.object({ cityId: id, address: text(2, 200) });

export const candidateInput = z.object({
  name: text(2, 60),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => code.length === 2 && code in countries.getAlpha2Codes(),
      "Use a country's two-letter code",
    ),
});
