import assert from "node:assert/strict";
import { cityNameIn } from "#domain/cityNames.js";
import { moveBy } from "../domain/geo.js";
import { BASTILLE, FRIDAY_EVENING } from "../server/test/support/server.js";
import { SMALL_PHONE, auditScreen, browserTest, openApp, seeText, tap } from "./support/app.js";
import {
  cityWith,
  drag,
  openVenue,
  seeHeat,
  seeHour,
  seePin,
  seePins,
  turnWheel,
  venueGrid,
} from "./support/map.js";
import { textsIn } from "./support/texts.js";

const NEW_YORK = { lat: 40.71, lon: -74 };
const FRIDAY_23 = 5 * 24 + 23;
const HOUR = 3_600_000;

const clubsAndPubs = () => venueGrid(8, 40, (at) => ({ kind: at < 3 ? "techno_club" : "pub" }));

browserTest("Check 1: first launch", async (t) => {
  const server = await cityWith(t, venueGrid(30, 60));
  const page = await openApp(t, server, { fresh: true });
  const hosts = new Set();
  page.on(
    "request",
    (request) => request.url().startsWith("http") && hosts.add(new URL(request.url()).origin),
  );
  await tap(page, "Next");
  await tap(page, "Next");
  await page.getByRole("button").last().click();
  await seeHeat(page);
  await seeHour(page, "Now");
  const map = await page.getByTestId("map").boundingBox();
  const dot = await page.getByLabel("Your position").boundingBox();
  assert.ok(
    Math.hypot(dot.x + dot.width / 2 - map.width / 2, dot.y + dot.height / 2 - map.height / 2) < 3,
  );
  assert.deepEqual(
    [...hosts].filter((host) => host !== server.url),
    [],
  );
});

browserTest("Check 5: hour wheel", async (t) => {
  const server = await cityWith(t, [
    { name: "Full", ...moveBy(BASTILLE, 300, 0), history: { [FRIDAY_23]: [80, 90, 95] } },
    { name: "Deserted", ...moveBy(BASTILLE, -300, 0), history: { [FRIDAY_23]: [5, 10, 90] } },
  ]);
  const page = await openApp(t, server);
  await seePin(page, "Full", "warm");
  assert.equal(await page.getByText("Forecast", { exact: true }).count(), 0);
  await drag(page, page.getByRole("slider"), -112, 0);
  await seeHour(page, "23:00");
  await seeText(page, "Forecast");
  await seePin(page, "Full", "hot");
  await seePin(page, "Deserted", "cool");

  await page.getByRole("slider").click({ position: { x: 125 + 66, y: 15 } });
  await seeHour(page, "00:00");
  await page.getByTestId("pin").first().click();
  await page.getByText(/own history\. Dashed bars are guesses/).waitFor();
});

browserTest("Check 6: filters", async (t) => {
  const page = await openApp(t, await cityWith(t, clubsAndPubs()));
  await seeHeat(page);
  await tap(page, "Filters");
  await page.getByRole("checkbox", { name: "Techno club" }).click();
  await tap(page, "Apply");
  await seePins(page, 3);
  assert.equal(await page.getByTestId("filter-count").textContent(), "1");
  await page.reload();
  await seePins(page, 3);
});

browserTest("Check 7: no matches", async (t) => {
  const page = await openApp(t, await cityWith(t, clubsAndPubs()));
  await seeHeat(page);
  await tap(page, "Filters");
  await page.getByRole("checkbox", { name: "Beach party" }).click();
  await tap(page, "Apply");
  await seeText(page, "No venues match — reset filters");
  await tap(page, "Reset");
  await seeHeat(page);
  assert.equal(await page.getByTestId("filter-count").count(), 0);
});

browserTest("Check 12: clustering", async (t) => {
  const page = await openApp(t, await cityWith(t, venueGrid(400, 70)));
  const clusters = page.getByTestId("cluster");
  const clustered = async () =>
    (await clusters.allTextContents()).reduce((sum, count) => sum + Number(count), 0);
  await seeHeat(page);
  assert.equal(await clustered(), 400);
  await drag(page, page.getByTestId("map"), 30, 40);
  assert.equal(await clustered(), 400);
  assert.equal(await page.getByTestId("pin").count(), 0);
  await clusters.nth(5).click();
  await page.getByTestId("pin").first().waitFor();
});

browserTest("a cluster that cannot split lists its venues, and its sheet drags shut", async (t) => {
  const page = await openApp(t, await cityWith(t, [{ name: "Upstairs" }, { name: "Downstairs" }]));
  await page.getByTestId("cluster").click();
  await seeText(page, "Downstairs");
  await drag(page, page.getByRole("heading", { name: "2 venues" }), 0, 200);
  await page.getByRole("dialog").waitFor({ state: "detached" });
});

browserTest("outside every city, the map offers the nearest", async (t) => {
  const page = await openApp(t, await cityWith(t, venueGrid(10, 60)), {
    position: { lat: 49.44, lon: 1.1 },
  });
  await seeText(page, "Not live here yet");
  await tap(page, "Jump to nearest city");
  await seeHeat(page);
});

browserTest(
  "with location denied, the user picks a city, once, and sees no distances",
  async (t) => {
    const page = await openApp(t, await cityWith(t, venueGrid(10, 60)), { position: null });
    await tap(page, "Paris");
    await seeHeat(page);
    await page.reload();
    await seeHeat(page);
    assert.doesNotMatch(await page.getByTestId("busiest").textContent(), /\d\sk?m/);
  },
);

browserTest("the demo shows heat from anywhere, and Locate me leaves it", async (t) => {
  const server = await cityWith(t, venueGrid(10, 60), { demo: { cityId: "paris", ...BASTILLE } });
  await seeHeat(await openApp(t, server, { position: null }));
  const page = await openApp(t, server, { position: NEW_YORK });
  await seeHeat(page);
  await seeText(page, "Demo");
  await tap(page, "Locate me");
  await seeText(page, "Not live here yet");
});

browserTest(
  "when nothing is open, the map offers the first hour at which something is",
  async (t) => {
    const page = await openApp(
      t,
      await cityWith(t, venueGrid(3, 60), { now: FRIDAY_EVENING - 9 * HOUR }),
    );
    await tap(page, "See 17:00");
    await seeHour(page, "17:00");
    await seeHeat(page);
  },
);

for (const language of ["en", "fr", "uk"]) {
  browserTest(
    `the map's screens are accessible and whole at 320 wide, in ${language}`,
    async (t) => {
      const words = textsIn(language);
      const server = await cityWith(t, [
        { name: "Le Très Long Nom Du Bar Qui N'en Finit Pas", musicStyles: ["live"] },
      ]);
      const page = await openApp(t, server, {
        language,
        viewport: SMALL_PHONE,
        user: await server.signUp("ada"),
      });
      const visit = async (name, open) => {
        await open();
        await page.getByRole("dialog").waitFor();
        await auditScreen(page, name);
      };
      const close = () => tap(page, words.common.close);
      await seeHeat(page);
      await turnWheel(page, 1);
      await auditScreen(page, "map");
      await visit("filters", () => tap(page, words.filters.title));
      await close();
      await visit("cities", () => tap(page, cityNameIn(language, { name: "Paris" })));
      await close();
      await visit("detail", () => openVenue(page, "Le Très"));
      await tap(page, words.favourites.save);
      await visit("report", () => tap(page, words.report.title));
      await close();
      await close();
      await tap(page, words.tabs.Favourites, "tab");
      await auditScreen(page, "favourites");
    },
  );
}
