import { BASTILLE, PASSWORD, aVenue } from "./server.js";

/** A signed-up cast and something of every kind for the routes to act on. */
export async function setScene(server) {
  const [goer, other, curator] = await Promise.all([
    server.signUp("goer"),
    server.signUp("other"),
    server.signUp("curator", "curator"),
  ]);
  const [venue] = await server.addVenues([{}]);
  const { body } = await server.call("POST", "/feedback", { token: goer.token, body: IDEA });
  return { goer, other, curator, venue, feedback: body.feedback };
}

export const IDEA = { category: "idea", text: "More late-night places" };

/**
 * Every route as [route, who may call it, a valid call]. "owner" is the goer whose record it is.
 * A route comes before any that would undo what it needs.
 */
export function routeTable({ goer, venue, feedback, candidateId = "lyon" }) {
  const inParis = { query: { cityId: "paris" } };
  const saved = { id: venue.id };
  const newcomer = { email: `new.${goer.email}`, password: PASSWORD, displayName: "New" };
  return [
    ["GET /health", "anyone"],
    ["GET /openapi.json", "anyone"],
    ["GET /cities", "anyone"],
    ["GET /venues", "anyone", inParis],
    ["GET /scores", "anyone", { query: { cityId: "paris", from: "2027-01-09T20:00:00Z" } }],
    ["GET /live", "anyone", inParis],
    ["POST /auth/register", "anyone", { body: newcomer }],
    ["POST /auth/login", "anyone", { body: { email: goer.email, password: PASSWORD } }],
    ["GET /me", "member"],
    ["PATCH /me", "member", { body: { locale: "fr" } }],
    ["POST /reports", "member", { body: { venueId: venue.id, level: 3, ...BASTILLE } }],
    ["PUT /favourites/{venueId}", "member", saved],
    ["GET /favourites", "member"],
    ["DELETE /favourites/{venueId}", "member", saved],
    ["PUT /vote", "member", { body: { cityId: "berlin" } }],
    ["DELETE /vote", "member"],
    ["POST /proposals", "member", { body: { text: "Porto" } }],
    ["POST /feedback", "member", { body: { ...IDEA, venueId: venue.id } }],
    ["GET /feedback", "member", { query: { cursor: "1.a" } }],
    ["POST /curator/geocode", "curator", { body: { cityId: "paris", address: "1 rue de Lappe" } }],
    ["GET /curator/venues", "curator", inParis],
    ["POST /curator/venues", "curator", { body: aVenue() }],
    ["PATCH /curator/venues/{id}", "curator", { ...saved, body: venue }],
    ["GET /curator/feedback", "curator", { query: { cursor: "1.a" } }],
    ["PATCH /curator/feedback/{id}", "curator", { id: feedback.id, body: { status: "open" } }],
    ["DELETE /feedback/{id}", "owner", { id: feedback.id }],
    ["GET /curator/proposals", "curator", { query: { cursor: "1.a" } }],
    ["POST /curator/cities", "curator", { body: { name: `Porto ${goer.email}`, country: "PT" } }],
    ["PATCH /curator/cities/{id}", "curator", { id: candidateId, body: { name: "Lyons" } }],
    ["DELETE /curator/cities/{id}", "curator", { id: candidateId }],
    ["POST /auth/logout", "member"],
    ["DELETE /me", "member"],
  ];
}

export function callRoute(server, route, { id, query, body } = {}, token) {
  const [method, template] = route.split(" ");
  const path = template.replace(/\{\w+\}/, () => encodeURIComponent(id));
  return server.call(method, `${path}?${new URLSearchParams(query)}`, { token, body });
}
