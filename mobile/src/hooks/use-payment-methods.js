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
  return { query, methods, selected, isChanging, entryModes: query.data?.entry_modes };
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
  return useMethodChange(async (card) => {
    const { url } = await api.post("/payment-methods/entry");
    return api.post("/payment-methods", { token: await postCard(url, card) });
  });
}

/** Resolves to the card that was entered on the processor's page, or to null if none was. */
export function useHostedEntry() {
  const { api, browser } = usePorts();
  // Kept until the server decides, so that a retry does not ask for the card again.
  const unsavedToken = useRef(null);

  async function requestToken() {
    const { url } = await api.post("/payment-methods/hosted-entry", { return_to: "app" });
    const returnUrl = await browser.open(url);
    return returnUrl && new URL(returnUrl).searchParams.get("token");
  }

  return useMethodChange(async () => {
    const token = unsavedToken.current ?? (await requestToken());
    unsavedToken.current = null;
    if (!token) return null;

    return api.post("/payment-methods", { token }).catch((error) => {
      if (error.code !== "invalid") unsavedToken.current = token;
      throw error;
    });
  });
}
