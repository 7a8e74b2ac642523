import { dataOf, http } from "../lib/http";

export const reportService = {
  send: (report) => http.post("/reports", report).then(dataOf),
};
