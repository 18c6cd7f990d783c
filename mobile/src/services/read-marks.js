import { addReadMark, getMarkId, removeReadMark, useReadMarks } from "#src/state/read-marks";

import { queryKeys } from "./query-keys.js";
import { patchQueryData } from "./refresh-queries.js";
import { startTasks } from "./task-runner.js";
import { countUnreadMessages, getThreadPath } from "./thread-cache.js";

/** Shows a read mark (see state/read-marks) in the cached responses. */
export function applyReadMark(queryClient, mark) {
  if (mark.request_id) markThread(queryClient, mark);
  else
    patchQueryData(queryClient, queryKeys.notifications, (list) => markNotifications(list, mark));
}

function markThread(queryClient, { request_id, seq }) {
  const updateCount = (request) =>
    request.id === request_id
      ? { ...request, unread_messages: countUnreadMessages(queryClient, request_id, seq) }
      : request;

  patchQueryData(queryClient, queryKeys.request(request_id), updateCount);
  patchQueryData(queryClient, queryKeys.notifications, (list) => ({
    ...list,
    pages: list.pages.map((page) => ({ ...page, active: page.active.map(updateCount) })),
  }));
}

function markNotifications(list, { ids, through }) {
  const isMarked = ({ id, created_at }) =>
    (!ids || ids.includes(id)) && (!through || created_at <= through);
  const unreadItems = list.pages.flatMap((page) => page.items).filter((item) => !item.read);
  // A mark with no `ids` also covers the older pages that were never loaded.
  const previousCount = ids ? list.pages[0].unread : unreadItems.length;
  const unread = previousCount - unreadItems.filter(isMarked).length;

  const markItem = (item) => (isMarked(item) ? { ...item, read: true } : item);
  const pages = list.pages.map((page) => ({ ...page, unread, items: page.items.map(markItem) }));
  return { ...list, pages };
}

/** Shows `mark` at once, and queues it for the server. */
export function markRead(queryClient, mark) {
  applyReadMark(queryClient, mark);
  addReadMark(mark);
}

/** Sends the queued read marks in order. Returns a function that stops. */
export function startReadMarkSender({ api, queryClient }) {
  const createTask = (mark) => ({
    id: getMarkId(mark),
    run(signal) {
      const { request_id, ...body } = mark;
      const path = request_id ? getThreadPath(request_id) : "/notifications";
      return api.post(`${path}/read`, body, { signal });
    },
    onSuccess() {
      // A response that was fetched while the mark was queued has undone it in the cache.
      applyReadMark(queryClient, mark);
      removeReadMark(mark);
    },
    onRefusal: () => removeReadMark(mark),
  });
  return startTasks(useReadMarks, ({ marks }) => marks.slice(0, 1).map(createTask));
}
