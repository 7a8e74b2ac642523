import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { pipeline } from "node:stream";

/**
 * The line between the app and the server. It logs `calls`, and `spoil` gives those that match a
 * fate: "cut", "lost" (the server acts, but its answer is dropped), "portal", or a promise to wait for.
 */
export async function openNetwork(port) {
  const calls = [];
  const sockets = new Set();
  let faults = [];
  const nameOf = ({ method, url }) => `${method} ${url.split("?")[0]}`;
  const fateOf = (request) => faults.find(([pattern]) => pattern.test(nameOf(request)))?.[1];

  const line = http.createServer(async (request, response) => {
    calls.push(nameOf(request));
    const fate = await fateOf(request);
    if (fate === "cut") return response.destroy();
    if (fate === "portal") return response.end("<html>Welcome to our Wi-Fi</html>");
    const { method, url: path, headers } = request;
    const onward = http.request(
      { host: "127.0.0.1", port, method, path, headers, agent: false },
      (answer) =>
        fate === "lost"
          ? response.destroy()
          : answer.pipe(response.writeHead(answer.statusCode, answer.headers)),
    );
    pipeline(
      request,
      onward.on("error", () => response.destroy()),
      () => {},
    );
  });
  line.on("upgrade", (request, socket) => {
    if (fateOf(request)) return socket.destroy();
    const onward = net.connect(port, "127.0.0.1");
    const headers = Object.entries(request.headers).map((pair) => `${pair.join(": ")}\r\n`);
    onward.write(`GET ${request.url} HTTP/1.1\r\n${headers.join("")}\r\n`);
    sockets.add(socket.on("close", () => sockets.delete(socket)));
    pipeline(socket, onward, socket, () => {});
  });
  await once(line.listen(0, "127.0.0.1"), "listening");

  const dropSockets = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${line.address().port}`,
    calls,
    sockets,
    spoil(fate, pattern = /./) {
      faults.unshift([pattern, fate]);
      if (pattern.test("GET /live")) dropSockets();
    },
    mend: () => (faults = []),
    close() {
      dropSockets();
      line.close().closeAllConnections();
    },
  };
}
