import { QueryClient } from "@tanstack/react-query";

// Calls always go out and fail at once when offline, because nothing may be queued.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always" },
  },
});
