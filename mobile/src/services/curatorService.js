import { dataOf, http } from "../lib/http";

export const curatorService = {
  venues: (cityId) => http.get("/curator/venues", { params: { cityId } }).then(dataOf),
  createVenue: (venue) => http.post("/curator/venues", venue).then(dataOf),
  editVenue: ({ id, updatedAt }, changes) =>
    http.patch(`/curator/venues/${id}`, { ...changes, updatedAt }).then(dataOf),
  geocode: (cityId, address) => http.post("/curator/geocode", { cityId, address }).then(dataOf),
  feedbackPage: (cursor) => http.get("/curator/feedback", { params: { cursor } }).then(dataOf),
  setFeedbackStatus: (id, status) => http.patch(`/curator/feedback/${id}`, { status }),
  proposalPage: (cursor) => http.get("/curator/proposals", { params: { cursor } }).then(dataOf),
  createCity: (city) => http.post("/curator/cities", city),
  editCity: (id, city) => http.patch(`/curator/cities/${id}`, city),
  removeCity: (id) => http.delete(`/curator/cities/${id}`),
};
