import { reportInput } from "#domain/inputs.js";
import { forMembers } from "../http/access.js";
import { venueScore } from "../http/records.js";
import { Refusal } from "../refusal.js";
import { storeReport } from "./queries.js";

export function reportRoutes(app, { db, clock, directory }) {
  app.post(
    "/reports",
    forMembers("Report how crowded a venue is", {
      body: reportInput,
      response: { 201: venueScore },
    }),
    async ({ user, body }, reply) => {
      // Looked for first, so that no report is stored and then refused.
      const map = await directory.mapWith(body.venueId);
      if (!map) throw new Refusal("database_unavailable");
      await storeReport(db, clock, user.id, body);
      // The report stands even if the database now goes away; the next poll will show it.
      await map.follower.followReports().catch(() => {});
      reply.code(201);
      return map.model.scoreOf(body.venueId);
    },
  );
}
