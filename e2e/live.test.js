import assert from "node:assert/strict";
import { moveBy } from "../domain/geo.js";
import { BASTILLE, FRIDAY_EVENING, PASSWORD, startServer } from "../server/test/support/server.js";
import { browserTest, inFront, openApp, seeText, tap } from "./support/app.js";
import { openVenue, seeHeat, seeHour, seePin, turnWheel } from "./support/map.js";

const MINUTE = 60_000;

async function barAndGoer(t, options) {
  const server = await startServer(t, options);
  const [venue] = await server.addVenues([{ name: "Le Renard" }]);
  return { server, venue, user: await server.signUp("ada") };
}

async function reportBusy(page) {
  await openVenue(page, "Le Renard");
  await tap(page, "Report crowd");
  await tap(page, "Busy", "radio");
  await tap(page, "Submit");
}

const storedReports = async ({ db }) =>
  (await db.selectFrom("reports").selectAll().execute()).length;

browserTest("Check 2: live score", async (t) => {
  const { server, user } = await barAndGoer(t);
  const guest = await openApp(t, server);
  await openVenue(guest, "Le Renard");
  await seeText(guest, "forecast");

  const first = await openApp(t, server, { user });
  await reportBusy(first);
  await first.getByText("The venue goes live once a second person reports.").waitFor();
  await guest.getByRole("dialog").getByText("1 person said Busy, just now").waitFor();
  await reportBusy(
    await openApp(t, server, {
      user: await server.signUp("bea"),
      position: moveBy(BASTILLE, 100, 0),
    }),
  );

  await seeText(guest, "live from 2 reports");
  await seeText(guest, "75");
});

browserTest("Check 3: report distance", async (t) => {
  const { server, user } = await barAndGoer(t);
  const page = await openApp(t, server, { user, position: moveBy(BASTILLE, 400, 0) });
  const answer = page.waitForResponse("**/reports");
  await reportBusy(page);
  assert.equal((await answer).status(), 422);
  await seeText(page, "Get closer to report");
  assert.equal(await storedReports(server), 0);
});

browserTest("Check 4: report rate limit", async (t) => {
  const { server, venue, user } = await barAndGoer(t);
  await server.report(user, venue, 3);
  await server.travelTo(FRIDAY_EVENING + 10 * MINUTE);
  const page = await openApp(t, server, { user });
  await reportBusy(page);
  await seeText(page, "You can report here again at 21:40");
  assert.equal(await storedReports(server), 1);
});

browserTest("Check 9: offline", async (t) => {
  const { server, venue, user } = await barAndGoer(t);
  const page = await openApp(t, server, { user });
  await seeHeat(page);
  await page.context().setOffline(true);
  await seeText(page, "Last updated 21:10");
  await turnWheel(page, 1);
  await seeHour(page, "22:00");
  await openVenue(page, "Le Renard");
  await tap(page, "Report crowd");
  await seeText(page, "You're offline");

  await server.report(user, venue, 5);
  await server.report(await server.signUp("bea"), venue, 5);
  await page.context().setOffline(false);
  await seeText(page, "live from 2 reports");
  await page.getByText("Last updated").first().waitFor({ state: "detached" });
  await seeHour(page, "22:00");
});

browserTest(
  "a start with no answer from the server paints from the cache, until it ends",
  async (t) => {
    const { server } = await barAndGoer(t);
    const page = await openApp(t, server);
    await seeHeat(page);
    await page.route(/\/(cities|venues|scores)/, () => {});
    await page.routeWebSocket(/live/, () => {});
    await page.reload();
    await seePin(page, "Le Renard", "warm");
    await seeText(page, "Last updated 21:10");

    await page.clock.setSystemTime(Date.now() + 14 * 60 * MINUTE);
    await page.reload();
    await seePin(page, "Le Renard", "no_data");
    await seeText(page, "Last updated 8 Jan, 21:10");
  },
);

browserTest("a damaged cache is a miss, and another database's is dropped", async (t) => {
  const { server, user } = await barAndGoer(t);
  const page = await openApp(t, server, { user });
  await seeHeat(page);
  await page.evaluate(() => localStorage.setItem("city/1/paris/venues/0", '{"venues":[{'));
  await page.reload();
  await seePin(page, "Le Renard", "warm");

  await server.stop();
  const other = await startServer(t, { env: { PORT: new URL(server.url).port } });
  await other.addVenues([{ name: "Le Hibou" }]);
  await seePin(page, "Le Hibou", "warm");
  // The venues may arrive before the catalogue, which is what names the database.
  await page.waitForFunction(() => !localStorage.getItem("session-token"));
  assert.equal(await page.evaluate(() => localStorage.getItem("session-token")), null);
});

browserTest(
  "a guest who taps the heart signs in, and the venue is saved until removed",
  async (t) => {
    const { server, venue, user } = await barAndGoer(t);
    const page = await openApp(t, server);
    await openVenue(page, "Le Renard");
    await tap(page, "Add to favourites");
    await page.getByRole("textbox").first().fill(user.email);
    await page.locator("input[type=password]").fill(PASSWORD);
    const saved = page.waitForResponse(`**/favourites/${venue.id}`);
    await inFront(page, page.getByRole("button", { name: "Sign in", exact: true })).click();
    await saved;
    await page.getByRole("button", { name: "Remove from favourites" }).waitFor();
    await tap(page, "Close");

    await server.editVenue(await server.signUp("cleo", "curator"), venue, { status: "archived" });
    await tap(page, "Favourites", "tab");
    await seeText(page, "No longer listed");
    await tap(page, "Remove");
    await seeText(page, "Tap the heart on a venue to save it.");
  },
);
