import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

/** Runs a program in the open, and ends this process if it fails. */
export function run(program, words, { cwd = ROOT, env } = {}) {
  const { status, error } = spawnSync(program, words, {
    cwd,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const node = (words, options) => run(process.execPath, words, options);

// On Windows `npm` is a batch file, which only a shell can start, so its script is run instead.
export const npm = (...words) =>
  process.env.npm_execpath ? node([process.env.npm_execpath, ...words]) : run("npm", words);
