import { Platform } from "react-native";
import {
  eventually,
  find,
  launch,
  phone,
  see,
  setScene,
  settle,
  signIn,
  tap,
  texts,
  type,
} from "./support/app";
import { server } from "./support/server";

const MESSAGE = "The map could show more bars";
const PROMPT = "Your session has ended. Sign in again.";

test("a session that ended while the app was closed leads to Profile", async () => {
  const { user } = await setScene();
  await server.call("POST", "/auth/logout", user);
  await launch({ user });
  await see(PROMPT);
  expect(phone.device.vault["session-token"]).toBeUndefined();
});

test.each([
  [
    "typed feedback",
    ["Profile", "Feedback"],
    () => type("Message", MESSAGE),
    "Send feedback",
    "feedback",
    { text: MESSAGE },
  ],
  [
    "a chosen level",
    ["Le Renard", "Report crowd"],
    () => tap("Packed"),
    "Submit",
    "reports",
    { level: 5 },
  ],
  [
    "a venue form",
    ["Profile", "Venues", "Le Renard"],
    () => type("Name", "Le Loup"),
    "Save",
    "venues",
    { name: "Le Loup" },
  ],
])("%s is kept through signing in again", async (_, way, enter, send, table, stored) => {
  const { user } = await setScene({ role: "curator" });
  await launch({ user });
  await tap(...way);
  await enter();
  await settle();
  await server.call("POST", "/auth/logout", user);
  await tap(send);
  await see(PROMPT);
  await tap("Sign in");
  await signIn(user);
  await tap(send);
  await eventually(async () => expect(await server.rowsOf(table)).toMatchObject([stored]));
});

test("the next user sees nothing of the last one's feedback", async () => {
  const { user } = await setScene();
  await server.call("POST", "/feedback", { ...user, body: { category: "idea", text: MESSAGE } });
  await launch({ user });
  await tap("Profile", "Feedback");
  await see(MESSAGE);
  await tap("Back", "Sign out", "Sign in");
  await signIn(await server.signUp("bea"));
  await see("bea@example.test");
  phone.network.spoil(new Promise(() => {}), /feedback/);
  await tap("Feedback");
  await see("Your feedback");
  expect(texts(MESSAGE)).toHaveLength(0);
});

test("leaving typed text asks first, and the page closes only after the question has", async () => {
  const { user } = await setScene();
  await launch({ user });
  await tap("Profile", "Feedback");
  await type("Message", MESSAGE);
  await settle();
  if (Platform.OS === "android") phone.device.pressBack();
  else await tap("Back");
  const { onDismiss } = (await find("Discard your changes?")).props;
  await tap("Discard");
  if (Platform.OS === "ios") {
    await settle();
    await see("Send feedback");
    onDismiss();
  }
  await see("Sign out");
});

test("another user gets neither the last one's draft nor their late refusal", async () => {
  const { user } = await setScene();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await launch({ user, before: ({ network }) => network.spoil(held, /GET \/me/) });
  await tap("Profile", "Feedback");
  await type("Message", MESSAGE);
  await see("Nothing sent yet");
  await server.call("POST", "/auth/logout", user);
  await tap("Send feedback", "Sign in");
  await signIn(await server.signUp("bea"));
  await see("bea@example.test");
  release();
  await settle();
  await see("bea@example.test");
});
