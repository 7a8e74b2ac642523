import { z } from "zod";
import { GRADE_NAMES, NO_EVIDENCE } from "#domain/evidence.js";
import { favouriteOfEvidence } from "#domain/favourite.js";
import { id } from "#domain/inputs.js";
import { forMembers } from "../http/access.js";
import * as records from "../http/records.js";
import { forgetFavourite, readFavourites, saveFavourite } from "./queries.js";

const params = z.object({ venueId: id });

const favourite = z.object({
  venue: records.venue,
  ...records.venueScore.omit({ venueId: true, hourStart: true }).shape,
  score: records.score.nullable().describe("Null for an archived venue"),
  open: z.boolean(),
  grade: z.enum(GRADE_NAMES),
  lean: z.int(),
});

export function favouriteRoutes(app, { db, clock, directory, write }) {
  app.get(
    "/favourites",
    {
      ...forMembers("List the caller's favourites, newest first", {
        response: records.answer({ favourites: z.array(favourite) }),
      }),
      // Checking 200 venues against their schema would cost several times more than reading them.
      serializerCompiler: () => JSON.stringify,
    },
    async ({ user }) => {
      const venues = await readFavourites(db, user.id);
      return { favourites: await Promise.all(venues.map(withScore)) };
    },
  );

  app.put(
    "/favourites/:venueId",
    forMembers("Save a venue", { params, response: records.nothing }),
    async (request, reply) => {
      await write(request, (trx) =>
        saveFavourite(trx, request.user.id, request.params.venueId, clock.now()),
      );
      return reply.code(204).send();
    },
  );

  app.delete(
    "/favourites/:venueId",
    forMembers("Forget a venue", { params, response: records.nothing }),
    async (request, reply) => {
      await write(request, (trx) => forgetFavourite(trx, request.user.id, request.params.venueId));
      return reply.code(204).send();
    },
  );

  async function withScore(venue) {
    const map = venue.status === "active" ? await directory.mapWith(venue.id) : null;
    return { venue, ...favouriteOfEvidence(map?.model.evidenceOf(venue.id) ?? NO_EVIDENCE) };
  }
}
