import { PROPOSALS_PER_DAY } from "#domain/limits.js";
import { isCalled } from "../cities/names.js";
import { changeCandidate, readCityRows } from "../cities/queries.js";
import { randomId } from "../db/ids.js";
import { requireRoomToday } from "../limits/dailyLimit.js";
import { Refusal } from "../refusal.js";

const DAILY_LIMIT = { table: "proposals", limit: PROPOSALS_PER_DAY, code: "daily_proposal_limit" };

export async function readVote(db, userId) {
  const vote = await db
    .selectFrom("votes")
    .select("cityId")
    .where("userId", "=", userId)
    .executeTakeFirst();
  return vote?.cityId ?? null;
}

/** Puts the user's one vote on a candidate, or withdraws it when `cityId` is null. */
export async function moveVote(trx, userId, cityId, now) {
  const involved = [await readVote(trx, userId), cityId].filter(Boolean);
  // Locked in one order, or two people swapping votes would wait for each other.
  for (const id of involved.sort()) await addVotes(trx, id, 0);

  const withdrawn = await trx
    .deleteFrom("votes")
    .where("userId", "=", userId)
    .returning("cityId")
    .executeTakeFirst();
  if (withdrawn) await addVotes(trx, withdrawn.cityId, -1);
  if (!cityId) return;
  await changeCandidate(trx, cityId, {});
  await addVotes(trx, cityId, 1);
  await trx.insertInto("votes").values({ userId, cityId, createdAt: now }).execute();
}

export async function storeProposal(trx, userId, text, now) {
  const live = (await readCityRows(trx)).find(
    (city) => city.status === "live" && isCalled(city, text),
  );
  if (live) throw new Refusal("city_not_candidate", { message: `${live.name} is already live` });
  await requireRoomToday(trx, DAILY_LIMIT, userId, now);
  const proposal = { id: randomId(), userId, text, createdAt: now };
  await trx.insertInto("proposals").values(proposal).execute();
  return proposal;
}

export const selectProposals = (db) => db.selectFrom("proposals").selectAll();

function addVotes(trx, cityId, count) {
  return trx
    .updateTable("cities")
    .set((column) => ({ voteCount: column("voteCount", "+", count) }))
    .where("id", "=", cityId)
    .execute();
}
