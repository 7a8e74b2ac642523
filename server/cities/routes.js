import { z } from "zod";
import { candidateInput, id, instant, point } from "#domain/inputs.js";
import { toIso } from "#domain/time.js";
import { forCurators, forGuests } from "../http/access.js";
import { answer, byId, city, nothing } from "../http/records.js";
import { createCandidate, removeCandidate, updateCandidate } from "./queries.js";

const catalogue = answer({
  now: instant,
  databaseId: z.string(),
  demo: z.boolean(),
  demoStart: point.extend({ cityId: id }).nullable(),
  cities: z.array(city),
});

export function cityRoutes(app, { clock, demo, directory, write }) {
  app.get(
    "/cities",
    forGuests("List live and candidate cities", { response: catalogue }),
    async () => ({
      now: toIso(clock.now()),
      databaseId: directory.databaseId,
      demo: demo !== null,
      demoStart: demo,
      cities: directory.cities,
    }),
  );

  app.post(
    "/curator/cities",
    forCurators("Add a candidate city", { body: candidateInput, response: answer({ city }, 201) }),
    async (request, reply) => {
      const created = await directory.show(
        write(request, (trx) => createCandidate(trx, request.body)),
      );
      reply.code(201);
      return { city: created };
    },
  );

  app.patch(
    "/curator/cities/:id",
    forCurators("Edit a candidate city", {
      params: byId,
      body: candidateInput
        .extend({ was: candidateInput.extend({ country: z.string() }).partial() })
        .partial(),
      response: answer({ city }),
    }),
    async (request) => ({
      city: await directory.show(
        write(request, (trx) => updateCandidate(trx, request.params.id, request.body)),
      ),
    }),
  );

  app.delete(
    "/curator/cities/:id",
    forCurators("Remove a candidate city and free its votes", { params: byId, response: nothing }),
    async (request, reply) => {
      await directory.show(write(request, (trx) => removeCandidate(trx, request.params.id)));
      return reply.code(204).send();
    },
  );
}
