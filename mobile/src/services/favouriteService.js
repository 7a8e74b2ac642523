import { z } from "zod";
import { call } from "../lib/http";
import { favouriteShape } from "../lib/shapes";

const answer = z.object({ favourites: z.array(favouriteShape) });

export const favouriteService = {
  list: () => call("GET", "/favourites", { answer }),
  set: (venueId, saved) => call(saved ? "PUT" : "DELETE", `/favourites/${venueId}`, { data: {} }),
};
