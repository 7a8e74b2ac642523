import { reportInput } from "#domain/inputs.js";
import { forMembers } from "../http/access.js";
import { venueScore } from "../http/records.js";
import { Refusal } from "../refusal.js";
import { storeReport } from "./queries.js";

export function reportRoutes(app, { db, clock, atlas }) {
  app.post(
    "/reports",
    forMembers("Report how crowded a venue is", {
      body: reportInput,
      response: { 201: venueScore },
    }),
    async ({ user, body }, reply) => {
      const venue = await storeReport(db, clock, user.id, body);
      const map = await atlas.mapWith(venue);
      await map?.followReports();
      if (!map?.has(venue.id)) throw new Refusal("venue_archived");
      reply.code(201);
      return map.scoreOf(venue.id);
    },
  );
}
