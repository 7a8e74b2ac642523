import { createRequire } from "node:module";
import cors from "@fastify/cors";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { accountRoutes } from "./accounts/routes.js";
import { userOfToken } from "./accounts/sessions.js";
import { cityRoutes } from "./cities/routes.js";
import { Faults } from "./faults.js";
import { favouriteRoutes } from "./favourites/routes.js";
import { feedbackRoutes } from "./feedback/routes.js";
import { startHousekeeping } from "./housekeeping.js";
import { guardRoutes } from "./http/access.js";
import { answerError, answerUnreadable } from "./http/errors.js";
import { healthRoutes } from "./http/health.js";
import { previewRoutes } from "./http/preview.js";
import { watchTraffic } from "./http/traffic.js";
import { createWriter } from "./http/writes.js";
import { limitPipelining } from "./limits/pipelining.js";
import { UserPace } from "./limits/userPace.js";
import { liveRoutes } from "./live/routes.js";
import { notFound } from "./refusal.js";
import { reportRoutes } from "./reports/routes.js";
import { CityDirectory } from "./scores/cityDirectory.js";
import { mapRoutes } from "./scores/routes.js";
import { venueRoutes } from "./venues/routes.js";
import { voteRoutes } from "./votes/routes.js";

const { version } = createRequire(import.meta.url)("../package.json");

const BODY_LIMIT = 32 * 1024;
const API_ROUTES = [
  healthRoutes,
  accountRoutes,
  cityRoutes,
  mapRoutes,
  venueRoutes,
  reportRoutes,
  favouriteRoutes,
  voteRoutes,
  feedbackRoutes,
];

/** The whole server, not yet listening. `demo` is the demo's start point, or null for real data. */
export async function buildApp({ db, clock, settings, demo = null, logger = false }) {
  const app = Fastify({
    logger,
    // Only faults are logged, so a logger per request would be all cost.
    childLoggerFactory: (shared) => shared,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 30_000,
    // Frees what is held for a client that has stopped reading.
    connectionTimeout: 60_000,
    trustProxy: settings.trustProxy,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
  acceptEmptyJson(app);

  const faults = new Faults(app.log);
  const directory = new CityDirectory({ db, clock, faults });
  await directory.start();
  const housekeeping = await startHousekeeping({ db, clock, faults });
  app.decorate("directory", directory).decorate("housekeeping", housekeeping);
  app.addHook("onClose", () => Promise.all([directory.stop(), housekeeping.stop()]));
  const services = {
    ...{ db, clock, settings, demo, directory, faults, housekeeping },
    write: createWriter({ db, clock }),
    pace: new UserPace({ clock, settings }),
    userOf: (token) => userOfToken(db, token, clock.now()),
  };
  app.addHook("onRequest", limitPipelining(clock));
  watchTraffic(app, services);

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Nightlife Heat Map", version },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
  });
  app.register(async (scope) => {
    // Any origin may call: sessions travel in a header, never in a cookie.
    await scope.register(cors, {
      methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
      exposedHeaders: "etag",
      strictPreflight: false,
      maxAge: 7200,
    });
    scope.addHook("onRequest", (_request, reply, done) => {
      reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
      done();
    });
    guardRoutes(scope, services);
    for (const addRoutes of API_ROUTES) addRoutes(scope, services);
  });
  app.register(liveRoutes, services);
  app.register(previewRoutes);
  await app.ready();
  return app;
}

// Many clients label every request as JSON, even a DELETE with no body.
function acceptEmptyJson(app) {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, undefined) : parse(request, body, done),
  );
}
