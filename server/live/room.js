const MOST_UNSENT_BYTES = 1024 * 1024;
// Resting three times as long as a broadcast took leaves most of the process to requests.
const REST_PER_BROADCAST = 3;
const HEARTBEAT = Buffer.from("[]");
const AS_TEXT = { binary: false };

/** The sockets that watch one city. Events that come close together leave as one frame. */
export class Room {
  #city;
  #sockets = new Set();
  #awaitingPong = new WeakSet();
  #pending = new Map();
  #scheduled = false;
  #restUntil = 0;

  constructor(city) {
    this.#city = city;
    city.on("event", (event) => this.#publish(event));
  }

  join(socket) {
    socket.send(JSON.stringify([this.#city.map.model.snapshot()]));
    socket.on("pong", () => this.#awaitingPong.delete(socket));
    socket.on("close", () => this.#sockets.delete(socket));
    this.#sockets.add(socket);
  }

  /** Drops sockets that ignored the last ping, and shows the rest that the line is alive. */
  beat() {
    for (const socket of this.#sockets) {
      if (this.#awaitingPong.has(socket)) socket.terminate();
      this.#awaitingPong.add(socket);
      socket.ping();
    }
    this.#broadcast(HEARTBEAT);
  }

  #publish(event) {
    // Only the newest event on a subject matters, and it goes last so that order is kept.
    const key = `${event.type} ${event.venueId ?? event.venues?.map(({ id }) => id)}`;
    this.#pending.delete(key);
    this.#pending.set(key, event);
    if (this.#scheduled) return;
    this.#scheduled = true;
    const rest = this.#restUntil - performance.now();
    if (rest > 0) setTimeout(() => this.#flush(), rest);
    else setImmediate(() => this.#flush());
  }

  #flush() {
    const started = performance.now();
    const frame = Buffer.from(JSON.stringify([...this.#pending.values()]));
    this.#pending.clear();
    this.#scheduled = false;
    this.#broadcast(frame);
    this.#restUntil = performance.now() + (performance.now() - started) * REST_PER_BROADCAST;
  }

  #broadcast(frame) {
    for (const socket of this.#sockets) {
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(frame, AS_TEXT);
    }
  }
}
