import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";

import { keepFirstPage } from "#src/services/cache-format";
import { useConnection } from "#src/state/connection";

import { usePorts } from "./use-ports.js";

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/**
 * One of the API's lists. Its `data` is the first page, with the items of every page loaded. The
 * optional `isVisible()` tells `refreshVisibleQueries` whether the caller has the list on screen.
 */
export function usePagedQuery({ queryKey, path, query, isVisible }) {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    meta: { isVisible },
  });

  /**
   * A refetch requests every loaded page in sequence, so this makes it one call again. The pages
   * are kept while they could not be fetched again.
   */
  function dropLaterPages() {
    const { data, dataUpdatedAt, error } = queryClient.getQueryState(queryKey);
    if (data?.pages.length > 1 && !error && useConnection.getState().isOnline) {
      queryClient.setQueryData(queryKey, keepFirstPage, { updatedAt: dataUpdatedAt });
    }
  }

  // Spreading `result` would subscribe the caller to all of its properties.
  const { data, dataUpdatedAt, isError, error, refetch } = result;
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  return {
    data,
    dataUpdatedAt,
    isError,
    error,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    dropLaterPages,
  };
}
