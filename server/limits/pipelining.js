import { Refusal } from "../refusal.js";
import { createTurns } from "./turns.js";

const MOST_IN_FLIGHT = 8;

/**
 * An onRequest hook that ends a connection which sends many requests without awaiting the answers.
 * A lone read of the map comes from memory and starts at once; all else takes turns.
 */
export function limitPipelining(clock) {
  const connections = new WeakMap();
  const inTurn = createTurns();

  return (request, reply, done) => {
    const { socket, method } = request;
    if (!connections.has(socket)) connections.set(socket, { inFlight: 0, refused: false });
    const connection = connections.get(socket);
    // Nothing is answered after a refusal that closes the connection.
    if (connection.refused) return;
    if (connection.inFlight === MOST_IN_FLIGHT) {
      connection.refused = true;
      reply.header("connection", "close");
      return done(
        new Refusal("too_many_requests", {
          limit: "requests in flight",
          nextAllowedAt: clock.now(),
        }),
      );
    }
    connection.inFlight += 1;
    reply.raw.on("finish", () => (connection.inFlight -= 1));
    const isMapRead = method === "GET" && request.routeOptions.config.access === "guest";
    if (isMapRead && connection.inFlight === 1) done();
    else inTurn(request, done);
  };
}
