import { changeUser } from "../server/accounts/users.js";
import { PASSWORD, startServer } from "../server/test/support/server.js";
import { browserTest, fill, openApp, seeText, tap } from "./support/app.js";
import { textsIn } from "./support/texts.js";

async function openSignIn(t) {
  const server = await startServer(t);
  const user = await server.signUp("ada");
  const page = await openApp(t, server);
  await tap(page, "Profile", "tab");
  await tap(page, "Sign in");
  await fill(page, "E-mail", user.email);
  await fill(page, "Password", PASSWORD);
  return { server, user, page, submit: () => page.keyboard.press("Enter") };
}

browserTest("a password can be shown, and a new address needs its ending", async (t) => {
  const { page } = await openSignIn(t);
  const hidden = page.locator("input[type=password]");
  await hidden.waitFor();
  await tap(page, "Show password");
  await hidden.waitFor({ state: "detached" });

  await tap(page, "Create an account");
  await fill(page, "E-mail", "name@example");
  await tap(page, "Create account");
  await seeText(page, "Enter an address like name@example.com.");
});

browserTest("a lock-out gives its end on the device's clock", async (t) => {
  const { server, user, page, submit } = await openSignIn(t);
  const body = { email: user.email, password: "a wrong guess" };
  for (let tries = 0; tries < 10; tries++) await server.call("POST", "/auth/login", { body });
  await submit();

  await seeText(page, "Too many attempts. Next try: 05:25");
});

browserTest("an account brings its language, and a new curator gets the console", async (t) => {
  const { server, user, page, submit } = await openSignIn(t);
  const { profile, tabs } = textsIn("fr");
  await server.call("PATCH", "/me", { ...user, body: { locale: "fr" } });
  await submit();
  await seeText(page, profile.signOut);

  await tap(page, tabs.Map, "tab");
  await changeUser(server.db, user.email, { role: "curator" });
  await tap(page, tabs.Profile, "tab");
  await seeText(page, profile.curator.inbox);
});
