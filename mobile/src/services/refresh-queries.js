const GATHER_FOR = 50;

const waiting = new WeakSet();

/**
 * Refetches each query whose key passes `isAffected`, once for a whole burst of calls. A fetch that
 * is under way may predate the news, so it is followed by another; cancelling it instead would
 * starve a slow link.
 */
export function refreshQueries(queryClient, isAffected = () => true) {
  async function refresh(query) {
    waiting.add(query);
    await new Promise((resolve) => setTimeout(resolve, GATHER_FOR));
    await query.promise?.catch(() => {});
    waiting.delete(query);
    queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  for (const query of queryClient.getQueryCache().getAll()) {
    if (!waiting.has(query) && isAffected(query.queryKey)) refresh(query);
  }
}
