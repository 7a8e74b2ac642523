import { MINUTE_MS } from "#domain/time.js";
import { sha256 } from "../db/ids.js";
import { asUser, inTransaction } from "../db/transactions.js";
import { upsert } from "../db/upsert.js";
import { subscriberOf } from "../limits/address.js";
import { allowRegistration } from "../limits/allowances.js";
import { countAttempt, forgetAttempts } from "../limits/attempts.js";
import { Refusal } from "../refusal.js";
import { SESSION_LIFETIME_MS, openSession } from "./sessions.js";
import { attemptsOn, findUser, hashPassword, insertUser, isPasswordOf } from "./users.js";

const LOCK_MS = 15 * MINUTE_MS;
const PER_GUESSER = { name: "wrong passwords from one address", most: 10, windowMs: LOCK_MS };
const PER_ACCOUNT = { name: "wrong passwords for one account", most: 100, windowMs: LOCK_MS };

// Each takes a `caller` of { ip, settings }, and resolves to { user, token }.

export async function register(db, caller, details, now) {
  await countCall(db, caller, now);
  const passwordHash = await hashPassword(details.password);
  return inTransaction(db, async (trx) => {
    await allowRegistration(trx, caller, now);
    return admit(trx, await insertUser(trx, { ...details, passwordHash }, now), caller, now);
  });
}

export async function signIn(db, caller, { email, password }, now) {
  await countCall(db, caller, now);
  const guesser = `guesser ${subscriberOf(caller.ip)} ${email}`;
  await countAttempt(db, guesser, PER_GUESSER, now);
  const user = await findUser(db, email);
  if (!(await isKnownAddress(db, user, caller)))
    await countAttempt(db, attemptsOn(email), PER_ACCOUNT, now);
  if (!user || !(await isPasswordOf(user, password))) throw new Refusal("wrong_credentials");
  if (user.banned) throw new Refusal("account_banned");
  return asUser(db, user.id, async (trx) => {
    // A reset may have come while the old password was being checked.
    if ((await findUser(trx, email)).passwordHash !== user.passwordHash)
      throw new Refusal("wrong_credentials");
    await forgetAttempts(trx, guesser);
    return admit(trx, user, caller, now);
  });
}

function countCall(db, { ip, settings }, now) {
  const limit = {
    name: "AUTH_ATTEMPTS_PER_MINUTE",
    most: settings.authAttemptsPerMinute,
    windowMs: MINUTE_MS,
  };
  return countAttempt(db, `address ${subscriberOf(ip)}`, limit, now);
}

const addressKeyOf = ({ id }, { ip }) => ({
  userId: id,
  addressHash: sha256(`${id} ${subscriberOf(ip)}`),
});

function isKnownAddress(db, user, caller) {
  return (
    user &&
    db
      .selectFrom("knownAddresses")
      .select("userId")
      .where((where) => where.and(addressKeyOf(user, caller)))
      .executeTakeFirst()
  );
}

async function admit(trx, user, caller, now) {
  await upsert(trx, "knownAddresses", addressKeyOf(user, caller), {
    expiresAt: now + SESSION_LIFETIME_MS,
  });
  return { user, token: await openSession(trx, user.id, now) };
}
