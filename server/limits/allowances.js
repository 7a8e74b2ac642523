// How many different things one address may touch in a sliding window, on all servers together.
import { DAY_MS, HOUR_MS } from "#domain/time.js";
import { randomId, sha256 } from "../db/ids.js";
import { upsert } from "../db/upsert.js";
import { Refusal } from "../refusal.js";
import { subscriberOf } from "./address.js";
import { isRunning } from "./attempts.js";

const LOCK = "";

export function allowRegistration(trx, { ip, settings }, now) {
  const limit = {
    name: "REGISTRATIONS_PER_DAY",
    most: settings.registrationsPerDay,
    windowMs: DAY_MS,
  };
  return spend(trx, limit, ip, randomId(), now);
}

export function allowReportedVenue(trx, { ip, settings }, venueId, now) {
  const limit = {
    name: "REPORTED_VENUES_PER_HOUR",
    most: settings.reportedVenuesPerHour,
    windowMs: HOUR_MS,
  };
  return spend(trx, limit, ip, venueId, now);
}

async function spend(trx, { name, most, windowMs }, ip, item, now) {
  const subject = `${name} ${subscriberOf(ip)}`;
  const [subjectHash, itemHash] = [subject, `${subject} ${item}`].map(sha256);
  const expiresAt = now + windowMs;
  await upsert(trx, "allowances", { subjectHash, itemHash: LOCK }, { expiresAt });
  const { others, nextAllowedAt } = await trx
    .selectFrom("allowances")
    .select(({ fn }) => [fn.countAll().as("others"), fn.min("expiresAt").as("nextAllowedAt")])
    .where("subjectHash", "=", subjectHash)
    .where("itemHash", "not in", [LOCK, itemHash])
    .where((where) => isRunning(where, "expiresAt", windowMs, now))
    .executeTakeFirstOrThrow();
  if (others >= most) throw new Refusal("too_many_requests", { limit: name, nextAllowedAt });
  await upsert(trx, "allowances", { subjectHash, itemHash }, { expiresAt });
}
