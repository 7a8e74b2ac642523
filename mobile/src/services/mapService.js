import { Failure } from "../lib/failure";
import { http } from "../lib/http";
import { catalogueShape, isScores, isVenueList } from "../lib/shapes";

// A city's venues can take a while to arrive on a poor network.
const VENUES_TIMEOUT_MS = 60_000;

// A Wi-Fi portal answers 200 with its own page.
function requireOurs(isOurs) {
  if (!isOurs) throw new Failure({ code: "offline" });
}

export const mapService = {
  async catalogue() {
    const sentAt = Date.now();
    const { data } = await http.get("/cities");
    const parsed = catalogueShape.safeParse(data);
    requireOurs(parsed.success);
    return {
      ...parsed.data,
      clockOffset: Math.round(Date.parse(data.now) - (sentAt + Date.now()) / 2),
    };
  },

  /** Null when the list is still the one that `knownTag` names. */
  async venues(cityId, knownTag) {
    const { status, data, headers } = await http.get("/venues", {
      params: { cityId },
      headers: knownTag ? { "If-None-Match": knownTag } : {},
      timeout: VENUES_TIMEOUT_MS,
      validateStatus: (code) => code === 200 || code === 304,
    });
    if (status === 304 || (knownTag && headers.etag === knownTag)) return null;
    requireOurs(isVenueList(data.venues));
    return { venues: data.venues, venuesTag: headers.etag ?? null };
  },

  async scores(cityId) {
    const { data } = await http.get("/scores", { params: { cityId } });
    requireOurs(isScores(data));
    return data;
  },
};
