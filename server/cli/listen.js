import { once } from "node:events";
import { buildApp } from "../app.js";

const DRAIN_LIMIT_MS = 10_000;

/** Serves until SIGINT or SIGTERM, then lets the requests under way finish. */
export async function serveUntilStopped(options, whenListening = () => {}) {
  const stopped = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  const app = await buildApp({ ...options, logger: { level: "warn" } });
  try {
    const { host, port } = options.settings;
    await app.listen({ host, port });
    const shownHost = host.includes(":") ? `[${host}]` : host;
    await whenListening(app);
    console.log(`Open http://${shownHost}:${app.server.address().port}`);
    await stopped;
  } finally {
    // A kept-alive connection turns idle only once its request ends, after close() has looked.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
