import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Header } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { EmptyState, QueryFallback } from "#src/components/states";

/** A request that went to someone else must not be shown from the cache either. */
export const isGone = (query) => query.error?.status === 404;

/** The page for a request that is loading, failed to load, or is no longer this person's to see. */
export function RequestFallback({ title, query }) {
  return (
    <Screen header={<Header title={title} />}>
      {isGone(query) || query.data?.status === "expired" ? (
        <EmptyState
          icon="ban"
          tone="muted"
          title="This job is no longer available"
          message="It was taken, cancelled or ran out of time."
        >
          <Button
            label="See what's open"
            variant="secondary"
            size="compact"
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} lineCount={2} />
      )}
    </Screen>
  );
}
