import { z } from "zod";
import { STORAGE_VERSION, readRecord, removeRecords, writeRecords } from "./deviceStorage";
import { forecastsShape, newsShape, venueListShape } from "./shapes";

// Android cannot read back a value above about 2 MB.
const VENUES_PER_PART = 500;
const PREFIX = "city/";

const keyOf = (cityId, name) => `${PREFIX}${STORAGE_VERSION}/${cityId}/${name}`;

const index = z.object({
  stamp: z.number(),
  venuesTag: z.string().nullish(),
  parts: z.array(z.string()),
});
const heard = z.object({
  live: z.object({
    hourStart: z.number(),
    scores: newsShape.shape.live,
    unconfirmed: newsShape.shape.unconfirmed,
  }),
  updatedAt: z.number(),
});

const read = async (cityId, name, shape) =>
  shape.safeParse(await readRecord(keyOf(cityId, name))).data;

/** A city's three parts. Reading one that is missing or damaged gives undefined. */
export const cityCache = {
  venues: {
    async read(cityId) {
      const { stamp, venuesTag, parts: names } = (await read(cityId, "venues", index)) ?? {};
      // Parts left by two different writes would be a wrong list, however sound each is.
      const part = z.object({ stamp: z.literal(stamp), venues: venueListShape });
      const parts = names && (await Promise.all(names.map((name) => read(cityId, name, part))));
      if (parts?.every(Boolean))
        return { venues: parts.flatMap(({ venues }) => venues), etag: venuesTag };
    },
    write(cityId, { venues, etag }) {
      const stamp = Date.now();
      const records = {};
      for (let at = 0; at < venues.length; at += VENUES_PER_PART) {
        records[`venues/${at}`] = { stamp, venues: venues.slice(at, at + VENUES_PER_PART) };
      }
      return write(cityId, {
        ...records,
        venues: { stamp, venuesTag: etag, parts: Object.keys(records) },
      });
    },
  },

  forecasts: {
    read: (cityId) => read(cityId, "scores", forecastsShape),
    write: (cityId, scores) => write(cityId, { scores }),
  },

  news: {
    async read(cityId) {
      const { live, updatedAt } = (await read(cityId, "live", heard)) ?? {};
      const { scores, ...rest } = live ?? {};
      return live && { news: { ...rest, live: scores }, updatedAt };
    },
    write: (cityId, { news: { live: scores, ...rest }, updatedAt }) =>
      write(cityId, { live: { live: { scores, ...rest }, updatedAt } }),
  },

  clear: () => removeRecords((key) => key.startsWith(PREFIX)),
};

async function write(cityId, named) {
  const records = Object.fromEntries(
    Object.entries(named).map(([name, value]) => [keyOf(cityId, name), value]),
  );
  if (await writeRecords(records)) return;
  // Storage is full. Other cities make room; failing that, so does this one, since a city too
  // large to cache must not crowd out the user's settings.
  await removeRecords((key) => key.startsWith(PREFIX) && !key.startsWith(keyOf(cityId, "")));
  if (!(await writeRecords(records))) await cityCache.clear();
}
