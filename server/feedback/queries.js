import { FEEDBACK_PER_DAY } from "#domain/limits.js";
import { randomId } from "../db/ids.js";
import { requireUnchanged } from "../db/unchanged.js";
import { readPage, withIsoCreatedAt } from "../http/paging.js";
import { requireRoomToday } from "../limits/dailyLimit.js";
import { Refusal, notFound } from "../refusal.js";
import { readVenueRow } from "../venues/queries.js";

const DAILY_LIMIT = { table: "feedback", limit: FEEDBACK_PER_DAY, code: "too_many_requests" };

export async function storeFeedback(trx, userId, { category, text, venueId = null }, now) {
  if (venueId) await readVenueRow(trx, venueId);
  await requireRoomToday(trx, DAILY_LIMIT, userId, now);
  const id = randomId();
  await trx
    .insertInto("feedback")
    .values({ id, userId, category, text, venueId, status: "open", createdAt: now })
    .execute();
  return readOne(trx, id);
}

/** A page of one user's feedback or, with no `userId`, of everyone's with the open first. */
export async function readFeedbackPage(db, { userId, cursor }) {
  const all = selectFeedback(db);
  const queries = userId
    ? [all.where("userId", "=", userId)]
    : ["=", "!="].map((is) => all.where("feedback.status", is, "open"));
  const { items, nextCursor } = await readPage(queries, "feedback", cursor);
  return { feedback: items, nextCursor };
}

export async function setFeedbackStatus(trx, id, { was, status }) {
  const update = trx.updateTable("feedback").where("id", "=", id).returning("status");
  const locked = await update
    .set((column) => ({ status: column.ref("status") }))
    .executeTakeFirstOrThrow(notFound);
  requireUnchanged(locked, { status }, was);
  await update.set({ status }).execute();
  return readOne(trx, id);
}

export async function deleteOpenFeedback(db, userId, id) {
  const own = (query) => query.where("id", "=", id).where("userId", "=", userId);
  const deleted = await own(db.deleteFrom("feedback"))
    .where("status", "=", "open")
    .returning("id")
    .executeTakeFirst();
  if (deleted) return;
  await own(db.selectFrom("feedback")).select("id").executeTakeFirstOrThrow(notFound);
  throw new Refusal("feedback_not_open");
}

async function readOne(db, id) {
  return withIsoCreatedAt(
    await selectFeedback(db).where("feedback.id", "=", id).executeTakeFirstOrThrow(notFound),
  );
}

function selectFeedback(db) {
  return db
    .selectFrom("feedback")
    .leftJoin("venues", "venues.id", "feedback.venueId")
    .selectAll("feedback")
    .select([
      "venues.name as venueName",
      "venues.address as venueAddress",
      "venues.cityId as venueCityId",
    ]);
}
