// If V8 collects garbage while no process.nextTick record is alive, it forgets their shape and
// builds every later one the slow way, which costs /scores about a tenth of its rate. Keep one.
import { executionAsyncResource } from "node:async_hooks";

process.nextTick(() => {
  globalThis[Symbol("a tick kept alive")] = executionAsyncResource();
});
