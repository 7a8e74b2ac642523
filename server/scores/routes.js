import { z } from "zod";
import { id, instant } from "#domain/inputs.js";
import { DAY_MS, hourStartOf } from "#domain/time.js";
import { forGuests } from "../http/access.js";
import { sendDocument } from "../http/document.js";
import { answer, inCity, score, venue } from "../http/records.js";
import { Refusal } from "../refusal.js";

const FURTHEST_AHEAD_MS = 7 * DAY_MS;

const scores = answer({
  computedAt: instant,
  hourStarts: z.array(instant),
  forecasts: z.record(id, z.array(score)),
  ownHistory: z
    .record(id, z.int())
    .describe("Bit n is set when hour n rests on the venue's own history"),
  live: z.record(id, z.object({ score, reportCount: z.int() })),
});

export function mapRoutes(app, { atlas, clock }) {
  app.get(
    "/venues",
    forGuests("List a city's active venues", {
      querystring: inCity,
      response: answer({ venues: z.array(venue) }),
    }),
    (request, reply) =>
      sendDocument(request, reply, atlas.mapOf(request.query.cityId).listing.forGoers),
  );

  app.get(
    "/scores",
    forGuests("Get a city's scores for 13 hours", {
      querystring: inCity.extend({ from: instant.optional() }),
      response: scores,
    }),
    async (request, reply) => {
      const map = atlas.mapOf(request.query.cityId);
      const from = request.query.from ? hourAsked(request.query.from, map.city) : 0;
      sendDocument(request, reply, await map.scoresDocument(from));
    },
  );

  function hourAsked(from, city) {
    const now = clock.now();
    const hourStart = hourStartOf(Math.max(now, Date.parse(from)), city.timezone);
    if (hourStart <= now + FURTHEST_AHEAD_MS) return hourStart;
    throw new Refusal("invalid_input", { fields: { from: "Ask for at most 7 days ahead" } });
  }
}
