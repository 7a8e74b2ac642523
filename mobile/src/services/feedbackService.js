import { dataOf, http } from "../lib/http";

export const feedbackService = {
  page: (cursor) => http.get("/feedback", { params: { cursor } }).then(dataOf),
  send: (feedback) => http.post("/feedback", feedback),
  remove: (id) => http.delete(`/feedback/${id}`),
};
