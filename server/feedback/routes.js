import { z } from "zod";
import { feedbackInput } from "#domain/inputs.js";
import { forCurators, forMembers } from "../http/access.js";
import { nextCursor, pageQuery } from "../http/paging.js";
import { answer, byId, feedback, nothing } from "../http/records.js";
import {
  deleteOpenFeedback,
  readFeedbackPage,
  setFeedbackStatus,
  storeFeedback,
} from "./queries.js";

const newStatus = feedback.pick({ status: true });
const paged = {
  querystring: pageQuery,
  response: answer({ feedback: z.array(feedback), nextCursor }),
};

export function feedbackRoutes(app, { db, clock, write }) {
  app.post(
    "/feedback",
    forMembers("Send feedback", { body: feedbackInput, response: answer({ feedback }, 201) }),
    async (request, reply) => {
      const stored = await write(request, (trx) =>
        storeFeedback(trx, request.user.id, request.body, clock.now()),
      );
      reply.code(201);
      return { feedback: stored };
    },
  );

  app.get("/feedback", forMembers("List the caller's feedback", paged), ({ user, query }) =>
    readFeedbackPage(db, { userId: user.id, cursor: query.cursor }),
  );

  app.delete(
    "/feedback/:id",
    forMembers("Delete the caller's open feedback", { params: byId, response: nothing }),
    async (request, reply) => {
      await write(request, (trx) => deleteOpenFeedback(trx, request.user.id, request.params.id));
      return reply.code(204).send();
    },
  );

  app.get("/curator/feedback", forCurators("List everyone's feedback", paged), ({ query }) =>
    readFeedbackPage(db, { cursor: query.cursor }),
  );

  app.patch(
    "/curator/feedback/:id",
    forCurators("Change a feedback's status", {
      params: byId,
      body: newStatus.extend({ was: newStatus.optional() }),
      response: answer({ feedback }),
    }),
    async (request) => ({
      feedback: await write(request, (trx) =>
        setFeedbackStatus(trx, request.params.id, request.body),
      ),
    }),
  );
}
