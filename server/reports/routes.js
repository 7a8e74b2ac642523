import { reportInput } from "#domain/inputs.js";
import { forMembers } from "../http/access.js";
import { venueScore } from "../http/records.js";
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
      // The report stands even if the database now goes away; the next poll will show it.
      await map.followReports().catch(() => {});
      reply.code(201);
      return map.scoreOf(venue.id);
    },
  );
}
