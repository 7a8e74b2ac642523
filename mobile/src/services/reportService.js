import { z } from "zod";
import { instant } from "@nightlife/domain/inputs.js";
import { REPORT_INTERVAL_MS } from "@nightlife/domain/limits.js";
import { postOnce } from "../lib/postOnce";

const answer = z.looseObject({
  venueId: z.string(),
  hourStart: instant,
  score: z.number(),
  reportCount: z.number(),
});

export const reportService = {
  // A retry is the same report from a step away, until a new one would be allowed.
  send: (report, position) =>
    postOnce("/reports", {
      data: { ...report, ...position },
      answer,
      thing: report,
      keptMs: REPORT_INTERVAL_MS,
    }),
};
