import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

/** What became of a lead that this provider can no longer open. */
export function useLeadOutcome(requestId) {
  const { api } = usePorts();
  return useQuery({
    queryKey: queryKeys.leadOutcome(requestId),
    queryFn: () => api.get(`/requests/${encodeURIComponent(requestId)}/outcome`),
    // An earlier reason, such as being off duty, must not be shown again from the cache.
    gcTime: 0,
    staleTime: 0,
  });
}
