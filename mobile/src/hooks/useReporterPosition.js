import { useQuery } from "@tanstack/react-query";
import { reporterPosition } from "../flows/reporting";
import { selectPosition, useLocationStore } from "../stores/locationStore";

const FIX_EVERY_MS = 3000;

/** The user's position, kept exact while they walk up to a door, and why it could not be found. */
export function useReporterPosition() {
  const position = useLocationStore(selectPosition);
  const { error, refetch } = useQuery({
    queryKey: ["position"],
    queryFn: reporterPosition,
    gcTime: 0,
    // A refusal is not tried again unasked, since each try can show a prompt.
    refetchInterval: FIX_EVERY_MS,
    enabled: ({ state }) => !state.error,
  });
  return { position, error, retry: refetch };
}
