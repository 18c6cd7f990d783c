import { useMutation, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";

import { usePagedQuery } from "./use-paged-query.js";
import { usePorts } from "./use-ports.js";

const queryKey = queryKeys.notifications;

/** The screen that a notification opens. */
export const screenOf = ({ type, request_id }) =>
  `/request/${request_id}${type === "message" ? "/chat" : ""}`;

export const useNotifications = () => usePagedQuery({ queryKey, path: "/notifications" });

/** Returns a function that marks the given `ids` as read, or every notification. */
export function useMarkRead() {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ids) => api.post("/notifications/read", { ids }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
