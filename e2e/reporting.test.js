import assert from "node:assert/strict";
import { moveBy } from "../domain/geo.js";
import { DAY_MS } from "../domain/time.js";
import { rowsOf } from "../server/test/support/answers.js";
import { startAtBar } from "../server/test/support/bar.js";
import { BASTILLE, FRIDAY_EVENING } from "../server/test/support/server.js";
import { browserTest, openApp, seeText, tap } from "./support/app.js";
import { openVenue, venueGrid } from "./support/map.js";

browserTest("a bar that has left the strip is reported from the map in four taps", async (t) => {
  const { server, ana, bothReport } = await startAtBar(t);
  await bothReport(1);
  const [nextDoor] = await server.addVenues([
    { name: "Next door", ...moveBy(BASTILLE, 140, 0) },
    ...venueGrid(9, 0, () => moveBy(BASTILLE, 160, 0)),
  ]);
  await server.report(ana, nextDoor, 2);
  const page = await openApp(t, server, { user: await server.signUp("cleo") });

  await tap(page, "Report");
  const rows = page.getByRole("dialog").getByRole("button", { name: "Pub / bar" });
  await rows.nth(1).waitFor();
  assert.match(
    (await rows.allTextContents()).join("\n"),
    /^Le Test.*\nNext door.*1 person said Quiet, just now$/,
  );
  await rows.first().click();
  await tap(page, "Packed", "radio");
  await tap(page, "Submit");
  await seeText(page, "Quiet 33 · live from 3 reports");
  await page.getByRole("dialog").first().waitFor({ state: "detached" });
  assert.equal((await rowsOf(server.db, "reports")).length, 4);
});

browserTest('"Get closer" clears once the user has', async (t) => {
  const { server, ana } = await startAtBar(t);
  const page = await openApp(t, server, { user: ana, position: moveBy(BASTILLE, 400, 0) });
  await tap(page, "Report");
  await page.getByText("No venue within").waitFor();
  await tap(page, "Close");
  await openVenue(page, "Le Test");
  await tap(page, "Report crowd");
  await tap(page, "Busy", "radio");
  await Promise.all([page.waitForResponse("**/reports"), tap(page, "Submit")]);
  await seeText(page, "Get closer to report");
  await page.context().setGeolocation({ latitude: BASTILLE.lat, longitude: BASTILLE.lon });
  await page.getByText("Get closer to report").waitFor({ state: "detached" });
});

browserTest(
  "a lean reorders the strip, and is worded alike on card, sheet and favourite",
  async (t) => {
    const { server, bar, ana, bothReport } = await startAtBar(t, FRIDAY_EVENING - 7 * DAY_MS, {
      fields: moveBy(BASTILLE, 300, 0),
    });
    await server.addVenues([{ name: "Nearer" }]);
    await bothReport(5);
    await server.call("PUT", `/favourites/${bar.id}`, ana);
    await server.travelTo(FRIDAY_EVENING);
    const page = await openApp(t, server, { user: ana });
    const first = page.getByTestId("busiest").getByRole("button").first();
    assert.match(await first.textContent(), /^Le TestUsually busy.*Busier than most$/);
    await first.click();
    await page.getByRole("dialog").getByText("Busier than most").waitFor();
    await tap(page, "Close");
    await tap(page, "Favourites", "tab");
    await seeText(page, "Busier than most");
  },
);
