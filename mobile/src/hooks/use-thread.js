import { SECOND } from "@fourways/domain/time";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryKeys } from "#src/services/query-keys";
import { markRead } from "#src/services/read-marks";
import { fetchOlderMessages, fetchThread, findLastContiguous } from "#src/services/thread-cache";

import { usePorts } from "./use-ports.js";
import { useLink } from "./use-realtime.js";

// A server that dies between its commit and its broadcast leaves a message that nothing announces.
const REFETCH_INTERVAL_MS = 30 * SECOND;

function useJoinedThread(requestId, queryOptions) {
  const { api, realtime } = usePorts();
  const link = useLink();

  useEffect(() => {
    if (link) realtime.send({ type: "join", request_id: requestId });
  }, [realtime, link, requestId]);

  return useQuery({
    queryKey: queryKeys.messages(requestId),
    queryFn: ({ client }) => fetchThread({ api, queryClient: client }, requestId),
    staleTime: 0,
    ...queryOptions,
  });
}

/** A job's messages, oldest first, kept live; and `older`, which loads the page before them. */
export function useThread(requestId) {
  const { api } = usePorts();
  const queryClient = useQueryClient();
  return {
    query: useJoinedThread(requestId, { refetchInterval: REFETCH_INTERVAL_MS }),
    older: useMutation({ mutationFn: () => fetchOlderMessages({ api, queryClient }, requestId) }),
  };
}

/** Keeps a job's saved thread current from the socket. It fetches only when `request` is ahead of it. */
export function useThreadSync({ id, message_count }) {
  useJoinedThread(id, {
    initialData: message_count === 0 ? [] : undefined,
    enabled: ({ state }) => (findLastContiguous(state.data)?.seq ?? 0) < message_count,
  });
}

/** Marks the thread as read up to `seq`. */
export function useReadMark(requestId, seq) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (seq) markRead(queryClient, { request_id: requestId, seq });
  }, [queryClient, requestId, seq]);
}
