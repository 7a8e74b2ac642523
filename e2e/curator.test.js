import assert from "node:assert/strict";
import { metresBetween, moveBy } from "#domain/geo.js";
import { LOCALES } from "#domain/inputs.js";
import { BASTILLE } from "../server/test/support/server.js";
import {
  SMALL_PHONE,
  auditScreen,
  browserTest,
  inFront,
  openApp,
  seeText,
  tap,
} from "./support/app.js";
import {
  ADDRESS,
  DOOR,
  field,
  findAddress,
  openList,
  row,
  startWithCurator,
} from "./support/console.js";
import { textsIn } from "./support/texts.js";

const pins = (page) => page.getByTestId("pin");

async function dragPin(page) {
  await page.getByTestId("venue-pin").hover();
  const { x, y } = await page.getByTestId("venue-pin").boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 80, y - 20, { steps: 5 });
  await page.mouse.up();
}

browserTest(
  "Check 11: a venue is pinned at its address, and leaves the map when archived",
  async (t) => {
    const { server, user, storedVenues } = await startWithCurator(t);
    const page = await openList(t, server, user, "Venues");
    await seeText(page, "This city has no venues yet");
    await row(page, "Add a venue").click();
    await field(page, "Name").fill("Le Balajo");
    await findAddress(page, ADDRESS);
    await page.getByTestId("venue-pin").waitFor();
    await tap(page, "Nightclub", "radio");
    await tap(page, "Latin", "checkbox");
    await tap(page, "Friday: add hours");
    await tap(page, "Friday: add hours");
    await field(page, "Opens").first().fill("930");
    await field(page, "Closes").first().fill("14");
    await field(page, "Opens").last().clear();
    await field(page, "Opens").last().pressSequentially("2030");
    await tap(page, "Save");
    await seeText(page, "1 venue");

    const [venue] = await storedVenues();
    assert.ok(metresBetween(venue, DOOR) < 1);
    assert.deepEqual([venue.kind, venue.musicStyles], ["nightclub", ["latin"]]);
    assert.deepEqual(venue.openingHours, [
      { weekday: 5, open: "09:30", close: "14:00" },
      { weekday: 5, open: "20:30", close: "02:00" },
    ]);
    const goer = await openApp(t, server);
    await pins(goer).waitFor();

    await row(page, "Le Balajo").click();
    await tap(page, "Archive venue");
    await tap(page, "Archive");
    await pins(goer).waitFor({ state: "detached" });
    await row(page, "Archived · Nightclub").click();
    await tap(page, "Restore venue");
    await pins(goer).waitFor();
  },
);

browserTest("an edit over someone else's is refused, then keeps both", async (t) => {
  const { server, user, storedVenues } = await startWithCurator(t);
  const [venue] = await server.addVenues([{ name: "Le Motel" }]);
  const page = await openList(t, server, user, "Venues");
  await row(page, "Le Motel").click();
  await field(page, "Name").fill("Le Grand Motel");
  await server.editVenue(await server.signUp("colin", "curator"), venue, { kind: "lounge" });
  await tap(page, "Save");
  await page.getByText("Someone else edited this venue").waitFor();
  await page.getByRole("radio", { name: "Lounge", checked: true }).waitFor();
  assert.equal(await field(page, "Name").inputValue(), "Le Grand Motel");

  const sending = page.waitForRequest((request) => request.method() === "PATCH");
  await tap(page, "Save");
  assert.deepEqual(Object.keys((await sending).postDataJSON()), ["name", "updatedAt"]);
  await seeText(page, "Venue saved");
  const [{ name, kind }] = await storedVenues();
  assert.deepEqual([name, kind], ["Le Grand Motel", "lounge"]);
});

browserTest("a dragged pin survives another search and a save that fails offline", async (t) => {
  const { server, user, storedVenues } = await startWithCurator(t);
  const page = await openList(t, server, user, "Venues");
  await row(page, "Add a venue").click();
  await findAddress(page, "3 impasse Introuvable");
  await page.getByText("Address not found").waitFor();
  await findAddress(page, ADDRESS);
  await seeText(page, "The pin is here");
  await dragPin(page);
  await tap(page, "Find on map");
  await seeText(page, "Move the pin here");
  await field(page, "Name").fill("La Cour");
  await tap(page, "Lounge", "radio");

  await page.context().setOffline(true);
  await tap(page, "Save");
  await seeText(page, "You're offline");
  await page.context().setOffline(false);
  await inFront(page, page.getByText("Last updated")).waitFor({ state: "detached" });
  await tap(page, "Save");
  await seeText(page, "Venue saved");
  assert.ok(metresBetween((await storedVenues())[0], DOOR) > 10);
});

browserTest(
  "the list searches 2,500 venues, and the form says when a city has no addresses",
  async (t) => {
    const { server, user } = await startWithCurator(t);
    await server.addVenues(
      Array.from({ length: 2500 }, (_, at) => ({
        name: `Café ${at}`,
        ...moveBy(BASTILLE, at, at),
      })),
    );
    const page = await openList(t, server, user, "Venues");
    await seeText(page, "2500 venues");
    assert.ok((await row(page, "Café").count()) < 50, "only the rows in view are drawn");
    await field(page, "Search by name or address").fill("cafe 2499");
    await seeText(page, "1 venue");
    await tap(page, "Kyiv", "radio");
    await tap(page, "Clear search");
    await row(page, "Add a venue").click();
    await findAddress(page, "вул. Хрещатик 1");
    await page.getByText("This city has no addresses loaded").waitFor();
    await tap(page, "Back");
    await tap(page, "Discard");
    await seeText(page, "This city has no venues yet");
  },
);

browserTest("a status set in the inbox reaches the sender", async (t) => {
  const { server, user } = await startWithCurator(t);
  const { token } = await server.signUp("gus");
  await server.call("POST", "/feedback", {
    token,
    body: { category: "idea", text: "Show the queue at the door" },
  });
  const page = await openList(t, server, user, "Feedback inbox");
  await seeText(page, "Show the queue at the door");
  const saving = page.waitForResponse((response) => response.request().method() === "PATCH");
  await tap(page, "Seen", "radio");
  await saving;
  await page.getByRole("radio", { name: "Seen", checked: true }).waitFor();
  assert.equal((await server.call("GET", "/feedback", { token })).body.feedback[0].status, "seen");
});

browserTest("a candidate city is added, shows its votes, is renamed and removed", async (t) => {
  const { server, user } = await startWithCurator(t);
  const page = await openList(t, server, user, "Candidate cities");
  await page.getByRole("button", { name: "Add a city" }).first().click();
  await field(page, "City name").fill("Tbilissi");
  await tap(page, "Save");
  await seeText(page, "Use a country’s code, such as DE");
  await field(page, "Country code (2 letters)").fill("ge");
  await tap(page, "Save");
  await row(page, "Tbilissi").click();

  const { id } = (await server.call("GET", "/cities")).body.cities.find(
    ({ name }) => name === "Tbilissi",
  );
  await server.call("PUT", "/vote", { token: user.token, body: { cityId: id } });
  await field(page, "City name").fill("Tbilisi");
  await tap(page, "Save");
  await seeText(page, `Georgia · 1 vote ID: ${id}`);
  await row(page, "Tbilisi").click();
  await tap(page, "Remove city");
  await tap(page, "Remove");
  await seeText(page, "City removed");
  await page.getByText("Tbilisi").first().waitFor({ state: "detached" });
});

for (const language of LOCALES) {
  browserTest(`the console is accessible and fits a small phone in ${language}`, async (t) => {
    const { curator, profile, common, tabs } = textsIn(language);
    const { server, user } = await startWithCurator(t);
    const [venue] = await server.addVenues([
      { name: "Le Comptoir Général du Faubourg Saint-Antoine", address: ADDRESS },
    ]);
    const post = (path, body) => server.call("POST", path, { token: user.token, body });
    await post("/feedback", {
      category: "venue_wrong",
      text: "It closes at midnight now",
      venueId: venue.id,
    });
    await post("/proposals", { text: "Ivano-Frankivsk" });
    await post("/curator/cities", { name: "Aix-en-Provence", country: "FR" });
    const page = await openApp(t, server, { user, language, viewport: SMALL_PHONE });
    const back = () =>
      inFront(page, page.getByRole("button", { name: common.back, exact: true })).click();
    async function audit(name, text) {
      await seeText(page, text);
      await auditScreen(page, name);
    }
    await tap(page, tabs.Profile, "tab");

    await tap(page, profile.curator.venues);
    await audit("venues", venue.name);
    await row(page, venue.name).click();
    await tap(page, curator.place.find);
    await audit("venue form", curator.place.movePinHere);
    await back();
    await tap(page, curator.venues.add);
    await tap(page, curator.save);
    await audit("venue form with errors", curator.place.pinMissing);
    await back();
    await back();

    await tap(page, profile.curator.inbox);
    await audit("inbox", "It closes at midnight now");
    await back();
    await tap(page, profile.curator.proposals);
    await audit("proposals", "Ivano-Frankivsk");
    await back();
    await tap(page, profile.curator.candidates);
    await audit("candidates", "Aix-en-Provence");
    await row(page, "Aix-en-Provence").click();
    await audit("candidate form", curator.candidate.remove);
  });
}
