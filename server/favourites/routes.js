import { z } from "zod";
import { GRADE_NAMES, NO_EVIDENCE } from "#domain/evidence.js";
import { favouriteOfEvidence } from "#domain/favourite.js";
import { id } from "#domain/inputs.js";
import { asUser } from "../accounts/asUser.js";
import { forMembers } from "../http/access.js";
import * as records from "../http/records.js";
import { readVenueRow } from "../venues/queries.js";
import { venueOfRow } from "../venues/rows.js";

const params = z.object({ venueId: id });

const favourite = z.object({
  venue: records.venue,
  ...records.venueScore.omit({ venueId: true, hourStart: true }).shape,
  score: records.score.nullable().describe("Null for an archived venue"),
  open: z.boolean(),
  grade: z.enum(GRADE_NAMES),
  lean: z.int(),
});

export function favouriteRoutes(app, { db, clock, directory }) {
  app.get(
    "/favourites",
    forMembers("List the caller's favourites, newest first", {
      response: records.answer({ favourites: z.array(favourite) }),
    }),
    async ({ user }) => {
      const rows = await db
        .selectFrom("favourites")
        .innerJoin("venues", "venues.id", "favourites.venueId")
        .selectAll("venues")
        .where("userId", "=", user.id)
        .orderBy("favourites.createdAt", "desc")
        .orderBy("venues.number", "desc")
        .execute();
      return { favourites: await Promise.all(rows.map(venueOfRow).map(withScore)) };
    },
  );

  app.put(
    "/favourites/:venueId",
    forMembers("Save a venue", { params, response: records.nothing }),
    async ({ user, params: { venueId } }, reply) => {
      await asUser(db, user.id, async (trx) => {
        await readVenueRow(trx, venueId);
        await trx
          .insertInto("favourites")
          .values({ userId: user.id, venueId, createdAt: clock.now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
      return reply.code(204).send();
    },
  );

  app.delete(
    "/favourites/:venueId",
    forMembers("Forget a venue", { params, response: records.nothing }),
    async ({ user, params: { venueId } }, reply) => {
      await db
        .deleteFrom("favourites")
        .where("userId", "=", user.id)
        .where("venueId", "=", venueId)
        .execute();
      return reply.code(204).send();
    },
  );

  async function withScore(venue) {
    const map = venue.status === "active" ? await directory.mapWith(venue.id) : null;
    return { venue, ...favouriteOfEvidence(map?.model.evidenceOf(venue.id) ?? NO_EVIDENCE) };
  }
}
