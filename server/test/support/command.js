import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { eventually } from "./eventually.js";

const NIGHTLIFE = fileURLToPath(new URL("../../cli/nightlife.js", import.meta.url));

/** Starts `nightlife` as a process of its own, killed when the test `t` ends. */
function startCommand(t, args, env) {
  const child = spawn(process.execPath, [NIGHTLIFE, ...args], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", ...env },
  });
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) {
    child[name].setEncoding("utf8").on("data", (text) => (output[name] += text));
  }
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  const stop = (signal) => {
    child.kill(signal);
    return ended;
  };
  t.after(() => stop("SIGKILL"));
  return { output, ended, stop };
}

export const runCommand = (t, args, env) => startCommand(t, args, env).ended;

/** Starts `serve` or `demo` and waits until it listens. */
export async function startListening(t, args, env) {
  const command = startCommand(t, args, env);
  const url = await eventually(() => {
    const printed = /^Open (\S+)\n/m.exec(command.output.stdout);
    assert.ok(printed, command.output.stderr);
    return printed[1];
  });

  async function call(method, path, { token, body } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }
  return { ...command, url, call };
}
