import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "#src/services/query-keys";
import { markRead } from "#src/services/read-marks";

import { usePagedQuery } from "./use-paged-query.js";

const queryKey = queryKeys.notifications;

const PATHS_BY_TOPIC = { payouts: "/earnings", verification: "/verification" };

/** The screen that a notification opens. */
export function screenOf({ type, topic, request_id }) {
  if (topic) return PATHS_BY_TOPIC[topic] ?? "/settings";
  return `/request/${request_id}${type === "message" ? "/chat" : ""}`;
}

export const useNotifications = () => usePagedQuery({ queryKey, path: "/notifications" });

/** Returns a function that marks the given `ids` as read, or every notification received so far. */
export function useMarkRead() {
  const queryClient = useQueryClient();
  return useCallback(
    (ids) => {
      const [newest] = queryClient.getQueryData(queryKey).pages[0].items;
      markRead(queryClient, ids ? { ids } : { through: newest.created_at });
    },
    [queryClient],
  );
}
