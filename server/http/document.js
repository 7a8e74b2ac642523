// A document is a JSON answer that is serialised, hashed and compressed once, then sent many times.
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";

const gzip = promisify(zlib.gzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
// zlib goes back to the event loop after each chunk, and under load each turn there is slow.
const IN_LARGE_CHUNKS = { chunkSize: 512 * 1024 };

export async function buildDocument(json, cacheControl = "no-cache") {
  const gzipped = Buffer.from(await gzip(json, IN_LARGE_CHUNKS));
  const etag = `"${createHash("sha1").update(gzipped).digest("base64url")}"`;
  return {
    etag,
    gzipped,
    headers: { etag: `W/${etag}`, vary: "accept-encoding", "cache-control": cacheControl },
  };
}

export function sendDocument({ headers }, reply, document) {
  reply.headers(document.headers);
  if (headers["if-none-match"]?.includes(document.etag)) return reply.code(304).send();
  reply.type("application/json");
  if (ACCEPTS_GZIP.test(headers["accept-encoding"]))
    return reply.header("content-encoding", "gzip").send(document.gzipped);
  // Few clients lack gzip, and the plain text is too large to keep for them.
  return reply.send(zlib.createGunzip().end(document.gzipped));
}
