// A document is a JSON answer that is serialised, hashed and compressed once, then sent many times.
import { createHash } from "node:crypto";
import { promisify } from "node:util";
import zlib from "node:zlib";

const gzip = promisify(zlib.gzip);
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export async function buildDocument(json, cacheControl = "no-cache") {
  const plain = Buffer.from(json);
  const gzipped = await gzip(plain);
  const etag = `"${createHash("sha1").update(gzipped).digest("base64url")}"`;
  const headers = {
    etag: `W/${etag}`,
    vary: "accept-encoding",
    "cache-control": cacheControl,
    "access-control-allow-origin": "*",
  };
  const form = (body, encoding) => ({
    body,
    headers: {
      ...headers,
      ...encoding,
      "content-type": "application/json",
      "content-length": body.length,
    },
  });
  return {
    etag,
    headers,
    plain: form(plain),
    gzipped: form(gzipped, { "content-encoding": "gzip" }),
  };
}

export function sendDocument({ headers }, reply, document) {
  reply.hijack();
  if (headers["if-none-match"]?.includes(document.etag)) {
    reply.raw.writeHead(304, document.headers).end();
    return;
  }
  const form = ACCEPTS_GZIP.test(headers["accept-encoding"]) ? document.gzipped : document.plain;
  reply.raw.writeHead(200, form.headers).end(form.body);
}
