import { ChevronRight } from "lucide-react";
import { Link } from "react-router";

import { Button } from "#shared/components/button.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { EmptyState, QueryState } from "#shared/components/states.jsx";

/** Each column is `{ header, render(row), className? }`. A click on a row goes to its `RowLink`. */
export const Table = ({ columns, children }) => (
  <table>
    <thead>
      <tr>
        {columns.map(({ header, className }) =>
          header ? (
            <th key={header} scope="col" className={className}>
              {header}
            </th>
          ) : (
            <td key={header} />
          ),
        )}
      </tr>
    </thead>
    {children}
  </table>
);

function followRowLink({ target, currentTarget }) {
  const isSelectingText = !window.getSelection().isCollapsed;
  if (isSelectingText || target.closest("a, button, label")) return;
  currentTarget.querySelector(".row-link")?.click();
}

export const Rows = ({ columns, rows, selectedId, heading, tone }) => (
  <tbody>
    {heading && rows.length > 0 && (
      <tr>
        <th scope="rowgroup" colSpan={columns.length} data-tone={tone}>
          {heading}
        </th>
      </tr>
    )}
    {rows.map((row) => (
      <tr key={row.id} aria-current={row.id === selectedId} onClick={followRowLink}>
        {columns.map(({ header, className, render }) => (
          <td key={header} className={className}>
            {render(row)}
          </td>
        ))}
      </tr>
    ))}
  </tbody>
);

export const RowLink = ({ detail, children, ...linkProps }) => (
  <>
    <Link className="row-link" {...linkProps}>
      {children}
    </Link>
    <p className="caption">{detail}</p>
  </>
);

export const CHEVRON_COLUMN = {
  header: "",
  className: "chevron",
  render: () => <ChevronRight size={18} />,
};

/** A table of a `usePagedQuery`. `empty` holds the props of its `EmptyState`. */
export const PagedTable = ({ query, columns, empty, ...panelProps }) => (
  <Panel variant="flush" {...panelProps}>
    <QueryState query={query}>
      {({ items, is_truncated }) => (
        <>
          {is_truncated && (
            <p className="stale-notice" data-tone="amber">
              Too many names match to show them all. Type more of the name.
            </p>
          )}
          {items.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            <Table columns={columns}>
              <Rows columns={columns} rows={items} />
            </Table>
          )}
          {query.hasNextPage && (
            <Button
              variant="link"
              isBusy={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              Show more
            </Button>
          )}
        </>
      )}
    </QueryState>
  </Panel>
);
