import { Refusal } from "../refusal.js";
import { refusal } from "./records.js";
import { retryHeaders } from "./writes.js";

const ACCESS_LEVELS = ["guest", "member", "curator"];

/** Makes every route say who may call it, in `config.access`, and enforces that before parsing. */
export function guardRoutes(app, { userOf, pace }) {
  app.decorateRequest("user", null);
  app.decorateRequest("token", null);

  async function identify(request) {
    request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
    request.user = request.token && (await userOf(request.token));
    if (!request.user) throw new Refusal("sign_in_required");

    pace.count(request.user.id);
    if (request.routeOptions.config.access === "curator" && request.user.role !== "curator") {
      throw new Refusal("curator_only");
    }
  }

  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!ACCESS_LEVELS.includes(access))
      throw new Error(`${route.url} does not say who may call it`);
    route.schema = {
      ...route.schema,
      response: { ...route.schema?.response, "4xx": refusal, "5xx": refusal },
    };
    if (access === "guest") return;
    route.onRequest = identify;
    if (route.method === "POST") route.schema.headers = retryHeaders;
    route.schema.security = [{ session: [] }];
  });
}

const optionsFor = (access) => (summary, schema) => ({
  config: { access },
  schema: { summary, ...schema },
});

export const forGuests = optionsFor("guest");
export const forMembers = optionsFor("member");
export const forCurators = optionsFor("curator");
