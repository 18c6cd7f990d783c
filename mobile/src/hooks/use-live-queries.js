import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";
import { refreshQueries } from "#src/services/refresh-queries";
import { handleRequestEvent } from "#src/services/request-cache";

import { useRealtimeEvents } from "./use-realtime.js";
import { receiveMessage } from "./use-thread.js";

const SIGNED_OUT_CODE = 4401;

/** By type: the server's events in domain/src/events.js, and the realtime port's own two. */
const EVENT_HANDLERS = {
  quote: handleRequestEvent,
  status: handleRequestEvent,
  message: receiveMessage,
  lead(queryClient, { request_id }) {
    const keys = [queryKeys.leads, queryKeys.notifications, queryKeys.request(request_id)];
    refreshQueries(queryClient, keys);
  },
  notification(queryClient, { request_id, notification }) {
    refreshQueries(queryClient, [queryKeys.notifications]);
    // No other event reports a change to the request's count of unread messages.
    if (notification.type === "message")
      refreshQueries(queryClient, [queryKeys.request(request_id)]);
  },
  connected: (queryClient) => refreshQueries(queryClient),
  disconnected(queryClient, { code }) {
    // After a sign-out on another phone, the resulting 401 leads back to Welcome.
    if (code === SIGNED_OUT_CODE) refreshQueries(queryClient);
  },
};

/** Keeps the query cache in step with the socket's events. */
export function useLiveQueries() {
  const queryClient = useQueryClient();
  useRealtimeEvents(({ type, ...event }) => EVENT_HANDLERS[type]?.(queryClient, event));
}
