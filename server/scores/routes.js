import { z } from "zod";
import { id, instant } from "#domain/inputs.js";
import { DAY_MS, hourStartOf } from "#domain/time.js";
import { forGuests } from "../http/access.js";
import { sendDocument } from "../http/document.js";
import { answer, inCity, reportedAt, score, unconfirmed, venue } from "../http/records.js";
import { Refusal } from "../refusal.js";

const FURTHEST_AHEAD_MS = 7 * DAY_MS;

const scores = answer({
  computedAt: instant,
  hourStarts: z.array(instant),
  forecasts: z.record(id, z.array(score)),
  ownHistory: z
    .record(id, z.int())
    .describe("Bit n is set when hour n rests on the venue's own history"),
  leans: z
    .record(id, z.array(z.int()))
    .describe("Points by which a venue tends to differ from its forecast, by hour"),
  live: z.record(id, z.object({ score, reportCount: z.int(), reportedAt })),
  unconfirmed: z.record(id, unconfirmed),
});

export function mapRoutes(app, { directory, clock }) {
  app.get(
    "/venues",
    forGuests("List a city's active venues", {
      querystring: inCity,
      response: answer({ venues: z.array(venue) }),
    }),
    async (request, reply) => {
      const { listing } = directory.mapOf(request.query.cityId).answers;
      return sendDocument(request, reply, await listing.forGoers());
    },
  );

  app.get(
    "/scores",
    forGuests("Get a city's scores for 13 hours", {
      querystring: inCity.extend({ from: instant.optional() }),
      response: scores,
    }),
    async (request, reply) => {
      const map = directory.mapOf(request.query.cityId);
      return sendDocument(request, reply, await scoresFrom(map, request.query.from));
    },
  );

  function scoresFrom({ model, follower, answers }, from) {
    const now = clock.now();
    const hourStart = from
      ? hourStartOf(Math.max(now, Date.parse(from)), model.city.timezone)
      : now;
    if (hourStart <= now) return answers.presentScores();
    if (hourStart > now + FURTHEST_AHEAD_MS) {
      throw new Refusal("invalid_input", { fields: { from: "Ask for at most 7 days ahead" } });
    }
    return follower.readWheelFrom(hourStart).then(() => answers.laterScores(hourStart));
  }
}
