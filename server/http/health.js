import { z } from "zod";
import { readDatabaseId } from "../db/ids.js";
import { Refusal } from "../refusal.js";
import { sharedTurns } from "../sharedTurns.js";
import { forGuests } from "./access.js";
import { buildDocument, sendDocument } from "./document.js";
import { answer } from "./records.js";

export function healthRoutes(app, { db, faults }) {
  const probe = sharedTurns(() => readDatabaseId(db));
  app.get(
    "/health",
    forGuests("Check the database and every city", { response: answer({ ok: z.boolean() }) }),
    async () => {
      await probe();
      const failing = faults.list();
      if (failing.length > 0) throw new Refusal("degraded", { failing });
      return { ok: true };
    },
  );

  let description;
  app.get("/openapi.json", forGuests("This document", { hide: true }), async (request, reply) => {
    description ??= buildDocument(JSON.stringify(app.swagger()));
    return sendDocument(request, reply, await description);
  });
}
