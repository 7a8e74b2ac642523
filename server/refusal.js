const REFUSALS = {
  invalid_input: [400, "Some fields are not valid"],
  sign_in_required: [401, "Sign in first"],
  wrong_credentials: [401, "Wrong e-mail or password"],
  curator_only: [403, "Only curators can do this"],
  account_banned: [403, "This account is banned"],
  not_found: [404, "Not found"],
  email_taken: [409, "This e-mail already has an account"],
  venue_archived: [409, "This venue is no longer listed"],
  edited_meanwhile: [409, "Someone else has edited this since you loaded it"],
  city_exists: [409, "This city is already a candidate or live"],
  city_not_candidate: [409, "This city is not a candidate"],
  feedback_not_open: [409, "Only open feedback can be deleted"],
  too_many_favourites: [409, "Remove a favourite to make room"],
  too_large: [413, "The request is too large"],
  too_far: [422, "Get closer to report"],
  outside_city: [422, "The pin is outside the city"],
  report_too_soon: [429, "You reported this venue less than 30 minutes ago"],
  daily_report_limit: [429, "You have reached the daily limit of reports"],
  daily_proposal_limit: [429, "You have reached the daily limit of proposals"],
  too_many_requests: [429, "Too many attempts; try again later"],
  server_error: [500, "Something went wrong on the server"],
  database_unavailable: [503, "The database is unavailable; try again shortly"],
  degraded: [503, "Some of the server's work is failing; see its log"],
};

export const REFUSAL_CODES = Object.keys(REFUSALS);

/**
 * A "no" meant for the caller. `details` may hold `message`, `fields`, `failing` and `nextAllowedAt`,
 * and for the log, the name of the `limit` that was reached.
 */
export class Refusal extends Error {
  constructor(code, details = {}) {
    const [statusCode, usualMessage] = REFUSALS[code];
    const { message = usualMessage, fields, failing, nextAllowedAt } = details;
    super(message);
    this.statusCode = statusCode;
    this.limit = details.limit;
    this.body = {
      code,
      message,
      fields,
      failing,
      nextAllowedAt: nextAllowedAt && new Date(nextAllowedAt).toISOString(),
    };
  }
}

export const notFound = () => new Refusal("not_found");
