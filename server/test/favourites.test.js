import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { everyDay } from "./support/server.js";

test("favourites are each user's own, across cities, newest first, with their level", async (t) => {
  const { server, bar, ana, ben, bothReport } = await startAtBar(t);
  const [notYetOpen] = await server.addVenues([
    { cityId: "strasbourg", openingHours: everyDay("21:30", "02:00") },
  ]);
  const list = async (goer) => (await server.call("GET", "/favourites", goer)).body.favourites;
  await bothReport(4);
  for (const { id } of [bar, bar, notYetOpen]) await server.call("PUT", `/favourites/${id}`, ana);
  await server.call("DELETE", `/favourites/${bar.id}`, ben);

  assert.deepEqual(await list(ana), [
    {
      venue: notYetOpen,
      score: 0,
      source: "forecast",
      reportCount: 0,
      open: false,
      grade: "typical",
      lean: 0,
    },
    {
      venue: bar,
      score: 75,
      source: "live",
      reportCount: 2,
      reportedAt: "2027-01-08T20:10:00.000Z",
      open: true,
      grade: "live",
      lean: 0,
    },
  ]);
  assert.deepEqual(await list(ben), []);
  await server.call("DELETE", `/favourites/${bar.id}`, ana);
  assert.equal((await list(ana)).length, 1);
  assertRefused(await server.call("PUT", "/favourites/v999", ana), 404, "not_found");
});
