import { z } from "zod";
import { proposalInput } from "#domain/inputs.js";
import { asUser } from "../accounts/asUser.js";
import { forCurators, forMembers } from "../http/access.js";
import { nextCursor, pageQuery, readPage, withIsoCreatedAt } from "../http/paging.js";
import { answer, inCity, nothing, proposal } from "../http/records.js";
import { moveVote, storeProposal } from "./queries.js";

export function voteRoutes(app, { db, clock, directory }) {
  async function vote(user, cityId, reply) {
    await directory.show(asUser(db, user.id, (trx) => moveVote(trx, user.id, cityId, clock.now())));
    return reply.code(204).send();
  }

  app.put(
    "/vote",
    forMembers("Vote for a candidate city", { body: inCity, response: nothing }),
    ({ user, body }, reply) => vote(user, body.cityId, reply),
  );

  app.delete("/vote", forMembers("Withdraw the vote", { response: nothing }), ({ user }, reply) =>
    vote(user, null, reply),
  );

  app.post(
    "/proposals",
    forMembers("Propose a city", { body: proposalInput, response: answer({ proposal }, 201) }),
    async ({ user, body }, reply) => {
      const stored = await asUser(db, user.id, (trx) =>
        storeProposal(trx, user.id, body.text, clock.now()),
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
      const { items, ...page } = await readPage(
        db.selectFrom("proposals").selectAll(),
        "proposals",
        query.cursor,
      );
      return { proposals: items, ...page };
    },
  );
}
