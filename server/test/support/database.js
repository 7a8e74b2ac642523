import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

/** Set it to run the server's suite on PostgreSQL. Each test makes and drops its own database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** An empty database on the engine under test: its `location`, its settings as `env`, and `drop`. */
export async function createScratchDatabase() {
  if (!POSTGRES_URL) {
    const folder = await mkdtemp(path.join(tmpdir(), "nightlife-"));
    return {
      location: { file: path.join(folder, "nightlife.sqlite") },
      env: { NIGHTLIFE_DATA: folder, DATABASE_URL: "" },
      drop: () => rm(folder, { recursive: true, force: true }),
    };
  }
  const name = `nightlife_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return {
    location: { url },
    env: { DATABASE_URL: url },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
