import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { postCard } from "#src/services/post-card";
import { queryKeys } from "#src/services/query-keys";

import { usePorts } from "./use-ports.js";

const KEY = queryKeys.paymentMethods;

/** The saved cards. `selected` is the one that a charge goes to, and is absent while that changes. */
export function usePaymentMethods() {
  const { api } = usePorts();
  const query = useQuery({ queryKey: KEY, queryFn: () => api.get("/payment-methods") });
  const isChanging = useIsMutating({ mutationKey: KEY }) > 0;
  const methods = query.data?.items;
  const selected = isChanging ? undefined : methods?.find((method) => method.selected);
  return { query, methods, selected, isChanging };
}

function useMethodChange(mutationFn) {
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: KEY });
  return useMutation({
    mutationKey: KEY,
    mutationFn,
    onSuccess: refresh,
    onError: () => void refresh(),
    // A typed card must not linger in the mutation cache.
    gcTime: 0,
  });
}

export function useSelectMethod() {
  const { api } = usePorts();
  return useMethodChange((id) => api.post(`/payment-methods/${id}/select`));
}

export function useRemoveMethod() {
  const { api } = usePorts();
  return useMethodChange((id) => api.delete(`/payment-methods/${id}`));
}

export function useSaveCard() {
  const { api } = usePorts();
  // A save that got no answer is tried again with its token, since a new one would be a second card.
  const unanswered = useRef(null);

  return useMethodChange(async (card) => {
    const typed = JSON.stringify(card);
    const token =
      unanswered.current?.typed === typed
        ? unanswered.current.token
        : await postCard((await api.post("/payment-methods/entry")).url, card);
    unanswered.current = null;

    return api.post("/payment-methods", { token }).catch((error) => {
      if (error.status === 0) unanswered.current = { typed, token };
      throw error;
    });
  });
}

/**
 * The optional wallet port: `requestToken({ amountCents, payee })` shows the device's own payment
 * sheet, and resolves to a token like a typed card's, or to null if the person backs out.
 */
export function useSaveWalletCard() {
  const { api, wallet } = usePorts();
  return useMethodChange(async (payment) => {
    const token = await wallet.requestToken(payment);
    return token && api.post("/payment-methods", { token });
  });
}
