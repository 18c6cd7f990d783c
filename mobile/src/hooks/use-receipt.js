import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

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

/** PUTs to `path`, and caches the response under `queryKey`. */
function useSave(path, queryKey) {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.put(path, body),
    onSuccess: (saved) => queryClient.setQueryData(queryKey, saved),
  });
}

export const useSaveBilling = (requestId) =>
  useSave(`/requests/${encodeURIComponent(requestId)}/billing`, queryKeys.receipt(requestId));

export function useInvoiceDetails() {
  const { api } = usePorts();
  return useQuery({
    queryKey: queryKeys.invoiceDetails,
    queryFn: () => api.get("/me/invoice-details"),
  });
}

export const useSaveInvoiceDetails = () => useSave("/me/invoice-details", queryKeys.invoiceDetails);
