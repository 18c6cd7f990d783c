import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "#src/services/query-keys";
import { markRead } from "#src/services/read-marks";

import { useLiveList } from "./use-live-list.js";
import { usePagedQuery } from "./use-paged-query.js";

const queryKey = queryKeys.notifications;
const path = "/notifications";

const PATHS_BY_TOPIC = { payouts: "/earnings", verification: "/verification" };

/** The screen that a notification opens. */
export function screenOf({ type, topic, request_id }) {
  if (topic) return PATHS_BY_TOPIC[topic] ?? "/settings";
  return `/request/${request_id}${type === "message" ? "/chat" : ""}`;
}

export const useNotifications = () => useLiveList({ queryKey, path });

/** The response, for the parts that events keep current with no call: `unread`, `items` and `active`. */
export const useInbox = () => usePagedQuery({ queryKey, path, isVisible: () => false }).data;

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
