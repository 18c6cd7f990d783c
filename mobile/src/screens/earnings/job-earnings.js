import { ENTRY_CAUSE_LABELS, ENTRY_LABELS } from "@fourways/domain/earnings";
import { summarizeJobEarnings } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Divider, Row } from "#src/components/layout";
import { ListRow, Summary } from "#src/components/list-row";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { dotted, formatDay, formatWeekdayAndDay } from "#src/design/format";

import { PayoutAmount } from "./payout-amount.js";

const DEBIT_LABELS = {
  failed: "To come off",
  pending: "To come off",
  in_transit: "Taken off",
  paid: "Taken off",
};

const lessFee = (grossCents, feeCents) =>
  `${formatMoney(Math.abs(grossCents))} – ${formatMoney(Math.abs(feeCents))} fee`;

/** What the pill leaves unsaid, if anything. */
function describeNextStep(job, { state, sentCents, deductionCents }) {
  if (state === "frozen") return "Frozen until the report is settled";
  if (state === "held") return `Payable ${formatWeekdayAndDay(job.available_at)}`;
  if (state === "failed") return "Joins your next payout";
  if (deductionCents === 0) return null;
  return `${formatMoney(sentCents)} sent, ${formatMoney(deductionCents)} to come off`;
}

export function JobEarningsRow({ job, now, onPress }) {
  const look =
    job.entries[0].kind === "callout_fee"
      ? { title: ENTRY_LABELS.callout_fee, icon: "circle-x", iconTone: "muted" }
      : { title: job.service_label, icon: job.service_icon };
  const caption = dotted(
    formatDay(job.earned_at),
    job.amount_cents > 0
      ? lessFee(job.amount_cents, job.fee_cents)
      : job.refunded_cents > 0 && `${formatMoney(job.refunded_cents)} returned`,
  );
  const summary = summarizeJobEarnings(job, now);
  const captions = [caption, describeNextStep(job, summary)].filter(Boolean);

  return (
    <ListRow
      {...look}
      caption={captions.join("\n")}
      label={[look.title, ...captions, formatMoney(job.net_cents), summary.label].join(", ")}
      onPress={onPress}
    >
      <PayoutAmount cents={job.net_cents} state={summary.state} label={summary.label} />
    </ListRow>
  );
}

export function JobEarningsSheet({ job, now, onClose }) {
  const opening = (page) => () => {
    onClose();
    router.push(`/request/${job.request_id}${page}`);
  };

  return (
    <Sheet
      title={job.service_label}
      onClose={onClose}
      footer={
        <Row>
          <Button label="Receipt" variant="secondary" grow onPress={opening("/receipt")} />
          <Button label="Open job" variant="secondary" grow onPress={opening("")} />
        </Row>
      }
    >
      {job.entries.map((entry, index) => (
        <Entry key={index} {...entry} />
      ))}
      <Divider />
      <Summary title="You get" caption={describeNextStep(job, summarizeJobEarnings(job, now))}>
        <Text variant="price">{formatMoney(job.net_cents)}</Text>
      </Summary>
    </Sheet>
  );
}

function getEntryTitle(kind, cause, grossCents) {
  const isReversal = kind === "refund" && grossCents > 0;
  if (isReversal && !cause) return "Failed refund, put back";
  if (isReversal && cause === "chargeback") return "Chargeback reversed";
  return ENTRY_CAUSE_LABELS[cause] ?? ENTRY_LABELS[kind];
}

const Entry = ({ kind, cause, gross_cents, fee_cents, net_cents, payout_status, created_at }) => (
  <Summary
    title={getEntryTitle(kind, cause, gross_cents)}
    caption={dotted(formatDay(created_at), lessFee(gross_cents, fee_cents))}
  >
    <PayoutAmount
      cents={net_cents}
      state={payout_status}
      label={net_cents < 0 ? DEBIT_LABELS[payout_status] : undefined}
    />
  </Summary>
);
