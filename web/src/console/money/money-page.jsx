import { formatMoney } from "@fourways/domain/money";
import { PAYOUT_TOTAL_DAYS } from "@fourways/domain/operator-queue";
import { CircleCheck } from "lucide-react";

import { StatStrip } from "#console/components/figures.jsx";
import { Page, SplitView } from "#console/components/page.jsx";
import { CHEVRON_COLUMN, RowLink, Rows, Table } from "#console/components/table.jsx";
import { formatLocalDate } from "#console/format.js";
import { POLL_INTERVALS, useConsoleQuery } from "#console/queries.js";
import { QueueTable } from "#console/queue/queue-table.jsx";
import { ReviewPane, useSelectedItem } from "#console/queue/review-pane.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { QueryState } from "#shared/components/states.jsx";

import { AuditPanel, AuditProblems } from "./audit-panel.jsx";

const COLUMNS = [
  {
    header: "Account",
    className: "primary",
    render: ({ path, name, detail }) => (
      <RowLink to={path} detail={detail}>
        {name}
      </RowLink>
    ),
  },
  { header: "Amount", className: "amount", render: (row) => formatMoney(row.amount_cents) },
  CHEVRON_COLUMN,
];

const toPayoutRow = (payout) => ({
  ...payout,
  path: `/accounts/${payout.user_id}`,
  detail: `Sent ${formatLocalDate(payout.created_at)}. The provider needs to check its payout account.`,
});

const toDebtRow = (debt) => ({
  ...debt,
  id: `${debt.request_id} ${debt.user_id}`,
  path: debt.request_id ? `/jobs/${debt.request_id}` : `/accounts/${debt.user_id}`,
  detail: debt.request_id
    ? `The charge failed on job ${debt.number}`
    : "A negative balance, taken from its next earnings",
});

const Section = ({ title, rows, emptyText, children }) => (
  <Panel variant="flush" title={title}>
    {rows.length > 0 ? (
      children
    ) : (
      <p className="row muted all-clear">
        <CircleCheck size={18} data-tone="success" /> {emptyText}
      </p>
    )}
  </Panel>
);

const AmountSection = (props) => (
  <Section {...props}>
    <Table columns={COLUMNS}>
      <Rows columns={COLUMNS} rows={props.rows} />
    </Table>
  </Section>
);

function MoneyView({ money: { totals, findings, failed_payouts, debts, audit } }) {
  const selectedFinding = useSelectedItem(findings);
  const pane = (
    <>
      {selectedFinding && <ReviewPane item={selectedFinding} />}
      <AuditPanel audit={audit} />
    </>
  );
  return (
    <>
      <StatStrip
        values={{
          "Earnings held": formatMoney(totals.held_cents),
          "Frozen by disputes": formatMoney(totals.frozen_cents),
          "Owed to providers now": formatMoney(totals.payable_cents),
          "Owed to us": formatMoney(totals.debt_cents),
          [`Paid out in ${PAYOUT_TOTAL_DAYS} days`]: formatMoney(totals.paid_out_cents),
        }}
      />
      <SplitView pane={pane}>
        <AuditProblems audit={audit} />
        <Section
          title="Found at the processor"
          rows={findings}
          emptyText="No chargebacks or other surprises."
        >
          <QueueTable items={findings} selectedId={selectedFinding?.id} />
        </Section>
        <AmountSection
          title="Failed payouts"
          rows={failed_payouts.map(toPayoutRow)}
          emptyText="No payout has failed."
        />
        <AmountSection
          title="Owed to us"
          rows={debts.map(toDebtRow)}
          emptyText="Nobody owes anything."
        />
      </SplitView>
    </>
  );
}

export function MoneyPage() {
  const query = useConsoleQuery("/money", {
    refetchInterval: ({ state }) =>
      state.data?.audit.is_running ? POLL_INTERVALS.fast : POLL_INTERVALS.slow,
  });
  return (
    <Page title="Money">
      <QueryState query={query}>{(money) => <MoneyView money={money} />}</QueryState>
    </Page>
  );
}
