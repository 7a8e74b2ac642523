import assert from "node:assert/strict";
import { LOCALES } from "../domain/inputs.js";
import { rowsOf } from "../server/test/support/answers.js";
import { PASSWORD, startServer } from "../server/test/support/server.js";
import {
  SMALL_PHONE,
  auditScreen,
  browserTest,
  fill,
  inFront,
  openApp,
  seeText,
  tap,
} from "./support/app.js";
import { textsIn } from "./support/texts.js";

const MESSAGE = "The map could show more bars!!";

const seeVotes = (page, city, line) =>
  page.getByRole("group", { name: city }).getByText(line, { exact: true }).waitFor();

const confirm = (page, name) => page.getByRole("dialog").getByRole("button", { name }).click();

async function openTab(t, tab) {
  const server = await startServer(t);
  await server.addVenues([{ name: "Le Renard" }]);
  const user = await server.signUp("ada");
  const page = await openApp(t, server, { user });
  await tap(page, tab, "tab");
  return { server, user, page };
}

browserTest("Check 8: city vote", async (t) => {
  const server = await startServer(t);
  for (const name of ["bea", "cy", "dan", "eve"]) {
    await server.call("PUT", "/vote", {
      ...(await server.signUp(name)),
      body: { cityId: "berlin" },
    });
  }
  const page = await openApp(t, server, { user: await server.signUp("ada") });
  await tap(page, "Cities", "tab");
  await seeVotes(page, "Berlin", "Germany · 4 votes");
  await seeVotes(page, "Lyon", "France · 0 votes");

  await tap(page, "Vote for Berlin");
  await seeVotes(page, "Berlin", "Germany · 5 votes · Your vote");
  await tap(page, "Vote for Lyon");
  await seeVotes(page, "Berlin", "Germany · 4 votes");
  await seeVotes(page, "Lyon", "France · 1 vote · Your vote");
  await tap(page, "Withdraw my vote");
  await seeVotes(page, "Lyon", "France · 0 votes");
});

browserTest("Check 10: feedback", async (t) => {
  const { server, page } = await openTab(t, "Profile");
  await tap(page, "Feedback");
  await seeText(page, "Nothing sent yet");
  await fill(page, "Message", MESSAGE.slice(0, 9));
  await tap(page, "Send feedback");
  await seeText(page, "Use 10 to 1,000 characters.");
  assert.deepEqual(await rowsOf(server.db, "feedback"), []);

  await fill(page, "Message", MESSAGE);
  await seeText(page, "At least 10 characters.");
  await fill(page, "Venue (optional)", "renard");
  await inFront(page, page.getByRole("button", { name: "Le Renard" })).click();
  await tap(page, "Send feedback");
  await seeText(page, "Open");
  await seeText(page, MESSAGE);
  await seeText(page, "05:10 · Le Renard");
  await tap(page, "Send feedback");
  await seeText(page, "Use 10 to 1,000 characters.");

  await tap(page, "Delete");
  await confirm(page, "Delete");
  await seeText(page, "Nothing sent yet");
  assert.deepEqual(await rowsOf(server.db, "feedback"), []);
});

browserTest(
  "feedback written offline is refused, and is not lost without a question",
  async (t) => {
    const { server, page } = await openTab(t, "Profile");
    await tap(page, "Feedback");
    await fill(page, "Message", MESSAGE);
    await page.context().setOffline(true);
    await tap(page, "Send feedback");
    await seeText(page, "You're offline");

    await tap(page, "Back");
    await confirm(page, "Keep editing");
    assert.equal(await page.getByLabel("Message").inputValue(), MESSAGE);
    await tap(page, "Back");
    await confirm(page, "Discard");
    await seeText(page, "Sign out");
    assert.deepEqual(await rowsOf(server.db, "feedback"), []);
  },
);

browserTest("a guest's action resumes after signing in, unless they backed out", async (t) => {
  const server = await startServer(t);
  const { email } = await server.signUp("ada");
  const page = await openApp(t, server);
  await tap(page, "Cities", "tab");
  await tap(page, "Vote for Lyon");
  await tap(page, "Back");
  await tap(page, "Profile", "tab");
  await tap(page, "Sign in");
  await tap(page, "Create an account");
  await fill(page, "Name", "Bea");
  await fill(page, "E-mail", email);
  await fill(page, "Password", PASSWORD);
  await tap(page, "Create account");
  await seeText(page, "This e-mail already has an account");
  await fill(page, "E-mail", "bea@example.test");
  await tap(page, "Create account");
  await tap(page, "Sign out");
  assert.deepEqual(await rowsOf(server.db, "votes"), []);

  await tap(page, "Cities", "tab");
  await tap(page, "Propose a city");
  await fill(page, "E-mail", email);
  await fill(page, "Password", "not the password");
  await tap(page, "Sign in");
  await seeText(page, "Wrong e-mail or password");
  await fill(page, "Password", PASSWORD);
  await tap(page, "Sign in");
  await fill(page, "City", "Porto");
  await tap(page, "Send proposal");
  await seeText(page, "Vote for next city");
  assert.equal((await rowsOf(server.db, "proposals"))[0].text, "Porto");
});

browserTest("an account is deleted only after a confirmation", async (t) => {
  const { server, user, page } = await openTab(t, "Profile");
  await tap(page, "Delete account");
  await confirm(page, "Cancel");
  assert.equal((await server.call("GET", "/me", user)).status, 200);

  await tap(page, "Delete account");
  await confirm(page, "Delete for good");
  await seeText(page, "You’re browsing as a guest");
  assert.deepEqual(await rowsOf(server.db, "users"), []);
  assert.equal(await page.evaluate(() => localStorage.getItem("session-token")), null);
});

browserTest("a 401 clears the token and returns to Profile with a sign-in prompt", async (t) => {
  const { server, user, page } = await openTab(t, "Cities");
  await tap(page, "Propose a city");
  await fill(page, "City", "Porto");
  await server.call("POST", "/auth/logout", user);
  await tap(page, "Send proposal");
  await seeText(page, "Your session has ended. Sign in again.");
  assert.equal(await page.evaluate(() => localStorage.getItem("session-token")), null);
});

browserTest("the introduction can be replayed and the language changed", async (t) => {
  const { page } = await openTab(t, "Profile");
  await tap(page, "Replay the introduction");
  await tap(page, "Skip");
  await tap(page, "Français", "radio");
  await page.reload();
  await tap(page, "Villes", "tab");
});

for (const language of LOCALES) {
  browserTest(
    `account screens are accessible and unclipped at 320 wide: ${language}`,
    async (t) => {
      const { onboarding, auth, profile, cities, proposal, feedback, dialogs, tabs, common } =
        textsIn(language);
      const server = await startServer(t);
      await server.addVenues([{ name: "Le Renard" }]);
      const user = await server.signUp("a-curator-with-a-rather-long-address", "curator");
      await server.call("PUT", "/vote", { ...user, body: { cityId: "lyon" } });
      await server.call("POST", "/feedback", {
        ...user,
        body: { category: "venue_wrong", text: MESSAGE },
      });
      const page = await openApp(t, server, { language, viewport: SMALL_PHONE, fresh: true });
      async function audit(text) {
        await seeText(page, text);
        await auditScreen(page, text);
      }

      for (const topic of ["heat", "filters", "wheel"]) {
        await audit(onboarding[topic].title);
        await tap(page, topic === "wheel" ? onboarding.start : onboarding.next);
      }
      await tap(page, tabs.Profile, "tab");
      await audit(profile.guest);
      await tap(page, auth.signIn.submit);
      await tap(page, auth.register.offer);
      await tap(page, auth.register.submit);
      await audit(auth.nameError);
      await tap(page, auth.signIn.offer);
      await audit(auth.register.offer);
      await fill(page, auth.email, user.email);
      await fill(page, auth.password, PASSWORD);
      await tap(page, auth.signIn.submit);
      await audit(profile.curator.title);
      await tap(page, profile.delete);
      await audit(profile.deleteTitle);
      await confirm(page, dialogs.cancel);
      await tap(page, feedback.title);
      await audit(feedback.statuses.open);
      await tap(page, common.back);
      await tap(page, tabs.Cities, "tab");
      await audit(cities.withdraw);
      await tap(page, proposal.title);
      await audit(proposal.detail);
    },
  );
}

browserTest("a venue typed but not tapped is linked, or asked for", async (t) => {
  const { server, page } = await openTab(t, "Profile");
  await tap(page, "Feedback");
  await fill(page, "Message", MESSAGE);
  await fill(page, "Venue (optional)", "ren");
  await tap(page, "Send feedback");
  await seeText(page, "Choose the venue from the list, or clear this field.");
  assert.deepEqual(await rowsOf(server.db, "feedback"), []);

  await fill(page, "Venue (optional)", "le renard ");
  await tap(page, "Send feedback");
  await seeText(page, "05:10 · Le Renard");

  await server.db.updateTable("feedback").set({ status: "seen" }).execute();
  await tap(page, "Refresh");
  await seeText(page, "Seen");
});
