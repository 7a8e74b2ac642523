import {
  eventually,
  goOffline,
  launch,
  phone,
  relaunch,
  see,
  seeNo,
  setScene,
  settle,
  skip,
  tap,
  type,
} from "./support/app";
import { BASTILLE, server } from "./support/server";

const MESSAGE = "The map could show more bars";
const UNCONFIRMED = /^Couldn't confirm/;
const countOf = async (table) => (await server.rowsOf(table)).length;

async function signedIn(options) {
  const scene = await setScene(options);
  await launch({ user: scene.user });
  await see("Le Renard");
  return scene;
}

test("feedback whose answer is lost is stored once, and the retry succeeds", async () => {
  await signedIn();
  await tap("Profile", "Feedback");
  await type("Message", MESSAGE);
  phone.network.spoil("lost", /POST/);
  await tap("Send feedback");
  await see(UNCONFIRMED);
  phone.network.mend();
  await tap("Send feedback");
  await see("Thanks for your feedback");
  expect(await countOf("feedback")).toBe(1);

  await type("Message", MESSAGE);
  await tap("Send feedback");
  await eventually(async () => expect(await countOf("feedback")).toBe(2));
});

test("a report whose answer is lost can be sent again from a step away", async () => {
  await signedIn();
  phone.network.spoil("lost", /POST/);
  await tap("Le Renard", "Report crowd", "Busy", "Submit");
  await see(UNCONFIRMED);
  phone.network.mend();
  phone.device.position = { ...BASTILLE, lat: BASTILLE.lat + 0.0001 };
  await tap("Submit");
  await see("Thanks, your report is in");
  expect(await countOf("reports")).toBe(1);
});

test("a report waits past 10 s for a fix that is good enough", async () => {
  await signedIn();
  phone.device.accuracy = 900;
  await tap("Le Renard", "Report crowd", "Busy", "Submit");
  await settle();
  await skip(12_000);
  phone.device.accuracy = 65;
  phone.device.sendFix();
  await see("Thanks, your report is in");
});

test("an account whose deletion went unanswered is said to be deleted", async () => {
  await signedIn();
  phone.network.spoil("lost", /DELETE/);
  await tap("Profile", "Delete account", "Delete for good");
  await see("Your account has been deleted");
  await see("You’re browsing as a guest");
  await seeNo(/session has ended/);
});

test("a Wi-Fi portal's page is taken for no answer, and wipes nothing", async () => {
  await signedIn();
  await tap("Le Renard", "Add to favourites", "Report crowd", "Busy");
  await settle();
  phone.network.spoil("portal");
  await tap("Submit");
  await see("You're offline");
  await tap("Close", "Close", "Favourites");
  await settle();
  await see("Le Renard");
  expect(await countOf("reports")).toBe(0);
});

test("signing out offline ends the session at the next contact, even after a restart", async () => {
  await signedIn();
  await goOffline();
  await tap("Profile", "Sign out");
  await settle();
  expect(await countOf("sessions")).toBe(1);
  await relaunch();
  await eventually(async () => expect(await countOf("sessions")).toBe(0));
});

test("of quick taps on the heart the last wins, and a failed one is rolled back", async () => {
  await signedIn();
  let release;
  phone.network.spoil(new Promise((resolve) => (release = resolve)), /PUT/);
  await tap("Le Renard", "Add to favourites", "Remove from favourites");
  await settle();
  release();
  await eventually(() => expect(phone.network.calls).toContain("DELETE /favourites/v1"));
  await settle();
  expect(await countOf("favourites")).toBe(0);

  await tap("Add to favourites");
  await eventually(async () => expect(await countOf("favourites")).toBe(1));
  await settle();
  await goOffline();
  await tap("Remove from favourites");
  await see("You're offline");
  await seeNo("Add to favourites");
});

test("the vote follows the server, when its answer is lost or it is moved elsewhere", async () => {
  const { user } = await signedIn();
  phone.network.spoil("lost", /PUT/);
  await tap("Cities", "Vote for Lyon");
  await see("France · 1 vote · Your vote");
  await server.call("PUT", "/vote", { ...user, body: { cityId: "berlin" } });
  await tap("Map", "Cities");
  await see("Germany · 1 vote · Your vote");
});

test("a guest who taps the heart offline is told so", async () => {
  await setScene();
  await launch();
  await tap("Le Renard");
  await goOffline();
  await tap("Add to favourites");
  await see("You're offline");
  await seeNo("E-mail");
});

test("a portal's page does not pass for a write's empty answer", async () => {
  await signedIn();
  phone.network.spoil("portal");
  await tap("Le Renard", "Add to favourites");
  await see("You're offline");
});

test("a slow call raises the banner, and a socket that comes back fetches what it missed", async () => {
  const { user, venue } = await signedIn({ role: "curator" });
  phone.network.spoil(new Promise(() => {}));
  await see("Last updated 21:10");
  await server.editVenue(user, venue, { name: "Le Loup" });
  phone.network.mend();
  await skip(8000);
  await see("Le Loup");
});
