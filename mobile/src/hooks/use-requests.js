import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";
import { fetchRequest, refetchRequest, storeRequest } from "#src/services/request-cache";

import { usePagedQuery } from "./use-paged-query.js";
import { usePorts } from "./use-ports.js";

export function useRequest(id, queryOptions) {
  const { api } = usePorts();
  return useQuery({
    queryKey: queryKeys.request(id),
    queryFn: ({ client }) => fetchRequest({ api, queryClient: client }, id),
    ...queryOptions,
  });
}

const useGroup = (group) =>
  usePagedQuery({ queryKey: queryKeys.requestList(group), path: "/requests", query: { group } });

/** The active request that was posted again from the same original as `request`, if there is one. */
export function useActiveRepost({ id, repost_of }) {
  const originalId = repost_of ?? id;
  return useGroup("active").data?.items.find(
    (row) => row.repost_of === originalId && row.id !== id,
  );
}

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

export const useLeads = () => usePagedQuery({ queryKey: queryKeys.leads, path: "/leads" });

/**
 * A write that changes request `id`, pending until the screen shows the change. A failure refreshes
 * the request too, since a write whose response was lost may still have happened.
 */
export function useRequestMutation(id, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.request(id),
    mutationFn,
    onSuccess: (response) =>
      response?.version ? storeRequest(queryClient, response) : refetchRequest(queryClient, id),
    onError: () => void refetchRequest(queryClient, id),
  });
}
