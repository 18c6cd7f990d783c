import { createContext, use } from "react";

import { formatMoment } from "#src/design/format";

import { Text } from "./text.js";

/** True while the phone is offline, when everything on screen comes from its cache. */
export const ShowingCache = createContext(false);

/**
 * Says how old a query's data is. A screen places it twice: `at="head"` shows when the data may be
 * stale and must be noticed, and `at="foot"` shows the rest of the time.
 */
export function LastUpdated({ query, at }) {
  const isStale = use(ShowingCache) || query.isError;
  if (!query.data || at !== (isStale ? "head" : "foot")) return null;
  return (
    <Text variant="caption" tone={isStale ? "amber" : "muted"} align="center">
      Last updated {formatMoment(query.dataUpdatedAt)}
    </Text>
  );
}
