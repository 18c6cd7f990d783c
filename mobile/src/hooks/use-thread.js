import { PAGE_SIZE } from "@fourways/domain/limits";
import { SECOND } from "@fourways/domain/time";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { refreshQueries } from "#src/services/refresh-queries";

import { usePorts } from "./use-ports.js";
import { useLink } from "./use-realtime.js";
import { requestKeys } from "./use-requests.js";

const SCREENFUL = 40;
// A server that dies between its commit and its broadcast leaves a message that nothing announces.
const DOUBLE_CHECK_EVERY = 30 * SECOND;

const threadKey = (requestId) => ["messages", requestId];
const threadPath = (requestId) => `/requests/${encodeURIComponent(requestId)}/messages`;

function merge(thread = [], messages) {
  const bySeq = new Map([...thread, ...messages].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

const lastBeforeAnyHole = (thread = []) =>
  thread.find((message, index) => thread[index + 1]?.seq !== message.seq + 1);

/** Adds a message from the socket to its thread, and fetches any that it shows to be missing. */
export function receiveMessage(queryClient, message) {
  const [root, requestId] = threadKey(message.request_id);
  const thread = queryClient.setQueryData(
    [root, requestId],
    (held) => held && merge(held, [message]),
  );
  if (!thread || lastBeforeAnyHole(thread) !== thread.at(-1)) {
    refreshQueries(queryClient, (key) => key[0] === root && key[1] === requestId);
  }
}

/** A job's messages, oldest first, kept live; and `older`, which loads the page before them. */
export function useThread(requestId) {
  const { api, realtime } = usePorts();
  const queryClient = useQueryClient();
  const link = useLink();
  const queryKey = threadKey(requestId);
  const held = () => queryClient.getQueryData(queryKey);
  const fetchPage = (query) => api.get(threadPath(requestId), query);
  const fetchBefore = async (before) => (await fetchPage({ before, limit: SCREENFUL })).items;

  async function fetchAfter(after) {
    const { items, next } = await fetchPage({ after, limit: PAGE_SIZE.max });
    return next ? [...items, ...(await fetchAfter(items.at(-1).id))] : items;
  }

  async function catchUp() {
    const last = lastBeforeAnyHole(held());
    const fetched = await (last ? fetchAfter(last.id) : fetchBefore("end"));
    return merge(held(), fetched);
  }

  useEffect(() => {
    if (link) realtime.send({ type: "join", request_id: requestId });
  }, [realtime, link, requestId]);

  return {
    query: useQuery({
      queryKey,
      queryFn: catchUp,
      staleTime: 0,
      refetchInterval: DOUBLE_CHECK_EVERY,
    }),
    older: useMutation({
      mutationFn: () => fetchBefore(held()[0].id),
      onSuccess: (messages) => queryClient.setQueryData(queryKey, merge(held(), messages)),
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
    const counts = [requestKeys.detail(requestId)[0], "notifications"];
    api.post(`${threadPath(requestId)}/read`, { seq }).then(
      () => refreshQueries(queryClient, ([root]) => counts.includes(root)),
      // The next message, or the next connection, tries again.
      () => {},
    );
  }, [api, queryClient, link, requestId, seq]);
}
