import { z } from "zod";
import { call } from "../lib/http";
import { postOnce } from "../lib/postOnce";
import { messageShape } from "../lib/shapes";

export const voteService = {
  /** Null withdraws the vote. */
  cast: (cityId) => (cityId ? call("PUT", "/vote", { data: { cityId } }) : call("DELETE", "/vote")),
  propose: (data) => postOnce("/proposals", { data, answer: z.object({ proposal: messageShape }) }),
};
