import { setImmediate as letRequestsRun } from "node:timers/promises";
import { WHEEL_MEMBERS, wheelRecordOf } from "#domain/forecast.js";
import { slotOf, toIso, wheelHourStarts } from "#domain/time.js";
import { buildDocument } from "../http/document.js";
import { VenueListing } from "../venues/listing.js";

const REBUILD_AT_MOST_EVERY_MS = 500;
const SLICE_MS = 5;
const NO_NEWS = { live: {}, unconfirmed: {} };

/** A city's large answers, each built when it is first asked for and kept until the model moves. */
export class CityAnswers {
  listing = new VenueListing();
  #model;
  #wheel = null;
  #present = null;
  #later = new Map();
  #lastLater = Promise.resolve();

  constructor(model) {
    this.#model = model;
    model.on("samples", () => this.#later.clear());
    model.on("forecasts", () => {
      this.#wheel = this.#present = null;
      this.#later.clear();
    });
    model.on("news", ({ urgent }) => {
      if (urgent) this.#present = null;
      else if (this.#present) this.#present.outdated = true;
    });
  }

  presentScores() {
    this.#model.keepTime();
    if (!this.#present || (this.#present.outdated && performance.now() > this.#present.keptUntil)) {
      this.#wheel ??= serialiseWheel(this.#model, this.#model.hourStart);
      this.#present = {
        keptUntil: performance.now() + REBUILD_AT_MOST_EVERY_MS,
        document: this.#build(this.#wheel, this.#model.news()),
      };
    }
    return this.#present.document;
  }

  // All 168 may be kept, since a smaller cache would let a guest cycle through them at our cost.
  laterScores(hourStart) {
    this.#model.keepTime();
    if (!this.#later.has(hourStart)) {
      // One at a time, or many asked for at once would each take their slice of every turn.
      const wheel = this.#lastLater
        .then(() => letRequestsRun())
        .then(() => serialiseWheel(this.#model, hourStart));
      this.#lastLater = wheel.catch(() => {});
      this.#later.set(hourStart, this.#build(wheel, NO_NEWS));
    }
    return this.#later.get(hourStart);
  }

  async #build(wheel, news) {
    const head = Buffer.from(`{"computedAt":"${toIso(this.#model.computedAt)}",`);
    const tail = Buffer.from(`,${JSON.stringify(news).slice(1)}`);
    return buildDocument(Buffer.concat([head, await wheel, tail]));
  }
}

// The members of a /scores answer that stay the same for an hour.
async function serialiseWheel(model, from) {
  const hourStarts = wheelHourStarts(from, model.city.timezone);
  const slots = hourStarts.map((start) => slotOf(start, model.city.timezone));
  // Joined as text, since objects with this many keys are slow to fill and to stringify.
  const members = Object.fromEntries(WHEEL_MEMBERS.map((name) => [name, []]));
  let pauseAt = performance.now() + SLICE_MS;
  for (const id of model.venueIds()) {
    if (!model.has(id)) continue;
    const record = wheelRecordOf(model.forecastsOf(id, slots));
    for (const name in record) members[name].push(`"${id}":${JSON.stringify(record[name])}`);
    if (performance.now() < pauseAt) continue;
    await letRequestsRun();
    pauseAt = performance.now() + SLICE_MS;
  }
  const lists = Object.entries(members).map(([name, entries]) => `"${name}":{${entries}}`);
  return Buffer.from(`"hourStarts":${JSON.stringify(hourStarts.map(toIso))},${lists}`);
}
