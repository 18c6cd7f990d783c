import { SECOND } from "@fourways/domain/time";
import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { api, API_ROOT } from "./api.js";
import { showToast } from "./components/toast.jsx";

const ROOT_KEY = "console";
export const POLL_INTERVALS = { fast: 5 * SECOND, slow: 60 * SECOND };

// The queue changes with the clock as well as with events, so it is polled. Polling before the
// first success would keep replacing the error with the skeleton.
export const LIVE = { refetchInterval: ({ state }) => Boolean(state.data) && POLL_INTERVALS.fast };

export const useConsoleQuery = (path, { search, ...options } = {}) =>
  useQuery({
    queryKey: [ROOT_KEY, path, search],
    queryFn: () => api.get(API_ROOT + path, search),
    ...options,
  });

/** Its `data` is the first page, with the `items` of every page loaded. */
export const usePagedQuery = (path, search) =>
  useInfiniteQuery({
    queryKey: [ROOT_KEY, path, search, "pages"],
    queryFn: ({ pageParam }) => api.get(API_ROOT + path, { ...search, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) }),
  });

/** Returns `postAction(paths, body, confirmation)`, which posts to one path or several in turn. */
export function usePostAction() {
  const queryClient = useQueryClient();
  return async (paths, body, confirmation) => {
    try {
      let response;
      for (const path of [paths].flat()) response = await api.post(API_ROOT + path, body);
      if (response.warning) showToast(`${confirmation} ${response.warning}`, "amber");
      else showToast(confirmation, "success");
    } catch (error) {
      // The refresh below can remove the form that would show this.
      if (error.status === 409) showToast(error.message, "amber");
      throw error;
    } finally {
      await queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
    }
  };
}
