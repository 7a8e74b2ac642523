import { dataOf, http } from "../lib/http";

export const favouriteService = {
  list: () => http.get("/favourites").then(dataOf),
  add: (venueId) => http.put(`/favourites/${venueId}`),
  remove: (venueId) => http.delete(`/favourites/${venueId}`),
};
