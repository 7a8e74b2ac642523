import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { applyEvents, newsFrom } from "../scene/news.js";
import { HOUR_MS, toIso } from "../time.js";
import { anyScore, forAll } from "./properties.js";

const THIS_HOUR = "2027-01-08T20:00:00.000Z";
const anyHour = fc
  .integer({ min: -1, max: 1 })
  .map((step) => toIso(Date.parse(THIS_HOUR) + step * HOUR_MS));
const anyVenue = fc.constantFrom("a", "b", "c");
const liveScore = {
  score: anyScore,
  reportCount: fc.integer({ min: 2, max: 9 }),
  reportedAt: anyHour,
};
const oneReport = fc.record({ level: fc.integer({ min: 1, max: 5 }), reportedAt: anyHour });
const update = { type: fc.constant("score.updated"), hourStart: anyHour, venueId: anyVenue };
const anyEvent = fc.oneof(
  fc.record({ type: fc.constant("venues.changed") }),
  fc.record({
    type: fc.constant("live.snapshot"),
    hourStart: anyHour,
    live: fc.dictionary(anyVenue, fc.record(liveScore)),
    unconfirmed: fc.dictionary(anyVenue, oneReport),
  }),
  fc.record({ ...update, source: fc.constant("live"), ...liveScore }),
  fc.record({ ...update, source: fc.constant("forecast"), unconfirmed: fc.option(oneReport) }),
);

function afterOne(news, { type, hourStart, venueId, source, ...told }) {
  if (type === "live.snapshot") return newsFrom(hourStart, told);
  if (type !== "score.updated" || (news && Date.parse(hourStart) < news.hourStart)) return news;
  const withOwn = (kind, own) => {
    const { [venueId]: _, ...others } = news?.hourStart === Date.parse(hourStart) ? news[kind] : {};
    return own ? { ...others, [venueId]: own } : others;
  };
  return newsFrom(hourStart, {
    live: withOwn("live", source === "live" && told),
    unconfirmed: withOwn("unconfirmed", told.unconfirmed),
  });
}

test("a frame of events equals its events one by one, and changes none of its inputs", () => {
  const start = newsFrom(THIS_HOUR, {
    live: { a: { score: 10, reportCount: 2 } },
    unconfirmed: {},
  });
  forAll(fc.constantFrom(null, start), fc.array(anyEvent), (news, events) => {
    const before = JSON.stringify([news, events]);
    assert.deepEqual(
      structuredClone(applyEvents(news, events)),
      structuredClone(events.reduce(afterOne, news)),
    );
    assert.equal(JSON.stringify([news, events]), before);
  });
  assert.equal(applyEvents(start, [{ type: "venues.changed" }]), start);
});
