import { MINUTE_MS } from "#domain/time.js";
import { isDatabaseUnavailable } from "../db/unavailable.js";
import { Refusal } from "../refusal.js";

/** Tells the operator what requests show: a limit that bites, an untrusted proxy, writes that fail. */
export function watchTraffic(app, { faults, settings }) {
  app.addHook("onError", ({ method }, _reply, error, done) => {
    if (error instanceof Refusal && error.limit)
      faults.remark(`A client reached a limit: ${error.limit}`);
    // A full disk can refuse new rows and still take the small writes of housekeeping.
    if (method !== "GET" && error.statusCode === undefined && isDatabaseUnavailable(error))
      faults.fail("writes", MINUTE_MS);
    done();
  });

  app.addHook("onRoute", (route) => {
    if (route.method !== "POST") return;
    route.onResponse = ({ headers }, { statusCode }, done) => {
      if (statusCode === 201) faults.recover("writes");
      if (!settings.trustProxy && (headers["x-forwarded-for"] || headers.forwarded)) {
        faults.remark(
          "A proxy seems to be in front. Set TRUST_PROXY, or all users share one address's limits",
        );
      }
      done();
    };
  });
}
