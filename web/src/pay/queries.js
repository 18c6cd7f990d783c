import { isEnded } from "@fourways/domain/lifecycle";
import { SECOND } from "@fourways/domain/time";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { api } from "./api.js";
import { getToken } from "./session.js";

const PAGE_KEY = ["page"];

async function fetchPage() {
  const link = await api.get("/payment-link");
  const canView = link.has_booked || link.status === "open";
  return { link, request: canView ? await api.get(`/requests/${link.request_id}`) : null };
}

function getPollInterval({ state: { data, error } }) {
  if (error?.status === 401) return false;
  return isEnded(data?.link.status) ? 15 * SECOND : 2 * SECOND;
}

/** The `link` and, while the token may see it, the `request`. */
export const usePageQuery = () =>
  useQuery({
    queryKey: PAGE_KEY,
    queryFn: fetchPage,
    refetchInterval: getPollInterval,
    // When someone else books, the request is refused and a payer's token gives way to the link's.
    retry: (failureCount) => failureCount < 2 && getToken() !== null,
    retryDelay: 200,
  });

/** A write that settles, well or badly, only once the page shows the request as it then stands. */
export function useRequestMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PAGE_KEY }),
    // A typed card must not stay in the mutation cache.
    gcTime: 0,
  });
}

export const useCardsQuery = () =>
  useQuery({ queryKey: [...PAGE_KEY, "cards"], queryFn: () => api.get("/payment-methods") });
