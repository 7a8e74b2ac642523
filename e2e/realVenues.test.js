import assert from "node:assert/strict";
import { metresBetween, nearestFirst } from "../domain/geo.js";
import { createVenueSearch, plainWords } from "../domain/search.js";
import { inFront, openApp, seeText } from "./support/app.js";
import { closeSheet, listedVenues, searchFor, seeHeat, seeHour, zoomBy } from "./support/map.js";
import { RUE_DE_LAPPE, realCityTest } from "./support/realCity.js";

const firstCard = (page) => page.getByTestId("busiest").getByRole("button").first();

realCityTest(
  "launch night: guesses read as guesses, and every report shows",
  "paris",
  async (t, server, venues) => {
    const page = await openApp(t, server, { position: RUE_DE_LAPPE });
    await seeHeat(page);
    await seeText(page, "© OpenStreetMap contributors");
    await seeText(page, "Nothing live in view");
    assert.match(await firstCard(page).textContent(), /^\D+Usually busy/);

    const venue = venues.find(({ name }) => name === "Red Factory");
    await server.report(await server.signUp("ana"), venue, 5);
    await page.getByRole("button", { name: "with an unconfirmed report" }).waitFor();
    await server.report(await server.signUp("ben"), venue, 3);
    await page.getByRole("button", { name: "with a live score" }).waitFor();
    assert.match(await firstCard(page).textContent(), /^75Red FactoryBusy.*Live · just now$/);
    assert.equal(await page.getByText("Nothing live in view").count(), 0);

    await server.travelTo(Date.parse("2027-01-11T21:00:00Z"));
    await firstCard(page).getByText("Usually quiet").waitFor();
  },
);

// Taps where a venue's pin is, whatever lies on top, and picks it from the list if there is one.
async function openFromPin(page, { name }) {
  const pin = page
    .getByTestId("pin")
    .and(page.getByLabel(`${name},`))
    .first();
  const { x, y, width } = await pin.boundingBox();
  await page.mouse.click(x + width / 2, y + 11);
  const sheet = inFront(page, page.getByRole("dialog"));
  if ((await sheet.getAttribute("aria-label")) !== name) {
    await listedVenues(page).getByText(name, { exact: true }).first().click();
  }
  await sheet.getByRole("heading", { name, exact: true }).waitFor();
}

async function closeSheets(page) {
  for (let open = await page.locator('[role="dialog"]').count(); open > 0; open--) {
    await closeSheet(page);
  }
}

async function assertEachOpens(page, venues) {
  await seeHour(page, "Now");
  await zoomBy(page, 4);
  for (const venue of venues) {
    await searchFor(page, `${venue.name} ${venue.address}`);
    await listedVenues(page).getByText(venue.name, { exact: true }).first().click();
    await page.getByLabel("Report crowd").waitFor();
    await closeSheets(page);
    // The pin of the venue just opened is on top, so it is its neighbours that are tried.
    for (const other of venues
      .filter((each) => each !== venue && metresBetween(each, venue) < 1)
      .concat(venue)) {
      await openFromPin(page, other);
      await closeSheets(page);
    }
  }
}

realCityTest("each bar of rue de Lappe opens from the map", "paris", async (t, server, venues) => {
  const street = nearestFirst(RUE_DE_LAPPE, venues).slice(0, 25);
  await assertEachOpens(await openApp(t, server, { position: RUE_DE_LAPPE }), street);

  const search = createVenueSearch(venues);
  for (const { name } of venues) assert.equal(plainWords(search(name)[0].name), plainWords(name));
});

realCityTest(
  "venues that share an address each open from the map",
  "san-francisco",
  async (t, server, venues) => {
    const sharing = venues.filter((venue) =>
      venues.some((other) => other !== venue && metresBetween(venue, other) < 1),
    );
    assert.ok(sharing.length >= 2);
    t.diagnostic(`${sharing.length} venues share a door`);
    await assertEachOpens(await openApp(t, server, { position: sharing[0] }), sharing);
  },
);
