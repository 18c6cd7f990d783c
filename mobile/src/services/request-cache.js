import { SECOND } from "@fourways/domain/time";
import { replaceEqualDeep } from "@tanstack/react-query";

import { updateRequestRows } from "./list-cache.js";
import { queryKeys } from "./query-keys.js";
import { refreshQueries, refreshVisibleQueries } from "./refresh-queries.js";

// An event usually precedes the response to the write that caused it, but that response can be lost.
const WRITE_RESPONSE_TIMEOUT = SECOND;

/** The other queries that show something of request `id`. */
const getDependentKeys = (id) => [
  queryKeys.requestLists,
  queryKeys.leads,
  queryKeys.notifications,
  queryKeys.earnings,
  queryKeys.receipt(id),
  queryKeys.deletion,
];

/** A mounted request is about to be fetched, and its response then updates the hidden lists. */
function refreshDependents(queryClient, id) {
  const query = queryClient.getQueryCache().find({ queryKey: queryKeys.request(id) });
  if (query?.isActive()) refreshVisibleQueries(queryClient, getDependentKeys(id));
  else refreshQueries(queryClient, getDependentKeys(id));
}

/** The `structuralSharing` of a request's query: a delayed response cannot replace a newer one. */
export const keepNewerRequest = (cached, received) =>
  cached?.version > received.version ? cached : replaceEqualDeep(cached, received);

/** Caches the request that a write responded with. */
export function storeRequest(queryClient, request) {
  queryClient.setQueryData(queryKeys.request(request.id), request);
  updateRequestRows(queryClient, request);
  refreshVisibleQueries(queryClient, getDependentKeys(request.id));
}

/** For a write that did not respond with the request. Resolves once that has been fetched. */
export async function refetchRequest(queryClient, id) {
  const queryKey = queryKeys.request(id);
  refreshDependents(queryClient, id);
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function waitForWrites(queryClient, id) {
  const isWriting = () => queryClient.isMutating({ mutationKey: queryKeys.request(id) }) > 0;
  if (!isWriting()) return undefined;

  return new Promise((resolve) => {
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    const timer = setTimeout(stopWaiting, WRITE_RESPONSE_TIMEOUT);
    const unsubscribe = queryClient.getMutationCache().subscribe(() => {
      if (!isWriting()) stopWaiting();
    });
  });
}

/** Refetches what a server event changed, unless the cache already has the event's version. */
export async function handleRequestEvent(queryClient, { request_id, version }) {
  const queryKey = queryKeys.request(request_id);
  await waitForWrites(queryClient, request_id);
  if (queryClient.getQueryData(queryKey)?.version >= version) return;
  refreshQueries(queryClient, [queryKey]);
  refreshDependents(queryClient, request_id);
}

/** Fetches a request. A version that arrives this way may be ahead of its event, which is then ignored. */
export async function fetchRequest({ api, queryClient }, id) {
  const request = await api.get(`/requests/${encodeURIComponent(id)}`);
  const isListOutdated = queryClient
    .getQueriesData({ queryKey: queryKeys.requestLists, fetchStatus: "idle" })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .some((row) => row.id === id && row.version < request.version);
  if (isListOutdated) refreshVisibleQueries(queryClient, getDependentKeys(id));
  updateRequestRows(queryClient, request);
  return request;
}
