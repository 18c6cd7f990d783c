import { CircleAlert, RefreshCw, WifiOff } from "lucide-react";

import { Button } from "./button.jsx";

export const Skeleton = () => (
  <div className="skeleton" role="status" aria-label="Loading">
    {Array.from({ length: 6 }, (_, index) => (
      <div key={index} />
    ))}
  </div>
);

export const EmptyState = ({ icon: Icon, tone = "accent", title, text, children }) => (
  <div className="empty-state">
    <span className="empty-icon" data-tone={tone}>
      <Icon size={26} />
    </span>
    <h2>{title}</h2>
    <p className="muted">{text}</p>
    {children}
  </div>
);

/** Renders `children(data)`, or the loading or error state. Data stays through a failed refresh. */
export function QueryState({ query, children }) {
  if (query.isPending) return <Skeleton />;
  if (query.data === undefined) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="That didn't load"
        text={query.error.message}
      >
        <Button icon={RefreshCw} onClick={() => query.refetch()}>
          Retry
        </Button>
      </EmptyState>
    );
  }
  return (
    <>
      {query.isError && (
        <p role="alert" className="stale-notice" data-tone="amber">
          <WifiOff size={16} /> This may be out of date. {query.error.message}
        </p>
      )}
      {children(query.data)}
    </>
  );
}
