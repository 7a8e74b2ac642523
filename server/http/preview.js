import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";

const PREVIEW = fileURLToPath(new URL("../../preview", import.meta.url));

/** Serves the app's browser build. Its policy lets the page call this server and no other. */
export async function previewRoutes(app) {
  if (!existsSync(path.join(PREVIEW, "index.html"))) {
    app.get(
      "/",
      { schema: { hide: true } },
      async () => "The API is up. Build the browser preview with: npm run build",
    );
    return;
  }
  await app.register(helmet, {
    // TLS belongs to the proxy in front, and a phone on the same network comes without it.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        workerSrc: ["blob:"],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(staticFiles, {
    root: PREVIEW,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const namedByContent = /[0-9a-f]{32}/.test(path.basename(file));
      response.setHeader(
        "cache-control",
        namedByContent ? "max-age=31536000, immutable" : "no-cache",
      );
    },
  });
}
