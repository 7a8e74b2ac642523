import { STATUS_CODES } from "node:http";
import { isDatabaseUnavailable } from "../db/unavailable.js";
import { Refusal } from "../refusal.js";

export function answerError(error, request, reply) {
  const refusal = refusalFor(error);
  if (refusal.statusCode >= 500) {
    request.log.error({ route: request.routeOptions?.url, ...loggable(error) }, refusal.body.code);
  }
  reply.header("access-control-allow-origin", "*").code(refusal.statusCode).send(refusal.body);
}

/** Answers a request that Node's parser gave up on, which no route ever sees. */
export function answerUnreadable(error, socket) {
  const refusal = error.code === "HPE_HEADER_OVERFLOW" ? new Refusal("too_large") : malformed();
  const status = `${refusal.statusCode} ${STATUS_CODES[refusal.statusCode]}`;
  const head = `HTTP/1.1 ${status}\r\ncontent-type: application/json\r\nconnection: close`;
  if (socket.writable) socket.write(`${head}\r\n\r\n${JSON.stringify(refusal.body)}`);
  socket.destroy();
}

/** An error's kind and place. Its message is left out: drivers quote the values of a query. */
export function loggable({ name, code, message, stack = "" }) {
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  return { error: name, code, at: frames.slice(0, 5).map((frame) => frame.trim()) };
}

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return new Refusal("invalid_input", { fields: fieldMessages(error) });
  if (error.statusCode === 413) return new Refusal("too_large");
  if (error.statusCode === 403 || error.statusCode === 404) return new Refusal("not_found");
  if (error.statusCode < 500) return malformed();
  return new Refusal(isDatabaseUnavailable(error) ? "database_unavailable" : "server_error");
}

function malformed() {
  return new Refusal("invalid_input", {
    fields: { request: "Send a well-formed URL and a JSON body" },
  });
}

function fieldMessages({ validation, validationContext }) {
  const fields = {};
  for (const { instancePath, message } of validation) {
    fields[instancePath.split("/")[1] || validationContext] ??= message;
  }
  return fields;
}
