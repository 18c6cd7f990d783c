import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { refreshQueries } from "#src/services/refresh-queries";

import { usePagedQuery } from "./use-paged-query.js";
import { usePorts } from "./use-ports.js";

export const requestKeys = {
  lists: ["requests"],
  leads: ["leads"],
  detail: (id) => ["request", id],
};

export function useRequest(id) {
  const { api } = usePorts();
  return useQuery({
    queryKey: requestKeys.detail(id),
    queryFn: () => api.get(`/requests/${encodeURIComponent(id)}`),
  });
}

const useGroup = (group) =>
  usePagedQuery({ queryKey: [...requestKeys.lists, group], path: "/requests", query: { group } });

/** A trucker's requests or a provider's jobs, as one query whose data is `{ active, past }`. */
export function useOwnRequests() {
  const active = useGroup("active");
  const past = useGroup("past");
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = active.hasNextPage ? active : past;
  return {
    data: active.data &&
      past.data && { active: active.data.items, past: active.hasNextPage ? [] : past.data.items },
    dataUpdatedAt: Math.min(active.dataUpdatedAt, past.dataUpdatedAt),
    isError: active.isError || past.isError,
    error: active.error ?? past.error,
    refetch: () => Promise.all([active.refetch(), past.refetch()]),
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    dropLaterPages() {
      active.dropLaterPages();
      past.dropLaterPages();
    },
  };
}

export const useLeads = () => usePagedQuery({ queryKey: requestKeys.leads, path: "/leads" });

/** Refetches a request and its lists. A `response` that holds the request is shown meanwhile. */
export async function refreshRequest(queryClient, id, response) {
  const queryKey = requestKeys.detail(id);
  queryClient.invalidateQueries({ queryKey: requestKeys.lists });
  queryClient.invalidateQueries({ queryKey: requestKeys.leads });
  await queryClient.cancelQueries({ queryKey });
  if (!response) return queryClient.invalidateQueries({ queryKey });

  queryClient.setQueryData(queryKey, response);
  // A delayed response can be older than the data that it replaces.
  refreshQueries(queryClient, (key) => key[0] === queryKey[0] && key[1] === id);
}

/**
 * A write that changes request `id`, pending until the screen shows the change. A failure refreshes
 * the request too, since a write whose response was lost may still have happened.
 */
export function useRequestMutation(id, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (response) => refreshRequest(queryClient, id, response?.id === id && response),
    onError: () => void refreshRequest(queryClient, id),
  });
}
