import { HEARTBEAT_MS } from "@nightlife/domain/limits.js";
import { openLiveChannel, retryDelay } from "../src/lib/liveChannel";

const MINUTE_MS = 60_000;
let sockets, handlers, close;

class FakeSocket {
  static CONNECTING = 0;
  close = jest.fn();
  constructor() {
    sockets.push(this);
  }
}

const wait = (ms) => jest.advanceTimersByTime(ms);
const send = (data = "[]") => sockets.at(-1).onmessage({ data });
const drop = () => sockets.at(-1).onclose();

function timeToNextTry() {
  const [count, start] = [sockets.length, Date.now()];
  while (sockets.length === count) jest.advanceTimersToNextTimer();
  return Date.now() - start;
}

function beatFor(ms) {
  for (let passed = 0; passed < ms; passed += HEARTBEAT_MS) {
    send();
    wait(HEARTBEAT_MS);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  globalThis.WebSocket = FakeSocket;
  sockets = [];
  handlers = { onEvents: jest.fn(), onDown: jest.fn(), onPoll: jest.fn(), onBack: jest.fn() };
  close = openLiveChannel({ url: "ws://server.test/live", ...handlers });
});

afterEach(() => {
  close();
  jest.restoreAllMocks();
});

test("a working socket delivers its events, and nothing polls", () => {
  send('[{"type":"score.updated"}]');
  expect(handlers.onEvents).toHaveBeenCalledWith([{ type: "score.updated" }]);
  beatFor(5 * MINUTE_MS);
  expect(sockets).toHaveLength(1);
  expect(handlers.onPoll).not.toHaveBeenCalled();
});

test("retries double up to 30 s, and start over once a socket works", () => {
  const failOnce = () => {
    drop();
    return timeToNextTry() / 1000;
  };
  expect(Array.from({ length: 7 }, failOnce)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  send();
  expect(failOnce()).toBe(1);
});

test("jitter takes up to half off a wait", () => {
  Math.random.mockReturnValue(0);
  expect([retryDelay(0), retryDelay(2000)]).toEqual([500, 15_000]);
});

test("a lost socket is announced once, and polling covers for it until it is back", () => {
  send();
  drop();
  wait(3 * MINUTE_MS);
  expect(handlers.onDown).toHaveBeenCalledTimes(1);
  expect(handlers.onPoll).toHaveBeenCalledTimes(3);
  timeToNextTry();
  handlers.onPoll.mockClear();
  beatFor(3 * MINUTE_MS);
  expect(handlers.onPoll).not.toHaveBeenCalled();
});

test("a socket that never opens is polled for too", () => {
  wait(2 * MINUTE_MS);
  expect(handlers.onPoll).toHaveBeenCalledTimes(2);
  expect(sockets.length).toBeGreaterThan(1);
});

test("a silent socket is replaced after two missed heartbeats", () => {
  send();
  wait(2 * HEARTBEAT_MS);
  expect(sockets[0].close).not.toHaveBeenCalled();
  wait(HEARTBEAT_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(handlers.onDown).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(2);
});

test.each(["<html>", "{}", "null"])(
  "the frame %s costs the socket, and is not passed on",
  (frame) => {
    send(frame);
    expect(handlers.onEvents).not.toHaveBeenCalled();
    expect(timeToNextTry()).toBe(1000);
  },
);

test("a socket given up on while connecting is closed once it opens", () => {
  sockets[0].readyState = FakeSocket.CONNECTING;
  close();
  expect(sockets[0].close).not.toHaveBeenCalled();
  sockets[0].onopen();
  expect(sockets[0].close).toHaveBeenCalled();
});

test("closing during a wait leaves nothing running", () => {
  drop();
  close();
  expect(jest.getTimerCount()).toBe(0);
});
