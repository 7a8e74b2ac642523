import assert from "node:assert/strict";
import { metresBetween } from "#domain/geo.js";
import { replaceAddresses } from "../server/geocoder/store.js";
import { rowsOf } from "../server/test/support/answers.js";
import { IDEA } from "../server/test/support/routes.js";
import { browserTest, inFront, seeText, tap } from "./support/app.js";
import {
  ADDRESS,
  DOOR,
  field,
  findAddress,
  openList,
  row,
  startWithCurator,
} from "./support/console.js";

const period = (weekday, open = "18:00", close = "02:00") => ({ weekday, open, close });
const timeField = (page, day, end) =>
  page.getByRole("group", { name: day }).getByRole("textbox", { name: end });
const weekOf = ({ openingHours }) => openingHours.toSorted((a, b) => a.weekday - b.weekday);

/** One curator has a venue's form open, and another can save `meanwhile`. */
async function openForm(t, fields) {
  const { server, user, storedVenues } = await startWithCurator(t);
  await server.addVenues([
    { name: "Le Motel", openingHours: [period(2), period(4), period(6)], ...fields },
  ]);
  const colleague = await server.signUp("colin", "curator");
  const page = await openList(t, server, user, "Venues");
  await row(page, "Le Motel").click();
  const stored = async () => (await storedVenues())[0];
  return {
    ...{ page, server, stored },
    meanwhile: async (changes) => server.editVenue(colleague, await stored(), changes),
    async save() {
      await tap(page, "Save");
      await seeText(page, "Venue saved");
      return stored();
    },
  };
}

browserTest("two curators' traits merge by value, and their hours by day", async (t) => {
  const { page, meanwhile, save } = await openForm(t);
  await meanwhile({
    musicStyles: ["jazz"],
    openingHours: [period(1, "20:00"), period(2), period(6, "18:00", "04:00")],
  });
  await tap(page, "Rock", "checkbox");
  await timeField(page, "Tuesday", "Opens").fill("17");
  await tap(page, "Sunday: add hours");
  await tap(page, "Save");

  await page.getByText("The form now has their changes and yours").waitFor();
  assert.equal(await timeField(page, "Monday", "Opens").inputValue(), "20:00");
  assert.equal(await timeField(page, "Saturday", "Closes").inputValue(), "04:00");
  assert.equal(await timeField(page, "Thursday", "Opens").count(), 0);
  const venue = await save();
  assert.deepEqual(venue.musicStyles, ["jazz", "rock"]);
  assert.deepEqual(weekOf(venue), [
    period(0),
    period(1, "20:00"),
    period(2, "17:00"),
    period(6, "18:00", "04:00"),
  ]);
});

browserTest(
  "what both changed is shown and asked about, and nothing is saved until then",
  async (t) => {
    const { page, meanwhile, stored, save } = await openForm(t);
    await meanwhile({
      name: "Le Motel Bleu",
      openingHours: [period(2), period(4), period(6, "21:00")],
    });
    await field(page, "Name").fill("Le Grand Motel");
    await timeField(page, "Saturday", "Opens").fill("19");
    await tap(page, "Save");
    await seeText(page, "Theirs: 21:00–02:00");
    await tap(page, "Save");
    await tap(page, "Archive venue");
    await tap(page, "Archive");
    await seeText(page, "Venue archived");
    assert.equal((await stored()).name, "Le Motel Bleu");

    await page
      .getByRole("group", { name: "Name" })
      .getByRole("button", { name: "Keep mine" })
      .click();
    await tap(page, "Use theirs");
    const venue = await save();
    assert.deepEqual([venue.name, weekOf(venue).at(-1)], ["Le Grand Motel", period(6, "21:00")]);
  },
);

browserTest("after removing a period and archiving, the form shows what it saves", async (t) => {
  const openEnded = { ...period(6, "21:00"), openEnd: true };
  const { page, save } = await openForm(t, {
    openingHours: [period(2), period(4, "20:00"), openEnded],
  });
  await timeField(page, "Saturday", "Closes").fill("3");
  await timeField(page, "Saturday", "Closes").clear();
  await tap(page, "Tuesday: remove these hours");
  await tap(page, "Archive venue");
  await tap(page, "Archive");
  await seeText(page, "Venue archived");

  assert.equal(await timeField(page, "Thursday", "Opens").inputValue(), "20:00");
  assert.deepEqual(weekOf(await save()), [period(4, "20:00"), openEnded]);
});

const CLICHY = { lat: 48.885, lon: 2.326 };
const knowClichy = (server) =>
  replaceAddresses(server.db, "paris", [{ number: "5", street: "Avenue de Clichy", ...CLICHY }]);

for (const [answer, pin] of [
  ["Find on map", CLICHY],
  ["The pin is right", DOOR],
]) {
  browserTest(`a changed address is saved only after "${answer}"`, async (t) => {
    const { page, server, stored, save } = await openForm(t, { address: ADDRESS, ...DOOR });
    await knowClichy(server);
    await field(page, "Address").fill("5 avenue de Clichy");
    await tap(page, "Save");
    const question = page.getByText("The address has changed");
    await question.waitFor();
    assert.equal((await stored()).address, ADDRESS);

    await tap(page, answer);
    await question.waitFor({ state: "detached" });
    assert.ok(metresBetween(await save(), pin) < 1);
  });
}

browserTest("only an exact match places the pin, and any other says how it differs", async (t) => {
  const { server, user } = await startWithCurator(t);
  const page = await openList(t, server, user, "Venues");
  await row(page, "Add a venue").click();

  for (const [typed, remark] of [
    ["220 rue de Lappe", "Not the number you typed"],
    ["12 rue de Lappe, Montreuil", "May be in another town"],
  ]) {
    await findAddress(page, `${ADDRESS}, Paris`);
    await seeText(page, "The pin is here");
    await findAddress(page, typed);
    await seeText(page, remark);
    await page.getByTestId("venue-pin").waitFor({ state: "detached" });
  }
});

browserTest("a time is read when its field is left", async (t) => {
  const { page, save } = await openForm(t);
  const opens = timeField(page, "Tuesday", "Opens");
  await opens.click();
  await page.waitForFunction(() => document.activeElement.selectionStart === 0);
  for (const key of ["Home", "ArrowRight", "Delete", "9"]) await page.keyboard.press(key);
  for (const [day, typed] of Object.entries({
    Tuesday: "200",
    Thursday: "130",
    Saturday: "2h30",
  })) {
    await timeField(page, day, "Closes").clear();
    await timeField(page, day, "Closes").pressSequentially(typed);
  }

  assert.equal(await timeField(page, "Thursday", "Closes").inputValue(), "01:30");
  assert.deepEqual(weekOf(await save()), [
    period(2, "19:00"),
    period(4, "18:00", "01:30"),
    period(6, "18:00", "02:30"),
  ]);
});

browserTest("a refused Save scrolls to its field", async (t) => {
  const { server, user } = await startWithCurator(t);
  const page = await openList(t, server, user, "Venues");
  async function saveAndSee(text) {
    await field(page, "Name").click();
    await tap(page, "Save");
    const problem = await page.getByText(text).elementHandle();
    await page.waitForFunction(
      (node) => node.getBoundingClientRect().bottom < innerHeight - 120,
      problem,
    );
  }
  await row(page, "Add a venue").click();
  await field(page, "Name").fill("Le Motel");
  await findAddress(page, ADDRESS);
  await seeText(page, "The pin is here");
  await saveAndSee("Choose one of these");

  await tap(page, "Lounge", "radio");
  await tap(page, "Saturday: add hours");
  await timeField(page, "Saturday", "Closes").fill("99");
  await saveAndSee("Use 00:00 to 23:59");
});

browserTest(
  "two curators' edits of a candidate both last, and a clash is shown first",
  async (t) => {
    const { server, user } = await startWithCurator(t);
    const meanwhile = (body) => server.call("PATCH", "/curator/cities/lyon", { ...user, body });
    const page = await openList(t, server, user, "Candidate cities");
    await row(page, "Lyon").click();
    await meanwhile({ country: "BE" });
    await field(page, "City name").fill("Liège");
    await tap(page, "Save");
    await seeText(page, "Belgium · 0 votes ID: lyon");

    await row(page, "Liège").click();
    await meanwhile({ name: "Namur" });
    await field(page, "City name").fill("Gand");
    await tap(page, "Save");
    await page.getByText("has saved this city as Namur (BE)").waitFor();
    await tap(page, "Save");
    await row(page, "Gand").waitFor();
  },
);

browserTest("venues are listed by name, and an inbox card opens its own", async (t) => {
  const { server, user } = await startWithCurator(t);
  const venues = await server.addVenues([
    { name: "Zinc" },
    { name: "Écluse" },
    { name: "Zinc", address: ADDRESS },
  ]);
  await server.call("POST", "/feedback", { ...user, body: { ...IDEA, venueId: venues[2].id } });
  const page = await openList(t, server, user, "Venues");
  await seeText(page, "3 venues");
  assert.deepEqual(await inFront(page, page.getByText(/^(Zinc|Écluse)$/)).allTextContents(), [
    "Écluse",
    "Zinc",
    "Zinc",
  ]);

  await inFront(page, page.getByRole("button", { name: "Back", exact: true })).click();
  await tap(page, "Feedback inbox");
  await row(page, `${ADDRESS} · Paris`).click();
  assert.equal(await field(page, "Address").inputValue(), ADDRESS);
});

async function saveAndLoseTheAnswer(page) {
  await page.route(/curator\/venues(\/\w+)?$/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await tap(page, "Save");
  await page.getByText("Couldn't confirm").waitFor();
}

browserTest("what is changed after a lost answer is saved, to the same venue", async (t) => {
  const { page, server, save } = await openForm(t);
  await tap(page, "Jazz", "checkbox");
  await saveAndLoseTheAnswer(page);
  await tap(page, "Jazz", "checkbox");
  assert.deepEqual((await save()).musicStyles, []);

  await tap(page, "Add a venue");
  await field(page, "Name").fill("Le Neuf");
  await findAddress(page, ADDRESS);
  await seeText(page, "The pin is here");
  await tap(page, "Lounge", "radio");
  await saveAndLoseTheAnswer(page);
  await tap(page, "Rock", "checkbox");
  await tap(page, "Save");
  await seeText(page, "2 venues");
  assert.equal(
    (await rowsOf(server.db, "venues")).find(({ name }) => name === "Le Neuf").musicStyles,
    '["rock"]',
  );
});
