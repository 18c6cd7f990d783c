const BATCH_WINDOW_MS = 50;

const scheduledQueries = new WeakSet();

/**
 * Refetches the queries under each of `keys`, or all of them, once for a whole burst of calls. A
 * fetch in flight may predate the change, so another follows it; cancelling it instead would starve
 * a slow link.
 */
export function refreshQueries(queryClient, keys = [[]]) {
  async function refreshQuery(query) {
    scheduledQueries.add(query);
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    await query.promise?.catch(() => {});
    scheduledQueries.delete(query);
    queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  const queries = keys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
  for (const query of queries) {
    if (!scheduledQueries.has(query)) refreshQuery(query);
  }
}

/**
 * Applies a known change to a cached response, if there is one, without making it look newer. A
 * fetch in flight may predate the change, so `update` is applied after it too, and must be idempotent.
 */
export function patchQueryData(queryClient, queryKey, update) {
  const query = queryClient.getQueryCache().find({ queryKey });
  function applyUpdate() {
    const updatedAt = query.state.dataUpdatedAt;
    const { isInvalidated } = query.state;
    queryClient.setQueryData(queryKey, (data) => data && update(data), { updatedAt });
    if (isInvalidated) query.invalidate();
  }

  if (!query) return;
  applyUpdate();
  if (query.state.fetchStatus === "fetching") query.promise.then(applyUpdate, () => {});
}
