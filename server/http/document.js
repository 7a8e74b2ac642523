// A document is a JSON answer that is serialised, hashed and compressed once, then sent many times.
import { createHash } from "node:crypto";
import { pipeline } from "node:stream";
import { promisify } from "node:util";
import zlib from "node:zlib";

const gzip = promisify(zlib.gzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
// zlib goes back to the event loop after each chunk, and under load each turn there is slow.
const IN_LARGE_CHUNKS = { chunkSize: 512 * 1024 };

export async function buildDocument(json, cacheControl = "no-cache") {
  const gzipped = Buffer.from(await gzip(json, IN_LARGE_CHUNKS));
  const etag = `"${createHash("sha1").update(gzipped).digest("base64url")}"`;
  const headers = {
    etag: `W/${etag}`,
    vary: "accept-encoding",
    "cache-control": cacheControl,
    "access-control-allow-origin": "*",
    "access-control-expose-headers": "etag",
  };
  const plainHeaders = { ...headers, "content-type": "application/json" };
  const gzipHeaders = {
    ...plainHeaders,
    "content-encoding": "gzip",
    "content-length": gzipped.length,
  };
  return { etag, gzipped, headers, plainHeaders, gzipHeaders };
}

export function sendDocument({ headers }, reply, document) {
  const response = reply.hijack().raw;
  if (headers["if-none-match"]?.includes(document.etag)) {
    response.writeHead(304, document.headers).end();
  } else if (ACCEPTS_GZIP.test(headers["accept-encoding"])) {
    response.writeHead(200, document.gzipHeaders).end(document.gzipped);
  } else {
    // Few clients lack gzip, and the plain text is too large to keep for them.
    const plain = zlib.createGunzip().end(document.gzipped);
    pipeline(plain, response.writeHead(200, document.plainHeaders), () => {});
  }
}
