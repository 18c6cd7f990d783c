import { dotted, formatLocalDate } from "#console/format.js";
import { usePagedQuery } from "#console/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";

import { describeAction, getOperatorName } from "./describe-action.js";

/** The activity on the one job or account that `search` names, if it has any. */
export function OperatorNotes({ search }) {
  const query = usePagedQuery("/activity", search);
  if (!query.data?.items.length) return null;
  return (
    <Panel title="Operator activity">
      <ul className="divided">
        {query.data.items.map((entry) => (
          <li key={entry.id}>
            <strong>{describeAction(entry)}</strong>
            {entry.reason && <q className="user-text">{entry.reason}</q>}
            <p className="caption">
              {dotted(getOperatorName(entry), formatLocalDate(entry.created_at))}
            </p>
          </li>
        ))}
      </ul>
      {query.hasNextPage && (
        <Button
          variant="link"
          isBusy={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </Panel>
  );
}
