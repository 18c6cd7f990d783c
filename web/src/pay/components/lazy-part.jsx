import { CircleAlert, RefreshCw } from "lucide-react";
import { lazy, Suspense } from "react";

import { Button } from "#shared/components/button.jsx";
import { EmptyState, Skeleton } from "#shared/components/states.jsx";

const LoadFailure = () => (
  <EmptyState
    icon={CircleAlert}
    tone="danger"
    title="That didn't load"
    text="Check your connection and try again."
  >
    <Button icon={RefreshCw} onClick={() => location.reload()}>
      Retry
    </Button>
  </EmptyState>
);

/** A component that `loadComponent` resolves to. The form libraries stay out of the first chunk. */
export function createLazyPart(loadComponent) {
  const Component = lazy(async () => ({
    default: await import("#shared/configure-zod.js").then(loadComponent).catch(() => LoadFailure),
  }));
  return function LazyPart(props) {
    return (
      <Suspense fallback={<Skeleton />}>
        <Component {...props} />
      </Suspense>
    );
  };
}
