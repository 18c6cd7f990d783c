import { useInfiniteQuery } from "@tanstack/react-query";

import { usePorts } from "./use-ports.js";

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** One of the API's lists. Its `data` is the first page, with the items of every page loaded. */
export function usePagedQuery({ path, query, ...options }) {
  const { api } = usePorts();
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => api.get(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    ...options,
  });
}
