import { MINUTE_MS } from "@nightlife/domain/time.js";
import i18n from "../lib/i18n";
import { momentText } from "./wording";

/** Words a refusal from its code. Times are the device's unless a zone is given. */
export function failureText({ code, nextAllowedAt }, zone) {
  // Rounded up, or the message would name a minute in which a try can still be refused.
  const time =
    nextAllowedAt && momentText(Math.ceil(Date.parse(nextAllowedAt) / MINUTE_MS) * MINUTE_MS, zone);
  return i18n.t([`failures.${code}`, "failures.server_error"], { time, context: time && "until" });
}
