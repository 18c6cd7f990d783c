import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "#src/services/query-keys";
import { currentTimeZone } from "#src/design/time-zone";

import { useLiveList } from "./use-live-list.js";
import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

/** `month` is "YYYY-MM", or null for whichever month it is now. */
export const useEarnings = (month) =>
  useLiveList({
    queryKey: queryKeys.monthEarnings(month),
    path: "/earnings",
    query: { month, tz: currentTimeZone() },
  });

export const usePayouts = () => useLiveList({ queryKey: queryKeys.payouts, path: "/payouts" });

/** Opens the processor's page for bank details, and is pending until its outcome shows. */
export function usePayoutSetup() {
  const { api, browser } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { url } = await api.post("/payouts/setup", { return_to: "app" });
      await browser.open(url);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.payouts }),
  });
}

export function useRefund(requestId) {
  const { api } = usePorts();
  return useRequestMutation(requestId, (refund) =>
    api.post(`/requests/${requestId}/refunds`, refund),
  );
}

/** Payouts move with no live event, so a screen calls this whenever it comes into view. */
export function useRefreshEarnings() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: queryKeys.earnings }, { cancelRefetch: false }),
    [queryClient],
  );
}
