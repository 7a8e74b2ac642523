import { z } from "zod";
import { Refusal } from "../refusal.js";
import { forGuests } from "./access.js";
import { answer } from "./records.js";

export function healthRoutes(app, { db, faults }) {
  app.get(
    "/health",
    forGuests("Check the database and every city", { response: answer({ ok: z.boolean() }) }),
    async () => {
      await db.selectFrom("installation").select("databaseId").execute();
      const failing = faults.list();
      if (failing.length > 0) throw new Refusal("degraded", { failing });
      return { ok: true };
    },
  );

  app.get("/openapi.json", forGuests("This document", { hide: true }), async () => app.swagger());
}
