import { Refusal } from "../refusal.js";

/** Refuses `changes` to a locked row whose changed fields are no longer what the caller saw. */
export function requireUnchanged(row, changes, was = {}) {
  const isOvertaken = (field) => field in was && ![was[field], changes[field]].includes(row[field]);
  if (Object.keys(changes).some(isOvertaken)) throw new Refusal("edited_meanwhile");
}
