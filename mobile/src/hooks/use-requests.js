import { isEnded } from "@fourways/domain/lifecycle";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";
import { fetchRequest, refetchRequest, storeRequest } from "#src/services/request-cache";

import { useLiveList } from "./use-live-list.js";
import { useOfflineExpiry } from "./use-offline-expiry.js";
import { usePorts } from "./use-ports.js";

export function useRequest(id, queryOptions) {
  const { api } = usePorts();
  const applyExpiry = useOfflineExpiry();
  const query = useQuery({
    queryKey: queryKeys.request(id),
    queryFn: ({ client }) => fetchRequest({ api, queryClient: client }, id),
    ...queryOptions,
  });
  const request = applyExpiry(query.data);
  return request === query.data ? query : { ...query, data: request };
}

/** As `useRequest`, but it leaves a cached copy to be refetched by events and reconnects. */
export const useCachedRequest = (id) => useRequest(id, { staleTime: Infinity });

const useGroup = (group) =>
  useLiveList({
    queryKey: queryKeys.requestList(group),
    path: "/requests",
    query: { group, order: group === "active" ? "due" : undefined },
  });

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
  const applyExpiry = useOfflineExpiry();
  const activeRequests = active.data?.items.map(applyExpiry);
  return {
    data: activeRequests &&
      past.data && {
        active: activeRequests.filter(({ status }) => !isEnded(status)),
        past: [
          ...activeRequests.filter(({ status }) => isEnded(status)),
          ...(active.hasNextPage ? [] : past.data.items),
        ],
      },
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

export function useLeads() {
  const query = useLiveList({ queryKey: queryKeys.leads, path: "/leads" });
  const applyExpiry = useOfflineExpiry();
  if (!query.data) return query;

  const items = query.data.items.filter((lead) => applyExpiry(lead).status === "open");
  const total = query.data.total - (query.data.items.length - items.length);
  return { ...query, data: { ...query.data, items, total } };
}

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
