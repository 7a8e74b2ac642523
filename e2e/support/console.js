import { moveBy } from "#domain/geo.js";
import { replaceAddresses } from "../../server/geocoder/store.js";
import { BASTILLE, startServer } from "../../server/test/support/server.js";
import { inFront, openApp, tap } from "./app.js";

export const DOOR = moveBy(BASTILLE, 60, 40);
export const ADDRESS = "12 rue de Lappe";

export const field = (page, name) =>
  inFront(page, page.getByRole("textbox", { name, exact: true }));
export const row = (page, text) =>
  inFront(page, page.getByRole("button").filter({ hasText: text }));

export async function startWithCurator(t) {
  const server = await startServer(t);
  const user = await server.signUp("cora", "curator");
  await replaceAddresses(server.db, "paris", [{ number: "12", street: "Rue de Lappe", ...DOOR }]);
  const storedVenues = async (cityId = "paris") =>
    (await server.call("GET", `/curator/venues?cityId=${cityId}`, user)).body.venues;
  return { server, user, storedVenues };
}

export async function openList(t, server, user, title) {
  const page = await openApp(t, server, { user });
  await tap(page, "Profile", "tab");
  await tap(page, title);
  return page;
}

export async function findAddress(page, address) {
  await field(page, "Address").fill(address);
  await tap(page, "Find on map");
}
