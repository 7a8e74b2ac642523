import { STORAGE_VERSION, readRecord, removeRecords, writeRecords } from "./deviceStorage";
import { isLive, isScores, isVenueList } from "./shapes";

// Android cannot read back a value above about 2 MB.
const VENUES_PER_PART = 500;
const PREFIX = "city/";

const keyOf = (cityId, name) => `${PREFIX}${STORAGE_VERSION}/${cityId}/${name}`;

export const cityCache = {
  /** All that is needed to draw a city, or null if any of it is missing or damaged. */
  async read(cityId) {
    const [index, scores, moment] = await Promise.all(
      ["venues", "scores", "live"].map((name) => readRecord(keyOf(cityId, name))),
    );
    if (!Array.isArray(index?.parts) || !isScores(scores) || !isLive(moment?.live)) return null;
    const parts = await Promise.all(index.parts.map((name) => readRecord(keyOf(cityId, name))));
    // Parts left by two different writes would be a wrong list, however sound each is.
    if (!parts.every((part) => part?.stamp === index.stamp && isVenueList(part?.venues)))
      return null;
    if (!Number.isFinite(moment.updatedAt)) return null;
    const venues = parts.flatMap((part) => part.venues);
    const { hourStart, scores: live, unconfirmed = {} } = moment.live;
    return {
      venues,
      venuesTag: index.venuesTag,
      // Records of this version may lack leans and unconfirmed reports.
      scores: { leans: {}, ...scores },
      news: { hourStart, live, unconfirmed },
      updatedAt: moment.updatedAt,
    };
  },

  writeVenues(cityId, venues, venuesTag) {
    const stamp = Date.now();
    const records = {};
    for (let at = 0; at < venues.length; at += VENUES_PER_PART) {
      records[`venues/${at}`] = { stamp, venues: venues.slice(at, at + VENUES_PER_PART) };
    }
    return write(cityId, { ...records, venues: { stamp, venuesTag, parts: Object.keys(records) } });
  },

  writeScores: (cityId, scores) => write(cityId, { scores }),

  writeNews: (cityId, { live: scores, ...rest }, updatedAt) =>
    write(cityId, { live: { live: { scores, ...rest }, updatedAt } }),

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
