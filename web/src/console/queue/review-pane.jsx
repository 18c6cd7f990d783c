import { VerificationPanel } from "#console/accounts/verification-panel.jsx";
import { AccountLink } from "#console/components/links.jsx";
import { focusOnMount } from "#console/components/page.jsx";
import { useConsoleQuery } from "#console/queries.js";
import { useSearchParam } from "#console/use-search-param.js";
import { QueryState } from "#shared/components/states.jsx";

import { FindingPanel } from "./finding-panel.jsx";
import { ReportPanel } from "./report-panel.jsx";

function PendingVerification({ item }) {
  const query = useConsoleQuery(`/accounts/${item.user_id}`);
  return (
    <QueryState query={query}>
      {(account) => (
        <VerificationPanel
          key={account.verification.submission?.id}
          account={account}
          title={account.name}
        >
          <p className="caption">
            Asked to be verified · <AccountLink id={account.id}>Open account</AccountLink>
          </p>
        </VerificationPanel>
      )}
    </QueryState>
  );
}

const PANELS_BY_KIND = {
  verification: PendingVerification,
  report: ReportPanel,
  finding: FindingPanel,
};

/** The item that the address names, or else the oldest that the pane can decide. */
export function useSelectedItem(items) {
  const [itemId] = useSearchParam("item");
  const reviewable = items.filter((item) => PANELS_BY_KIND[item.kind]);
  return reviewable.find((item) => item.id === itemId) ?? reviewable[0];
}

/** Takes the focus once the operator has picked an item, and keeps it from one item to the next. */
export function ReviewPane({ item }) {
  const [itemId] = useSearchParam("item");
  const ItemPanel = PANELS_BY_KIND[item.kind];
  return (
    <div key={item.id} tabIndex={-1} ref={itemId ? focusOnMount : null}>
      <ItemPanel item={item} />
    </div>
  );
}
