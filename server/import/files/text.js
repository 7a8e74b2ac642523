import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";
import { createGunzip } from "node:zlib";
import { TextDecoder, getBOMEncoding, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { refuseForeignFormat } from "./foreignFormats.js";

export const MEGABYTE = 1024 * 1024;
const CHUNK_BYTES = 64 * 1024;
const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);

/** A file's text in chunks, unzipped, with every line ending in "\n". */
export async function* readText(file, { encoding = "utf-8", maxMegabytes, onProgress }) {
  if (!normalizeEncoding(encoding)) {
    throw new Error(`--encoding ${encoding} is unknown; use a name like windows-1252`);
  }
  const { size, open } = await measure(file, maxMegabytes);
  let decoder;
  let bytesRead = 0;
  let afterReturn = false;
  for await (const bytes of open()) {
    if (bytesRead === 0) refuseForeignFormat(bytes);
    bytesRead += bytes.length;
    // Node 20's own decoder gets œ and € wrong in Windows-1252.
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
    const text = decode(decoder, bytes, { stream: bytesRead < size });
    yield (afterReturn ? text.replace(/^\n/, "") : text).replace(/\r\n?/g, "\n");
    afterReturn = text.endsWith("\r");
    onProgress?.(bytesRead / size);
  }
}

// Unzipping is far quicker than parsing, so a trial run refuses a huge or broken archive early.
async function measure(file, maxMegabytes) {
  const stats = await stat(file).catch((error) => {
    throw error.code === "ENOENT" ? new Error(`There is no file "${file}"`) : error;
  });
  if (!stats.isFile()) throw new Error(`"${file}" is not a regular file`);
  const isZipped = GZIP_MAGIC.equals(await buffer(createReadStream(file, { end: 1 })));
  const open = () => (isZipped ? unzip(file) : createReadStream(file));
  const limit = maxMegabytes * MEGABYTE;
  const size = isZipped ? await countBytes(open(), limit) : stats.size;
  if (size > limit) {
    throw new Error(`The file is over the limit of ${maxMegabytes} MB, counted after unzipping`);
  }
  return { size, open };
}

async function* unzip(file) {
  try {
    // Errors reach the reader of the last stream, so the callback has nothing to do.
    yield* pipeline(createReadStream(file), createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
  } catch (cause) {
    throw new Error(`The gzip file is damaged (${cause.message})`, { cause });
  }
}

async function countBytes(chunks, limit) {
  let count = 0;
  for await (const bytes of chunks) {
    count += bytes.length;
    if (count > limit) break;
  }
  return count;
}

function decode(decoder, bytes, options) {
  try {
    const text = decoder.decode(bytes, options);
    if (text.includes("\0")) throw new Error("Text holds no NUL");
    return text;
  } catch (cause) {
    throw new Error(
      `The file is not ${decoder.encoding.toUpperCase()} text. Save it as CSV UTF-8, or name its ` +
        "encoding, such as --encoding windows-1252 (Western) or --encoding windows-1251 (Cyrillic)",
      { cause },
    );
  }
}
