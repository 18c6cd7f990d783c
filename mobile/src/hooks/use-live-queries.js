import { useQueryClient } from "@tanstack/react-query";

import { refreshQueries } from "#src/services/refresh-queries";

import { useRealtimeEvents } from "./use-realtime.js";
import { receiveMessage } from "./use-thread.js";

const SIGNED_OUT = 4401;

// What each event can change, besides the queries that have its request's id in their key.
const LISTS = {
  lead: ["leads", "notifications"],
  quote: ["leads", "requests", "notifications"],
  status: ["requests", "notifications", "earnings"],
  notification: ["requests", "notifications", "earnings"],
};

/** Events are hints: each one refetches what it may have changed, and any gap refetches it all. */
export function useLiveQueries() {
  const queryClient = useQueryClient();

  useRealtimeEvents(({ type, ...event }) => {
    if (type === "message") return receiveMessage(queryClient, event);
    // After a sign-out elsewhere, the 401 that this earns leads back to Welcome.
    if (type === "connected" || event.code === SIGNED_OUT) return refreshQueries(queryClient);

    const isAside = ["new_lead", "message"].includes(event.notification?.type);
    const lists = isAside ? ["notifications"] : LISTS[type];
    if (!lists) return;
    refreshQueries(queryClient, (key) => lists.includes(key[0]) || key.includes(event.request_id));
  });
}
