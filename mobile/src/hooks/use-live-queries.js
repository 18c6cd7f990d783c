import { useQueryClient } from "@tanstack/react-query";

import { removeOpenRows } from "#src/services/list-cache";
import { receiveNotification, refreshChatNotification } from "#src/services/notification-cache";
import { queryKeys } from "#src/services/query-keys";
import { applyReadMark } from "#src/services/read-marks";
import { refreshQueries, refreshVisibleQueries } from "#src/services/refresh-queries";
import { handleRequestEvent } from "#src/services/request-cache";
import { handleMessageNotification, receiveMessage } from "#src/services/thread-cache";
import { useRequestDraft } from "#src/state/request-draft";

import { useRealtimeEvents } from "./use-realtime.js";

const SIGNED_OUT_CODE = 4401;

/** By type: the server's events in domain/src/events.js, and the realtime port's own two. */
const EVENT_HANDLERS = {
  quote: handleRequestEvent,
  status: handleRequestEvent,
  message: receiveMessage,
  read(queryClient, mark) {
    applyReadMark(queryClient, mark);
    if (mark.request_id) refreshChatNotification(queryClient, mark.request_id);
  },
  account(queryClient, { change }) {
    if (change === "cards") refreshQueries(queryClient, [queryKeys.paymentMethods]);
    else refreshQueries(queryClient);
  },
  posted(queryClient, { request_id }) {
    // The phone that posted it refreshes its lists on the response.
    const isOwnDraft = request_id === useRequestDraft.getState().draft?.id;
    if (!isOwnDraft) handleRequestEvent(queryClient, { request_id, version: 1 });
  },
  lead(queryClient, { request_id, status }) {
    if (status !== "open") removeOpenRows(queryClient, request_id);
    const keys = [queryKeys.leads, queryKeys.notifications, queryKeys.request(request_id)];
    refreshVisibleQueries(queryClient, keys);
  },
  notification(queryClient, { request_id, notification }) {
    receiveNotification(queryClient, notification);
    if (notification.type === "message") handleMessageNotification(queryClient, request_id);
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
