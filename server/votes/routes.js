import { z } from "zod";
import { proposalInput } from "#domain/inputs.js";
import { forCurators, forMembers } from "../http/access.js";
import { nextCursor, pageQuery, readPage, withIsoCreatedAt } from "../http/paging.js";
import { answer, inCity, nothing, proposal } from "../http/records.js";
import { moveVote, selectProposals, storeProposal } from "./queries.js";

export function voteRoutes(app, { db, clock, directory, write }) {
  async function vote(request, cityId, reply) {
    await directory.show(
      write(request, (trx) => moveVote(trx, request.user.id, cityId, clock.now())),
    );
    return reply.code(204).send();
  }

  app.put(
    "/vote",
    forMembers("Vote for a candidate city", { body: inCity, response: nothing }),
    (request, reply) => vote(request, request.body.cityId, reply),
  );

  app.delete("/vote", forMembers("Withdraw the vote", { response: nothing }), (request, reply) =>
    vote(request, null, reply),
  );

  app.post(
    "/proposals",
    forMembers("Propose a city", { body: proposalInput, response: answer({ proposal }, 201) }),
    async (request, reply) => {
      const stored = await write(request, (trx) =>
        storeProposal(trx, request.user.id, request.body.text, clock.now()),
      );
      reply.code(201);
      return { proposal: withIsoCreatedAt(stored) };
    },
  );

  app.get(
    "/curator/proposals",
    forCurators("List proposed cities", {
      querystring: pageQuery,
      response: answer({ proposals: z.array(proposal), nextCursor }),
    }),
    async ({ query }) => {
      const { items, ...page } = await readPage([selectProposals(db)], "proposals", query.cursor);
      return { proposals: items, ...page };
    },
  );
}
