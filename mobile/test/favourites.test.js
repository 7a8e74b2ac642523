import { HOUR_MS, MINUTE_MS } from "@nightlife/domain/time.js";
import { goOffline, launch, phone, see, setScene, skip, tap } from "./support/app";
import { server } from "./support/server";

const KYIV_BAR = { cityId: "kyiv", name: "Сова", lat: 50.45, lon: 30.523 };

test("the tab follows the socket for the city on screen", async () => {
  const { user, venue } = await setScene({ role: "curator" });
  await server.call("PUT", `/favourites/${venue.id}`, user);
  await launch({ user });
  await tap("Favourites");
  await see(/^Usually busy · Pub/);
  phone.network.spoil(new Promise(() => {}), /favourites/);
  await server.report(user, venue, 5);
  await see(/^1 person said Packed/);
  const { body } = await server.editVenue(user, venue, { status: "archived" });
  await see("No longer listed");
  await server.editVenue(user, body.venue, { status: "active" });
  await see(/^Usually busy · Pub/);
});

test("another city's favourite opens without moving the map, and keeps its level offline", async () => {
  const { user } = await setScene();
  const [far] = await server.addVenues([KYIV_BAR]);
  await server.call("PUT", `/favourites/${far.id}`, user);
  await launch({ user });
  await tap("Favourites", "Сова");
  await see("Next 12 hours");
  await tap("Close", "Map");
  await see("Le Renard");

  await goOffline();
  jest.setSystemTime(Date.now() + HOUR_MS);
  await skip(MINUTE_MS);
  await tap("Favourites");
  await see("Usually busy · Pub / bar · Kyiv · as of 22:10");
  await tap("Сова", "Show on the map");
  await see("Fri 23:11");
});
