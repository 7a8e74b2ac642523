import websocket from "@fastify/websocket";
import { HEARTBEAT_MS } from "#domain/limits.js";
import { inCity } from "../http/records.js";
import { Refusal } from "../refusal.js";
import { Room } from "./room.js";

const LARGEST_FRAME_BYTES = 1024;
// Clients have nothing to say; a few frames are let pass for libraries that send keep-alives.
const FRAMES_PER_HEARTBEAT = 20;
const UPGRADE_WITHIN_MS = 1000;
const GOING_AWAY = 1001;

export async function liveRoutes(app, { directory }) {
  const rooms = new Map();
  const heartbeat = setInterval(() => rooms.forEach((room) => room.beat()), HEARTBEAT_MS);

  await app.register(websocket, {
    options: { maxPayload: LARGEST_FRAME_BYTES, closeTimeout: 1000 },
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      clearInterval(heartbeat);
      for (const socket of this.websocketServer.clients) socket.close(GOING_AWAY);
      this.websocketServer.close();
    },
  });

  // Node no longer watches a connection that asked for an upgrade, so one that some other route
  // answers would stay open for ever. Becoming a WebSocket clears this timeout.
  app.server.prependListener("upgrade", (_request, socket) =>
    socket.setTimeout(UPGRADE_WITHIN_MS, () => socket.destroy()),
  );

  app.route({
    method: "GET",
    url: "/live",
    schema: { summary: "Follow a city's live scores over a WebSocket", querystring: inCity },
    async preHandler({ query: { cityId } }) {
      directory.mapOf(cityId).model.keepTime();
      if (!rooms.has(cityId)) rooms.set(cityId, new Room(directory.liveCity(cityId)));
    },
    async handler() {
      throw new Refusal("invalid_input", { fields: { request: "Connect with a WebSocket" } });
    },
    wsHandler(socket, { query: { cityId } }) {
      dropIfFlooding(socket);
      rooms.get(cityId).join(socket);
    },
  });
}

function dropIfFlooding(socket) {
  let frames = 0;
  let countingUntil = 0;
  const count = () => {
    if (performance.now() > countingUntil)
      [frames, countingUntil] = [0, performance.now() + HEARTBEAT_MS];
    if (++frames > FRAMES_PER_HEARTBEAT) socket.terminate();
  };
  socket.on("message", count).on("ping", count).on("pong", count);
}
