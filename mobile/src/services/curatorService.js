import { z } from "zod";
import { point } from "@nightlife/domain/inputs.js";
import { forgiving } from "../lib/failure";
import { call } from "../lib/http";
import { postOnce } from "../lib/postOnce";
import { messageShape, pageOfMessages, venueListShape, venueShape } from "../lib/shapes";

const venueList = z.object({ venues: venueListShape });
const oneVenue = z.object({ venue: venueShape });
const oneCity = z.object({ city: z.object({ id: z.string() }) });
const matches = z.object({
  addressesLoaded: z.boolean(),
  candidates: z.array(point.extend({ address: z.string(), differs: z.array(z.string()) })),
});

export const curatorService = {
  venues: (cityId) => call("GET", "/curator/venues", { params: { cityId }, answer: venueList }),
  createVenue: (data) => postOnce("/curator/venues", { data, answer: oneVenue }),
  editVenue: ({ id, updatedAt }, changes) =>
    call("PATCH", `/curator/venues/${id}`, { data: { ...changes, updatedAt }, answer: oneVenue }),
  geocode: (cityId, address) =>
    call("POST", "/curator/geocode", { data: { cityId, address }, answer: matches, stores: false }),
  feedbackPage: (cursor) =>
    call("GET", "/curator/feedback", { params: { cursor }, answer: pageOfMessages("feedback") }),
  setFeedbackStatus: ({ id, status, was }) =>
    call("PATCH", `/curator/feedback/${id}`, {
      data: { status, was: { status: was } },
      answer: z.object({ feedback: messageShape }),
    }),
  proposalPage: (cursor) =>
    call("GET", "/curator/proposals", { params: { cursor }, answer: pageOfMessages("proposals") }),
  createCity: (data) => postOnce("/curator/cities", { data, answer: oneCity }),
  editCity: (id, data) => call("PATCH", `/curator/cities/${id}`, { data, answer: oneCity }),
  removeCity: (id) => call("DELETE", `/curator/cities/${id}`).catch(forgiving("not_found")),
};
