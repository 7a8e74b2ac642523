import { QueryClient } from "@tanstack/react-query";
import { retryDelay } from "./liveChannel";

const PASSING_FAILURES = ["offline", "server_error", "database_unavailable", "too_many_requests"];

// Calls always go out, whatever the phone thinks of its network. A read is tried until it works,
// so screens show its `failureReason`; a write fails at once, because nothing may be queued.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      retry: (_, { code }) => PASSING_FAILURES.includes(code),
      retryDelay,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: "always" },
  },
});

/** Fetches again, unless that is already under way. */
export function revalidate({ queryKey }) {
  queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Fetches again at once, giving up on calls that are on their way or waiting for another try. */
export function refresh({ queryKey } = {}) {
  queryClient.cancelQueries({ queryKey }).then(() => revalidate({ queryKey }));
}
