import { http } from "../lib/http";

export const voteService = {
  cast: (cityId) => http.put("/vote", { cityId }),
  withdraw: () => http.delete("/vote"),
  propose: (proposal) => http.post("/proposals", proposal),
};
