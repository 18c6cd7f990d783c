import { useState } from "react";
import { useParams } from "react-router";

import { OperatorNotes } from "#console/activity/operator-notes.jsx";
import { Page, SplitView } from "#console/components/page.jsx";
import { dotted, formatLocalDate, ROLE_LABELS } from "#console/format.js";
import { JobsTable } from "#console/jobs/jobs-table.jsx";
import { DebtPanel, InheritedDebtPanel } from "#console/money/debt-panel.jsx";
import { useConsoleQuery, usePagedQuery } from "#console/queries.js";
import { QueryState } from "#shared/components/states.jsx";

import { AccountPills, getAccountName } from "./accounts-table.jsx";
import { ProfilePanel, ReportsPanel } from "./profile-panels.jsx";
import { RatingRemovalPanel, RatingsTable } from "./ratings.jsx";
import { SuspensionPanel } from "./suspension-panel.jsx";
import { VerificationPanel } from "./verification-panel.jsx";

function AccountDecisions({ account }) {
  return (
    <>
      {account.debts.map((debt) => (
        <DebtPanel key={debt.request_id} debt={debt} />
      ))}
      {account.inherited_debt_cents > 0 && <InheritedDebtPanel account={account} />}
      {account.verification && !account.deleted_at && (
        <VerificationPanel
          key={account.verification.submission?.id}
          account={account}
          title="Verification"
        />
      )}
      {(account.suspended_at || !account.deleted_at) && <SuspensionPanel account={account} />}
    </>
  );
}

function AccountView({ account }) {
  const jobs = usePagedQuery("/jobs", { q: account.id, limit: 5 });
  const [ratingIds, setRatingIds] = useState([]);
  const pane =
    ratingIds.length > 0 ? (
      <RatingRemovalPanel ratingIds={ratingIds} onClose={() => setRatingIds([])} />
    ) : (
      <AccountDecisions account={account} />
    );

  return (
    <SplitView pane={pane}>
      <ProfilePanel account={account} />
      <ReportsPanel reports={account.reports} />
      <JobsTable
        title="Jobs"
        query={jobs}
        empty={{ title: "No jobs yet", text: "This account's jobs will be listed here." }}
      />
      <RatingsTable account={account} selectedIds={ratingIds} onSelect={setRatingIds} />
      <OperatorNotes search={{ user_id: account.id }} />
    </SplitView>
  );
}

export function AccountPage() {
  const { id } = useParams();
  const query = useConsoleQuery(`/accounts/${encodeURIComponent(id)}`);
  const account = query.data;
  return (
    <Page
      parentPath="/accounts"
      searchPath="/accounts"
      title={account ? getAccountName(account) : "Account"}
      badges={account && <AccountPills account={account} />}
      subtitle={
        account &&
        dotted(
          ROLE_LABELS[account.role],
          account.base_town,
          `Joined ${formatLocalDate(account.created_at)}`,
        )
      }
    >
      <QueryState query={query}>{() => <AccountView account={account} />}</QueryState>
    </Page>
  );
}
