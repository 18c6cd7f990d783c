const BATCH_WINDOW_MS = 50;

/** By query: whether its scheduled refresh is to fetch it even if it is hidden. */
const scheduledQueries = new WeakMap();

const isVisible = (query) =>
  query.observers.some(({ options }) => options.meta?.isVisible?.() ?? true);

/**
 * Invalidates `query` once for a whole burst of calls. A fetch in flight may predate the change, so
 * another follows it; cancelling it instead would starve a slow link.
 */
async function scheduleRefresh(queryClient, query, includesHidden) {
  const isScheduled = scheduledQueries.has(query);
  scheduledQueries.set(query, includesHidden || scheduledQueries.get(query));
  if (isScheduled) return;

  await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
  await query.promise?.catch(() => {});
  const refetchType = scheduledQueries.get(query) || isVisible(query) ? "active" : "none";
  scheduledQueries.delete(query);
  queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType });
}

const findQueries = (queryClient, keys) =>
  keys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));

/** Refetches the mounted queries under each of `keys`, or all of them, and invalidates the others. */
export function refreshQueries(queryClient, keys = [[]]) {
  for (const query of findQueries(queryClient, keys)) scheduleRefresh(queryClient, query, true);
}

/** As `refreshQueries`, but a list that is mounted and hidden is only invalidated. */
export function refreshVisibleQueries(queryClient, keys) {
  for (const query of findQueries(queryClient, keys)) scheduleRefresh(queryClient, query, false);
}

/**
 * Applies a known change to a cached response, if there is one, without making it look newer. A
 * fetch in flight may predate the change, so `update` is applied after it too, and must be idempotent.
 */
export function patchQueryData(queryClient, queryKey, update) {
  const query = queryClient.getQueryCache().find({ queryKey });
  function applyUpdate() {
    const updatedAt = query.state.dataUpdatedAt;
    const { isInvalidated, error } = query.state;
    queryClient.setQueryData(queryKey, (data) => data && update(data), { updatedAt });
    if (isInvalidated) query.invalidate();
    if (error) query.setState({ status: "error", error });
  }

  if (!query) return;
  applyUpdate();
  if (query.state.fetchStatus === "fetching") query.promise.then(applyUpdate, () => {});
}
