import { subscriberOf } from "./address.js";

/**
 * Starts one waiting request of each address per turn of the event loop, so that however many a
 * client sends, others' are read and answered in between.
 */
export function createTurns() {
  const queues = new Map();

  function startNextOfEach() {
    for (const [address, queue] of queues) {
      if (queue.size === 0) queues.delete(address);
      for (const [request, start] of queue) {
        queue.delete(request);
        if (request.socket.destroyed) continue;
        start();
        break;
      }
    }
    if (queues.size > 0) setImmediate(startNextOfEach);
  }

  return (request, start) => {
    const address = subscriberOf(request.ip ?? "");
    if (queues.size === 0) setImmediate(startNextOfEach);
    if (!queues.has(address)) queues.set(address, new Map());
    queues.get(address).set(request, start);
  };
}
