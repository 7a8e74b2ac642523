import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persistedAs } from "../lib/deviceStorage";
import { isVenue } from "../lib/shapes";

// A stored favourite may lack its grade. It is then a guess, unless it is live.
const withGrade = (favourite) => ({
  ...(favourite.reportCount > 0 ? { source: "live", grade: "live" } : { grade: "typical" }),
  lean: 0,
  ...favourite,
});

// The token is left out: it belongs in the secure store alone.
const account = z.object({
  user: z
    .looseObject({ id: z.string(), email: z.string(), displayName: z.string(), role: z.string() })
    .nullable(),
  voteCityId: z.string().nullable(),
  favourites: z
    .object({
      fetchedAt: z.number(),
      items: z.array(
        z
          .looseObject({
            venue: z.custom(isVenue),
            score: z.int().min(0).max(100).nullable(),
            reportCount: z.number(),
            open: z.boolean(),
          })
          .transform(withGrade),
      ),
    })
    .nullable()
    .catch(null),
});

export const SIGNED_OUT = {
  token: null,
  user: null,
  voteCityId: null,
  favourites: null,
  expired: false,
};

export const useSessionStore = create(persist(() => SIGNED_OUT, persistedAs("account", account)));
