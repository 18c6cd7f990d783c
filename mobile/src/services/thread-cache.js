import { PAGE_SIZE } from "@fourways/domain/limits";

import { useSession } from "#src/state/session";

import { queryKeys } from "./query-keys.js";
import { patchQueryData, refreshQueries } from "./refresh-queries.js";

const THREAD_PAGE_SIZE = 40;
// The server sends a joined thread's message right after its notification.
const MESSAGE_EVENT_TIMEOUT_MS = 250;

export const getThreadPath = (requestId) => `/requests/${encodeURIComponent(requestId)}/messages`;

const getCachedThread = (queryClient, requestId) =>
  queryClient.getQueryData(queryKeys.messages(requestId));

const isIncoming = (message) => message.sender_id !== useSession.getState().user?.id;

function mergeMessages(thread = [], messages) {
  const bySeq = new Map([...thread, ...messages].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Returns the last message before the first gap in `seq`, or undefined if the gap is at the start. */
export function findLastContiguous(thread = []) {
  // A fetched thread either has a full page or starts at 1.
  if (thread.length < THREAD_PAGE_SIZE && thread[0]?.seq > 1) return undefined;
  return thread.find((message, index) => thread[index + 1]?.seq !== message.seq + 1);
}

export const countUnreadMessages = (queryClient, requestId, readSeq) =>
  (getCachedThread(queryClient, requestId) ?? []).filter(
    (message) => message.seq > readSeq && isIncoming(message),
  ).length;

async function fetchPageBefore(api, requestId, before) {
  const page = await api.get(getThreadPath(requestId), { before, limit: THREAD_PAGE_SIZE });
  return page.items;
}

async function fetchAllAfter(api, requestId, after) {
  const { items, next } = await api.get(getThreadPath(requestId), { after, limit: PAGE_SIZE.max });
  return next ? [...items, ...(await fetchAllAfter(api, requestId, items.at(-1).id))] : items;
}

/** Resolves to the cached thread with the newer messages that it lacks. */
export async function fetchThread({ api, queryClient }, requestId) {
  const thread = getCachedThread(queryClient, requestId);
  const fetched = thread?.length
    ? await fetchAllAfter(api, requestId, findLastContiguous(thread)?.id)
    : await fetchPageBefore(api, requestId, "end");
  return mergeMessages(getCachedThread(queryClient, requestId), fetched);
}

const addToThread = (queryClient, requestId, messages) =>
  queryClient.setQueryData(
    queryKeys.messages(requestId),
    (thread) => thread && mergeMessages(thread, messages),
  );

export async function fetchOlderMessages({ api, queryClient }, requestId) {
  const [oldest] = getCachedThread(queryClient, requestId);
  addToThread(queryClient, requestId, await fetchPageBefore(api, requestId, oldest.id));
}

const getMessageCount = (queryClient, requestId) =>
  queryClient.getQueryData(queryKeys.request(requestId))?.message_count;

function countMessage(request, message) {
  if (message.seq !== request.message_count + 1) return request;
  const unread_messages = request.unread_messages + (isIncoming(message) ? 1 : 0);
  return { ...request, message_count: message.seq, unread_messages };
}

/** Adds a message from the socket to its thread and its request's counts, and refetches after a gap. */
export function receiveMessage(queryClient, message) {
  const { request_id } = message;
  const thread = addToThread(queryClient, request_id, [message]);
  if (!thread || findLastContiguous(thread) !== thread.at(-1)) {
    refreshQueries(queryClient, [queryKeys.messages(request_id)]);
  }

  const requestKey = queryKeys.request(request_id);
  patchQueryData(queryClient, requestKey, (request) => countMessage(request, message));
  if (getMessageCount(queryClient, request_id) < message.seq)
    refreshQueries(queryClient, [requestKey]);
}

/** A thread that is not joined gets no `message` event, so its request's counts are refetched. */
export function handleMessageNotification(queryClient, requestId) {
  const previousCount = getMessageCount(queryClient, requestId);
  setTimeout(() => {
    if (getMessageCount(queryClient, requestId) > previousCount) return;
    refreshQueries(queryClient, [queryKeys.request(requestId)]);
  }, MESSAGE_EVENT_TIMEOUT_MS);
}
