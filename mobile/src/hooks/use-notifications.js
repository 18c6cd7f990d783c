import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { queryKeys } from "#src/services/query-keys";
import { markRead } from "#src/services/read-marks";

import { usePagedQuery } from "./use-paged-query.js";

const queryKey = queryKeys.notifications;

/** The screen that a notification opens. */
export const screenOf = ({ type, request_id }) =>
  `/request/${request_id}${type === "message" ? "/chat" : ""}`;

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
