import { useQuery } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

export const receiptPath = (requestId) => `/requests/${encodeURIComponent(requestId)}/receipt`;

export function useReceipt(requestId) {
  const { api } = usePorts();
  return useQuery({
    queryKey: queryKeys.receipt(requestId),
    queryFn: () => api.get(`${receiptPath(requestId)}.json`),
  });
}
