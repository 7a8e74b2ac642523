// Keeps the query cache on the device, so that a start needs no call.
import throttle from "es-toolkit/compat/throttle";
import { z } from "zod";
import { cityCache } from "../lib/cityCache";
import { STORAGE_VERSION, readRecord, writeRecords } from "../lib/deviceStorage";
import { queryClient } from "../lib/queryClient";
import { catalogueShape, favouriteShape, profileShape } from "../lib/shapes";
import { favouritesQuery, knownProfile, profileQuery } from "./account";
import { catalogueQuery } from "./catalogue";
import { EVERY_CITY, onDevice } from "./city";

const WRITE_AT_MOST_EVERY_MS = 1000;

const storedCatalogue = catalogueShape.extend({ clockOffset: z.number() });
const storedFavourites = z.object({ fetchedAt: z.number(), items: z.array(favouriteShape) });

export async function restoreQueries({ signedIn }) {
  const [catalogue, account] = await Promise.all([
    readRecord("catalogue"),
    signedIn ? readRecord("account") : null,
  ]);
  const restore = ({ queryKey }, shape, stored) =>
    queryClient.setQueryData(queryKey, shape.safeParse(stored).data);
  restore(catalogueQuery, storedCatalogue, catalogue?.state);
  restore(profileQuery, profileShape, account?.state);
  restore(favouritesQuery, storedFavourites, account?.state?.favourites);
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== "success") return;
    // News can change many times a second.
    if (query.queryKey.at(-1) === "news") storeQueriesSoon();
    else storeQueries();
  });
}

const storeQueriesSoon = throttle(storeQueries, WRITE_AT_MOST_EVERY_MS);

export function storeQueries() {
  const unwritten = (filters) =>
    queryClient
      .getQueriesData(filters)
      .filter(([, data]) => data && !onDevice.has(data) && onDevice.add(data));

  for (const [, catalogue] of unwritten(catalogueQuery)) writeState("catalogue", catalogue);
  if ([profileQuery, favouritesQuery].flatMap(unwritten).length > 0) storeAccount();
  for (const [queryKey, data] of unwritten(EVERY_CITY)) {
    const [cityId, name] = queryKey.slice(-2);
    cityCache[name].write(cityId, data);
  }
}

export function storeAccount() {
  const favourites = queryClient.getQueryData(favouritesQuery.queryKey) ?? null;
  return writeState("account", { user: null, voteCityId: null, ...knownProfile(), favourites });
}

const writeState = (name, state) => writeRecords({ [name]: { state, version: STORAGE_VERSION } });
