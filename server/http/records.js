// The shapes of answers. They filter what is sent, and they are the OpenAPI document.
import { z } from "zod";
import {
  FEEDBACK_CATEGORIES,
  FEEDBACK_STATUSES,
  LOCALES,
  id,
  instant,
  reportInput,
  venueInput,
} from "#domain/inputs.js";
import { REFUSAL_CODES } from "../refusal.js";

export const byId = z.object({ id });
export const inCity = z.object({ cityId: id });
export const nothing = { 204: z.undefined().describe("Done") };
export const answer = (shape, status = 200) => ({ [status]: z.object(shape) });

export const refusal = z.object({
  code: z.enum(REFUSAL_CODES),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  nextAllowedAt: instant.optional(),
  failing: z.array(z.string()).optional(),
});

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  role: z.enum(["goer", "curator"]),
  locale: z.enum(LOCALES),
  createdAt: instant,
});

export const city = z.object({
  id,
  name: z.string(),
  country: z.string(),
  status: z.enum(["live", "candidate"]),
  centerLat: z.number().nullable(),
  centerLon: z.number().nullable(),
  radiusKm: z.number().nullable(),
  timezone: z.string().nullable(),
  closesBy: z.string().nullable(),
  voteCount: z.int(),
  credits: z.array(z.string()),
});

export const venueStatus = z.enum(["active", "archived"]);
export const venue = venueInput.extend({ id, status: venueStatus, updatedAt: instant });

export const score = z.int().min(0).max(100);
export const reportedAt = instant.describe("Of the newest report, floored to 5 minutes");
export const unconfirmed = z.object({ level: reportInput.shape.level, reportedAt });
export const venueScore = z.object({
  venueId: id,
  hourStart: instant,
  score,
  source: z.enum(["live", "forecast"]),
  reportCount: z.int(),
  reportedAt: reportedAt.optional(),
  unconfirmed: unconfirmed.optional(),
});

export const proposal = z.object({ id, userId: id, text: z.string(), createdAt: instant });

export const feedback = z.object({
  id,
  userId: id,
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z.string(),
  venueId: id.nullable(),
  venueName: z.string().nullable(),
  venueAddress: z.string().nullable(),
  venueCityId: id.nullable(),
  status: z.enum(FEEDBACK_STATUSES),
  createdAt: instant,
});
