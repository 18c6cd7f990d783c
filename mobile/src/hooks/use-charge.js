import { findBankCheck, isProcessing } from "@fourways/domain/payment-attempts";
import { NOT_CHARGED } from "@fourways/domain/schemas/payments";
import { SECOND } from "@fourways/domain/time";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { buzz } from "#src/services/haptics";
import { queryKeys } from "#src/services/query-keys";
import { storeRequest } from "#src/services/request-cache";

import { usePorts } from "./use-ports.js";
import { useRequestMutation } from "./use-requests.js";

const CHECK_EVERY = 2 * SECOND;

/** True when the server gave no verdict, so the charge may have gone through. */
const leavesDoubt = ({ status, code }) =>
  status === 0 || code === "payment_in_progress" || (status >= 500 && code !== "processor_timeout");

/** Each charge can have a check of its own. The same check twice means that it was left undone. */
async function withBankChecks(browser, send, lastUrl) {
  try {
    return await send();
  } catch (error) {
    if (error.code !== "action_required" || error.action_url === lastUrl) throw error;
    await browser.open(error.action_url);
    return withBankChecks(browser, send, error.action_url);
  }
}

/**
 * `start(card)` runs `send(choice)`, a call that pays for `request` or for its extra `extraId`,
 * through the bank's check if there is one. A call that gets no verdict `isChecking` until the server
 * has settled it. By then the request shows a charge that went through, so `error` is for a caller
 * still unpaid.
 */
export function useCharge(request, send, extraId) {
  const { api, browser } = usePorts();
  const queryClient = useQueryClient();

  const attempt = useRequestMutation(request.id, async (card) => {
    const choice = { payment_method_id: card.id, return_to: "app" };
    const response = await withBankChecks(browser, () => send(choice));
    buzz();
    return response;
  });

  const isInDoubt = attempt.isError && leavesDoubt(attempt.error);
  const needsCheck = (isSettled) =>
    !attempt.isPending && (isProcessing(request, extraId) || (isInDoubt && !isSettled));

  // Keyed by attempt, so that an answer from before it can never count as its verdict.
  const { data: isSettled } = useQuery({
    queryKey: queryKeys.paymentCheck(extraId ?? request.id, attempt.submittedAt),
    async queryFn({ signal }) {
      const fresh = await api.get(`/requests/${request.id}`, {}, { signal });
      if (isProcessing(fresh, extraId)) return false;
      storeRequest(queryClient, fresh);
      return true;
    },
    enabled: (check) => needsCheck(check.state.data),
    refetchInterval: CHECK_EVERY,
    gcTime: 0,
  });

  const isChecking = needsCheck(isSettled);
  const failure = isInDoubt ? { message: NOT_CHARGED } : attempt.error;
  return {
    start: attempt.mutate,
    forget: attempt.reset,
    isChecking,
    wasInterrupted: attempt.isIdle && Boolean(findBankCheck(request, extraId)),
    isBusy: attempt.isPending || isChecking,
    isSuccess: attempt.isSuccess,
    error: isChecking ? null : failure,
  };
}
