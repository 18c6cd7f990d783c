import { queryKeys } from "#src/services/query-keys";

import { usePagedQuery } from "./use-paged-query.js";
import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

export const useProviderComments = (providerId) =>
  usePagedQuery({
    queryKey: queryKeys.comments(providerId),
    path: `/providers/${providerId}/comments`,
    query: { limit: 5 },
  });

export function useRateProvider(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, (review) =>
    api.post(`/requests/${requestId}/rating`, review),
  );
}
