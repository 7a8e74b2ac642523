import { z } from "zod";
import { geocodeInput, instant, point, venueInput } from "#domain/inputs.js";
import { DIFFERENCES } from "../geocoder/candidates.js";
import { createGeocoder } from "../geocoder/geocoder.js";
import { forCurators } from "../http/access.js";
import { sendDocument } from "../http/document.js";
import { answer, byId, inCity, venue, venueStatus } from "../http/records.js";
import { createVenue, editVenue } from "./queries.js";

const venueChanges = venueInput
  .omit({ cityId: true })
  .extend({ status: venueStatus })
  .partial()
  .extend({ updatedAt: instant });

const geocoded = answer({
  addressesLoaded: z.boolean(),
  candidates: z.array(point.extend({ address: z.string(), differs: z.array(z.enum(DIFFERENCES)) })),
});

export function venueRoutes(app, { db, clock, directory, write }) {
  const geocoder = createGeocoder(db);

  app.get(
    "/curator/venues",
    forCurators("List a city's venues, archived ones included", {
      querystring: inCity,
      response: answer({ venues: z.array(venue) }),
    }),
    async (request, reply) => {
      // A curator edits from this list, so it must hold what other servers have just stored.
      await directory.sync([request.query.cityId]);
      const { listing } = directory.mapOf(request.query.cityId).answers;
      return sendDocument(request, reply, await listing.forCurators());
    },
  );

  app.post(
    "/curator/venues",
    forCurators("Create a venue", { body: venueInput, response: answer({ venue }, 201) }),
    async (request, reply) => {
      const created = await directory.show(
        write(request, (trx) => createVenue(trx, request.body, clock.now())),
      );
      reply.code(201);
      return { venue: created };
    },
  );

  app.patch(
    "/curator/venues/:id",
    forCurators("Edit, archive or restore a venue", {
      params: byId,
      body: venueChanges,
      response: answer({ venue }),
    }),
    async (request) => ({
      venue: await directory.show(
        write(request, (trx) => editVenue(trx, request.params.id, request.body, clock.now())),
      ),
    }),
  );

  app.post(
    "/curator/geocode",
    forCurators("Find an address", { body: geocodeInput, response: geocoded }),
    async ({ body }) => geocoder.geocode(directory.mapOf(body.cityId).model.city, body.address),
  );
}
