import assert from "node:assert/strict";
import { PASSWORD, startServer } from "../server/test/support/server.js";
import { SMALL_PHONE, browserTest, fill, inFront, openApp, tap } from "./support/app.js";

/** Taps a button, and the same spot again the moment that `next` shows, however slow the machine. */
async function doubleTap(page, name, next) {
  const button = inFront(page, page.getByRole("button", { name }));
  await button.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const press = () => page.mouse.down().then(() => page.mouse.up());
  await press();
  while ((await inFront(page, next).count()) === 0) await page.clock.runFor(2);
  await page.clock.runFor(250);
  await press();
  await page.clock.runFor(1000);
  await page.clock.resume();
  assert.ok(await inFront(page, next).first().isVisible(), `after ${name}`);
}

for (const [size, viewport] of [["large"], ["small", SMALL_PHONE]]) {
  browserTest(`no second tap reaches the screen behind, on a ${size} phone`, async (t) => {
    const server = await startServer(t);
    await server.addVenues([{ name: "Le Renard" }]);
    const page = await openApp(t, server, { fresh: true, viewport, ownClock: true });
    const map = page.getByRole("slider");
    const signOut = page.getByRole("button", { name: "Sign out" });
    async function fillIn() {
      await fill(page, "E-mail", "ada@example.org");
      await fill(page, "Password", PASSWORD);
    }

    await tap(page, "Next");
    await doubleTap(page, "Next", page.getByText("Get started"));
    await doubleTap(page, "Get started", page.getByRole("button", { name: "Filters" }));
    await page.getByTestId("pin").waitFor();
    await doubleTap(page, "Filters", page.getByRole("dialog"));
    await doubleTap(page, "Apply", map);

    await tap(page, "Profile", "tab");
    await doubleTap(page, "Sign in", page.getByText("Create an account"));
    await tap(page, "Create an account");
    await fill(page, "Name", "Ada");
    await fillIn();
    await doubleTap(page, "Create account", signOut);
    await signOut.click();
    await tap(page, "Sign in");
    await fillIn();
    await doubleTap(page, "Sign in", signOut);
  });
}
