import assert from "node:assert/strict";
import { openApp, seeText } from "./support/app.js";
import { seeHeat } from "./support/map.js";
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
