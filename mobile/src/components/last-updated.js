import { createContext, use } from "react";

import { formatMoment } from "#src/design/format";

import { Text } from "./text.js";

/** True while the phone is offline, when everything on screen comes from its cache. */
export const ShowingCache = createContext(false);

/** Says how old a query's data is, while the phone is offline or after a failed refresh. */
export function LastUpdated({ query }) {
  const isStale = use(ShowingCache) || query.isError;
  if (!query.data || !isStale) return null;
  return (
    <Text variant="caption" tone="amber" align="center">
      Last updated {formatMoment(query.dataUpdatedAt)}
    </Text>
  );
}
