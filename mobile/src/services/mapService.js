import { z } from "zod";
import { instant } from "@nightlife/domain/inputs.js";
import { call } from "../lib/http";
import { catalogueShape, forecastsShape, newsShape, venueListShape } from "../lib/shapes";

// A city's venues can take a while to arrive on a poor network.
const VENUES_TIMEOUT_MS = 60_000;

const catalogue = catalogueShape.extend({ now: instant });
const venueList = z.object({ venues: venueListShape, etag: z.string().optional() });
const scores = forecastsShape.extend(newsShape.shape);

export const mapService = {
  async catalogue() {
    const sentAt = Date.now();
    const { now, ...rest } = await call("GET", "/cities", { answer: catalogue });
    return { ...rest, clockOffset: Math.round(Date.parse(now) - (sentAt + Date.now()) / 2) };
  },

  /** The `known` list itself, if it is still right. */
  async venues(cityId, known) {
    const fetched = await call("GET", "/venues", {
      params: { cityId },
      headers: { "If-None-Match": known?.etag },
      timeout: VENUES_TIMEOUT_MS,
      answer: venueList,
    });
    return !fetched || (fetched.etag && fetched.etag === known?.etag) ? known : fetched;
  },

  scores: (cityId) => call("GET", "/scores", { params: { cityId }, answer: scores }),
};
