import { PAGE_SIZE } from "@fourways/domain/limits";
import { SECOND } from "@fourways/domain/time";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "#src/services/query-keys";
import { refreshQueries } from "#src/services/refresh-queries";

import { usePorts } from "./use-ports.js";
import { useLink } from "./use-realtime.js";

const THREAD_PAGE_SIZE = 40;
// A server that dies between its commit and its broadcast leaves a message that nothing announces.
const REFETCH_INTERVAL_MS = 30 * SECOND;

const threadPath = (requestId) => `/requests/${encodeURIComponent(requestId)}/messages`;

function merge(thread = [], messages) {
  const bySeq = new Map([...thread, ...messages].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Returns the last message before the first gap in `seq`, or undefined if the gap is at the start. */
function findLastContiguous(thread) {
  // A fetched thread either has a full page or starts at 1.
  if (thread.length < THREAD_PAGE_SIZE && thread[0].seq > 1) return undefined;
  return thread.find((message, index) => thread[index + 1]?.seq !== message.seq + 1);
}

/** Adds a message from the socket to its thread, and fetches any that it shows to be missing. */
export function receiveMessage(queryClient, message) {
  const queryKey = queryKeys.messages(message.request_id);
  const thread = queryClient.setQueryData(queryKey, (cached) => cached && merge(cached, [message]));
  if (!thread || findLastContiguous(thread) !== thread.at(-1)) {
    refreshQueries(queryClient, [queryKey]);
  }
}

/** A job's messages, oldest first, kept live; and `older`, which loads the page before them. */
export function useThread(requestId) {
  const { api, realtime } = usePorts();
  const queryClient = useQueryClient();
  const link = useLink();
  const queryKey = queryKeys.messages(requestId);
  const getCachedThread = () => queryClient.getQueryData(queryKey);
  const fetchPage = (query) => api.get(threadPath(requestId), query);
  const fetchBefore = async (before) =>
    (await fetchPage({ before, limit: THREAD_PAGE_SIZE })).items;

  async function fetchAfter(after) {
    const { items, next } = await fetchPage({ after, limit: PAGE_SIZE.max });
    return next ? [...items, ...(await fetchAfter(items.at(-1).id))] : items;
  }

  async function fetchMissingMessages() {
    const thread = getCachedThread();
    const fetched = thread?.length
      ? await fetchAfter(findLastContiguous(thread)?.id)
      : await fetchBefore("end");
    return merge(getCachedThread(), fetched);
  }

  useEffect(() => {
    if (link) realtime.send({ type: "join", request_id: requestId });
  }, [realtime, link, requestId]);

  return {
    query: useQuery({
      queryKey,
      queryFn: fetchMissingMessages,
      staleTime: 0,
      refetchInterval: REFETCH_INTERVAL_MS,
    }),
    older: useMutation({
      mutationFn: () => fetchBefore(getCachedThread()[0].id),
      onSuccess: (messages) =>
        queryClient.setQueryData(queryKey, merge(getCachedThread(), messages)),
    }),
  };
}

/** Tells the server that the thread has been read up to `seq`. */
export function useReadMark(requestId, seq) {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  const link = useLink();

  useEffect(() => {
    if (!seq || !link) return;
    const unreadCountKeys = [queryKeys.request(requestId), queryKeys.notifications];
    api.post(`${threadPath(requestId)}/read`, { seq }).then(
      () => refreshQueries(queryClient, unreadCountKeys),
      // The next message, or the next connection, tries again.
      () => {},
    );
  }, [api, queryClient, link, requestId, seq]);
}
