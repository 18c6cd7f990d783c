import { useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/** The provider's last quote and last-used rates for each service. */
export function useQuoteDefaults({ enabled }) {
  const { api } = usePorts();
  return useQuery({
    queryKey: queryKeys.quoteDefaults,
    queryFn: async () => (await api.get("/quote-defaults")).items,
    enabled,
  });
}

export function useSendQuote(requestId) {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  return useRequestMutation(requestId, async (offer) => {
    await api.post(`/requests/${requestId}/quotes`, offer).catch((error) => {
      if (error.code === "fee_changed")
        queryClient.invalidateQueries({ queryKey: queryKeys.account });
      throw error;
    });
    queryClient.invalidateQueries({ queryKey: queryKeys.quoteDefaults });
  });
}

export function useWithdrawQuote(quote) {
  const { api } = usePorts();
  return useRequestMutation(quote.request_id, () => api.post(`/quotes/${quote.id}/withdraw`));
}
