import axios from "axios";
import { Failure } from "./failure";
import { SERVER_URL } from "./serverAddress";
import { refusalShape } from "./shapes";

const SLOW_AFTER_MS = 3000;
const GATEWAY_STATUSES = [502, 504];

const client = axios.create({ baseURL: SERVER_URL, timeout: 15_000, validateStatus: null });
let app;

/** Gives calls the app's `token` and `seemsOffline`, and its `onContact`, `onSlow` and `onRejected`. */
export function connectHttp(hooks) {
  app = hooks;
}

/**
 * Makes a call, and resolves to its data as the `answer` schema reads it. Without a schema the
 * answer must be empty. Anything else, such as a Wi-Fi portal's page, is not from our server.
 */
export async function call(
  method,
  url,
  { answer, token = app.token(), stores = method !== "GET", ...options } = {},
) {
  const mayArrive = stores && !app.seemsOffline();
  const headers = { ...options.headers, Authorization: token && `Bearer ${token}` };
  const response = await watchedForSlowness(client.request({ ...options, method, url, headers }));
  const { status, data } = response;
  const reading = readAnswer(response, answer);
  app.onContact(reading.success);
  if (!reading.success) {
    const isLost = mayArrive && (!status || GATEWAY_STATUSES.includes(status));
    throw new Failure(isLost ? { code: "unconfirmed" } : { code: "offline" });
  }
  if (status < 400) return reading.data;
  // A late answer to an earlier session must not end the present one.
  if (data.code === "sign_in_required" && token && token === app.token()) app.onRejected();
  throw new Failure(data);
}

function readAnswer({ status, data, headers }, answer) {
  if (status >= 400) return refusalShape.safeParse(data);
  if (status === 304) return { success: true, data: null };
  if (!answer) return { success: status === 204 };
  return answer.safeParse(typeof data === "object" && { ...data, etag: headers.etag });
}

async function watchedForSlowness(request) {
  let isSlow = false;
  const timer = setTimeout(() => app.onSlow((isSlow = true)), SLOW_AFTER_MS);
  const response = await request.catch(() => ({}));
  clearTimeout(timer);
  if (isSlow) app.onSlow(false);
  return response;
}
