import { z } from "zod";
import { forgiving } from "../lib/failure";
import { call } from "../lib/http";
import { postOnce } from "../lib/postOnce";
import { messageShape, pageOfMessages } from "../lib/shapes";

export const feedbackService = {
  page: (cursor) =>
    call("GET", "/feedback", { params: { cursor }, answer: pageOfMessages("feedback") }),
  send: (data) => postOnce("/feedback", { data, answer: z.object({ feedback: messageShape }) }),
  remove: (id) => call("DELETE", `/feedback/${id}`).catch(forgiving("not_found")),
};
