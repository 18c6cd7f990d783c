import { ENTRY_LABELS } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";

import { Button } from "#src/components/button";
import { Divider, Row } from "#src/components/layout";
import { ListRow, Summary } from "#src/components/list-row";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { dotted, formatDay } from "#src/design/format";

import { PayoutAmount, standingOf } from "./payout-amount.js";

const lessFee = (grossCents, feeCents) =>
  `${formatMoney(Math.abs(grossCents))} – ${formatMoney(Math.abs(feeCents))} fee`;

export function JobEarningsRow({ job, onPress }) {
  const look =
    job.entries[0].kind === "callout_fee"
      ? { title: ENTRY_LABELS.callout_fee, icon: "circle-x", iconTone: "muted" }
      : { title: job.service_label, icon: job.service_icon };
  const caption = dotted(
    formatDay(job.earned_at),
    job.amount_cents > 0
      ? lessFee(job.amount_cents, job.fee_cents)
      : `${formatMoney(job.refunded_cents)} returned`,
  );
  const standing = standingOf(job.net_cents, job.payout_status);

  return (
    <ListRow
      {...look}
      caption={caption}
      label={[look.title, caption, formatMoney(job.net_cents), standing.label].join(", ")}
      onPress={onPress}
    >
      <PayoutAmount cents={job.net_cents} status={job.payout_status} />
    </ListRow>
  );
}

export function JobEarningsSheet({ job, onClose }) {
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
      <Summary title="You get">
        <Text variant="price">{formatMoney(job.net_cents)}</Text>
      </Summary>
    </Sheet>
  );
}

const Entry = ({ kind, gross_cents, fee_cents, net_cents, payout_status, created_at }) => (
  <Summary
    title={kind === "refund" && gross_cents > 0 ? "Failed refund, put back" : ENTRY_LABELS[kind]}
    caption={dotted(formatDay(created_at), lessFee(gross_cents, fee_cents))}
  >
    <PayoutAmount cents={net_cents} status={payout_status} />
  </Summary>
);
