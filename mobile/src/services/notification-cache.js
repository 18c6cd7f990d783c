import { PAGE_SIZE } from "@fourways/domain/limits";

import { queryKeys } from "./query-keys.js";
import { patchQueryData, refreshQueries, refreshVisibleQueries } from "./refresh-queries.js";

const queryKey = queryKeys.notifications;

const isChatNotification = (requestId) => (notification) =>
  notification.type === "message" && notification.request_id === requestId;

function addNotification(list, notification) {
  const items = list.pages.flatMap((page) => page.items);
  if (items.some(({ id }) => id === notification.id)) return list;
  // The server keeps one notification for a chat: that of its latest message.
  const replaced =
    notification.type === "message" && items.find(isChatNotification(notification.request_id));
  if (replaced?.created_at > notification.created_at) return list;

  const unread = list.pages[0].unread + (replaced?.read === false ? 0 : 1);
  const pages = list.pages.map((page, index) => {
    const keptItems = page.items.filter((item) => item !== replaced);
    return { ...page, unread, items: index === 0 ? [notification, ...keptItems] : keptItems };
  });
  return { ...list, pages };
}

/** Adds a notification from the socket to the cached list and to its unread count. */
export function receiveNotification(queryClient, notification) {
  patchQueryData(queryClient, queryKey, (list) => addNotification(list, notification));
  // A list that failed to load, or whose first page has grown too long, is fetched even if hidden.
  const isCached = queryClient.getQueryData(queryKey)?.pages[0].items.length <= PAGE_SIZE.max;
  if (isCached) refreshVisibleQueries(queryClient, [queryKey]);
  else refreshQueries(queryClient, [queryKey]);
}

/** The server marks a chat's notification along with its last message, which another phone may read. */
export function refreshChatNotification(queryClient, requestId) {
  const items = queryClient.getQueryData(queryKey)?.pages.flatMap((page) => page.items);
  const notification = items?.find(isChatNotification(requestId));
  if (notification?.read === false) refreshQueries(queryClient, [queryKey]);
}
