import { z } from "zod";
import { forGuests } from "./access.js";
import { answer } from "./records.js";

export function healthRoutes(app, { db }) {
  app.get(
    "/health",
    forGuests("Check that the database answers", { response: answer({ ok: z.boolean() }) }),
    async () => {
      await db.selectFrom("installation").select("databaseId").execute();
      return { ok: true };
    },
  );

  app.get("/openapi.json", forGuests("This document", { hide: true }), async () => app.swagger());
}
