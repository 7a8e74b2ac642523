import assert from "node:assert/strict";
import { moveBy } from "../domain/geo.js";
import { BASTILLE, everyDay } from "../server/test/support/server.js";
import { SMALL_PHONE, browserTest, inFront, openApp, seeText, tap } from "./support/app.js";
import {
  cityWith,
  closeSheet,
  drag,
  listedVenues,
  openVenue,
  searchFor,
  seeHeat,
  seeHour,
  seePin,
  turnWheel,
  venueGrid,
  zoomBy,
} from "./support/map.js";

const NEW_YORK = { lat: 40.71, lon: -74 };
const SUNDAY_01_20 = Date.parse("2027-01-10T00:20:00Z");
const frontSheet = (page) => inFront(page, page.getByRole("dialog"));

browserTest(
  "search works offline, and marks the venue above its sheet until another is opened",
  async (t) => {
    const far = { name: "Le Cœur d’Or", ...moveBy(BASTILLE, 3000, -2000) };
    const page = await openApp(t, await cityWith(t, [...venueGrid(30, 60), far]), {
      viewport: SMALL_PHONE,
    });
    await seeHeat(page);
    await page.context().setOffline(true);
    await searchFor(page, "coeur d'or");
    await listedVenues(page).filter({ hasText: far.name }).click();
    await page.waitForFunction(() => {
      const { top, bottom } = document
        .querySelector('[data-testid="chosen"]')
        .getBoundingClientRect();
      return top > 100 && bottom < 568 * 0.34;
    });
    await closeSheet(page);
    await closeSheet(page);
    assert.equal(await page.getByTestId("name-above").textContent(), far.name);
  },
);

browserTest("the card that was pressed opens, though a live update takes its place", async (t) => {
  const server = await cityWith(t, venueGrid(12, 60));
  const page = await openApp(t, server);
  const first = page.getByTestId("busiest").getByRole("button").first();
  await first.getByText("Bar 6").hover();
  await page.mouse.down();
  for (const name of ["ada", "bea"])
    await server.report(await server.signUp(name), server.venues[0], 5);
  await first.getByText("Bar 0").waitFor();
  await page.mouse.up();
  assert.equal(await frontSheet(page).getAttribute("aria-label"), "Bar 6");

  await server.editVenue(await server.signUp("cleo", "curator"), server.venues[6], {
    status: "archived",
  });
  await seeText(page, "No longer listed");
  assert.equal(await page.getByLabel("Report crowd").count(), 0);
  await tap(page, "Close");
  await tap(page, "Busiest in view");
  await seeText(page, "Now · 11 venues");
  await listedVenues(page).first().getByText("Bar 0").waitFor();
});

browserTest(
  "after midnight hours are tonight's, and the wheel shows the whole night",
  async (t) => {
    const late = { name: "Le Tard", openingHours: everyDay("18:00", "02:30").slice(1) };
    const unknown = venueGrid(3, 60, () => ({ openingHours: [] }));
    const page = await openApp(t, await cityWith(t, [late, ...unknown], { now: SUNDAY_01_20 }), {
      viewport: SMALL_PHONE,
    });
    await openVenue(page, "Open until 02:30");
    await frontSheet(page).getByText("Open until 02:30").waitFor();
    await seeText(page, "Mon–Sat · tonight");
    await tap(page, "Close");
    const last = await page.getByTestId("night-hour").nth(12).boundingBox();
    await page.mouse.click(last.x + last.width / 2, last.y + 5);
    await seeHour(page, "13:00");
    await tap(page, "Paris Now");
    await turnWheel(page, 1);
    await seeText(page, "3 more have unknown hours");
  },
);

browserTest(
  "open-only before the clubs open offers their first hour, and the peak is a tap away",
  async (t) => {
    const page = await openApp(
      t,
      await cityWith(t, [{}, { name: "Le Dur", kind: "techno_club", openingHours: [] }]),
    );
    await seeHeat(page);
    await tap(page, "Filters");
    await seeText(page, "Music: none listed in this city yet");
    assert.equal(await page.getByRole("checkbox").count(), 8);
    await page.getByRole("checkbox", { name: "Techno club" }).click();
    await page.getByRole("switch").click();
    await tap(page, "Apply");
    await seeText(page, "No venues match — reset filters");
    await tap(page, "See 23:00");
    await seePin(page, "Le Dur", "mild");
    await tap(page, "Peak 02:00");
    await seePin(page, "Le Dur", "hot");
  },
);

browserTest("Locate me keeps a close zoom", async (t) => {
  const page = await openApp(t, await cityWith(t, [{ name: "Ici" }]));
  await seeHeat(page);
  await zoomBy(page, 4);
  await drag(page, page.getByTestId("map"), 0, 150);
  await tap(page, "Locate me");
  await page.waitForTimeout(1000);
  assert.equal(await page.getByTestId("name-right").textContent(), "Ici");
});

browserTest("the demo says that its position is pretend, and a chosen city lasts", async (t) => {
  const server = await cityWith(t, venueGrid(10, 60), { demo: { cityId: "paris", ...BASTILLE } });
  const page = await openApp(t, server, { position: NEW_YORK });
  await page.getByRole("img", { name: "Pretend position" }).waitFor();
  await tap(page, "Paris");
  await tap(page, "Kyiv");
  await page.reload();
  await page.getByRole("button", { name: "Kyiv" }).waitFor();
});

browserTest(
  "far from every city the wheel names whose time it shows, and Apply moves nothing",
  async (t) => {
    const server = await cityWith(t, [{ cityId: "los-angeles", lat: 34.05, lon: -118.25 }]);
    const page = await openApp(t, server, { position: NEW_YORK });
    await seeText(page, "Los Angeles");
    await tap(page, "Filters");
    await tap(page, "Apply");
    await page.waitForTimeout(500);
    await seeText(page, "Not live here yet");
  },
);

browserTest("a slow first fix is waited for in words, and closes the city picker", async (t) => {
  const page = await openApp(t, await cityWith(t, venueGrid(10, 60)), {
    before: () => {
      const held = new Promise((resolve) => (window.releaseFix = resolve));
      for (const name of ["getCurrentPosition", "watchPosition"]) {
        const real = navigator.geolocation[name].bind(navigator.geolocation);
        navigator.geolocation[name] = (...given) => held.then(() => real(...given));
      }
    },
  });
  await seeText(page, "Finding where you are…");
  await page.getByRole("button", { name: "Choose a city" }).last().click();
  await seeText(page, "Kyiv");
  await page.evaluate(() => window.releaseFix());
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await seeHeat(page);
});

browserTest("hours with an open end name no closing time", async (t) => {
  const openingHours = [{ weekday: 5, open: "19:00", close: "02:00", openEnd: true }];
  const page = await openApp(t, await cityWith(t, [{ name: "Le Phare", openingHours }]));
  await openVenue(page, "Le Phare");

  await seeText(page, "from 19:00");
  const sheet = await page.getByRole("dialog").textContent();
  assert.match(sheet, /Open from 19:00/);
  assert.doesNotMatch(sheet, /02:00/);
});
