import { reportInput } from "#domain/inputs.js";
import { forMembers } from "../http/access.js";
import { venueScore } from "../http/records.js";
import { allowReportedVenue } from "../limits/allowances.js";
import { Refusal } from "../refusal.js";
import { storeReport } from "./queries.js";

export function reportRoutes(app, { clock, settings, directory, write }) {
  app.post(
    "/reports",
    forMembers("Report how crowded a venue is", {
      body: reportInput,
      response: { 201: venueScore },
    }),
    async (request, reply) => {
      const { user, body, ip } = request;
      // Looked for first, so that no report is stored and then refused.
      const map = await directory.mapWith(body.venueId);
      if (!map) throw new Refusal("database_unavailable");
      const score = await write(request, async (trx) => {
        const reports = await storeReport(trx, clock, user.id, body);
        await allowReportedVenue(trx, { ip, settings }, body.venueId, clock.now());
        return map.model.scoreFrom(body.venueId, reports);
      });
      // The report stands even if the database now goes away; the next poll will show it.
      await map.follower.followReports().catch(() => {});
      reply.code(201);
      return score;
    },
  );
}
