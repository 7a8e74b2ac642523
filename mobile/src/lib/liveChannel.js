import { HEARTBEAT_MS } from "@nightlife/domain/limits.js";

const POLL_EVERY_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
// A phone's socket can die without a word; two missed heartbeats mean that it has.
const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

/** The wait before try number `failures + 1`. Jitter keeps a city's phones from returning as one. */
export function retryDelay(failures) {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket open until the returned function is called. `onDown` fires when a working socket
 * is lost, `onPoll` every minute for as long as there is none, and `onBack` once a retry works.
 */
export function openLiveChannel({ url, onEvents, onDown, onPoll, onBack }) {
  let socket;
  let failures = 0;
  let deadline;
  let polling = setInterval(onPoll, POLL_EVERY_MS);

  function connect() {
    socket = new WebSocket(url);
    socket.onmessage = receive;
    socket.onclose = reconnect;
    socket.onerror = reconnect;
    setDeadline(reconnect, SILENCE_LIMIT_MS);
  }

  function receive({ data }) {
    const events = parseEvents(data);
    if (!events) return reconnect();
    if (failures > 0) onBack();
    failures = 0;
    clearInterval(polling);
    polling = null;
    setDeadline(reconnect, SILENCE_LIMIT_MS);
    onEvents(events);
  }

  function reconnect() {
    hangUp();
    setDeadline(connect, retryDelay(failures++));
    if (polling !== null) return;
    polling = setInterval(onPoll, POLL_EVERY_MS);
    onDown();
  }

  function setDeadline(action, delay) {
    clearTimeout(deadline);
    deadline = setTimeout(action, delay);
  }

  function hangUp() {
    const leaving = socket;
    leaving.onmessage = leaving.onclose = leaving.onerror = null;
    // Android ignores a close while connecting, and the socket would then stay open for good.
    if (leaving.readyState === WebSocket.CONNECTING) leaving.onopen = () => leaving.close();
    else leaving.close();
  }

  connect();
  return () => {
    clearTimeout(deadline);
    clearInterval(polling);
    hangUp();
  };
}

function parseEvents(frame) {
  try {
    const events = JSON.parse(frame);
    return Array.isArray(events) ? events : null;
  } catch {
    return null;
  }
}
