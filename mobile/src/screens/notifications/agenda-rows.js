import { describePlace } from "@fourways/domain/address";
import { isAwaitingArrival, STATUS_LABELS } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";
import { memo } from "react";

import { Column } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { Pill } from "#src/components/pill";
import { StatusPill } from "#src/components/status-pill";
import { Text } from "#src/components/text";
import { countOf, dotted, formatAge, formatMiles, formatJobMoment } from "#src/design/format";

const PENDING = {
  quotes: ({ count, service_label, service_icon }) => ({
    icon: service_icon,
    title: `${countOf(count, "quote")} to review`,
    caption: service_label,
    tone: "accent",
  }),
  extras: ({ service_label }) => ({
    icon: "receipt-text",
    title: "Extra work needs your OK",
    caption: service_label,
    tone: "amber",
  }),
  payment_failed: ({ service_label }, role) => ({
    icon: "credit-card",
    title: "Payment failed",
    caption: dotted(service_label, role === "trucker" ? "Tap to pay again" : "Driver notified"),
    tone: "danger",
  }),
  lead: (lead) => ({
    icon: lead.service_icon,
    iconTone: lead.urgency === "emergency" ? "amber" : "accent",
    title: lead.service_label,
    caption: dotted(
      lead.urgency === "emergency" ? "Emergency" : "Scheduled",
      describePlace(lead).short,
    ),
  }),
  quoted: ({ service_label }) => ({
    icon: "hourglass",
    iconTone: "violet",
    title: "Quote sent",
    caption: service_label,
  }),
};

const openRequest = ({ request_id }) => router.push(`/request/${request_id}`);

export const PendingRow = memo(function PendingRow({ item, role, now }) {
  const row = PENDING[item.reason](item, role);
  const isLowest = item.reason === "quotes" && item.count > 1;
  const figure = item.amount_cents
    ? formatMoney(item.amount_cents)
    : formatMiles(item.distance_miles);
  const age = formatAge(item.since, now);

  return (
    <ListRow
      iconTone={row.tone}
      {...row}
      label={[row.title, row.caption, figure, age].join(", ")}
      onPress={() => openRequest(item)}
    >
      <Column gap="none" align="flex-end">
        <Text variant="heading" weight="bold" figures>
          {isLowest && <Text variant="caption">from </Text>}
          {figure}
        </Text>
        <Text variant="caption">{age}</Text>
      </Column>
    </ListRow>
  );
});

export const ActiveJobRow = memo(function ActiveJobRow({ item: job, now }) {
  const isComing = isAwaitingArrival(job.status);
  const caption = dotted(
    isComing && `Due ${formatJobMoment(job.promised_at, job, now)}`,
    job.other_party,
  );
  const unread = job.unread_messages > 0 && `${job.unread_messages} new`;

  return (
    <ListRow
      icon={job.service_icon}
      title={job.service_label}
      caption={caption}
      label={[job.service_label, caption, STATUS_LABELS[job.status], unread && `${unread} in chat`]
        .filter(Boolean)
        .join(", ")}
      lines={2}
      onPress={() => openRequest(job)}
    >
      <Column gap="xxs" align="flex-end">
        <StatusPill status={job.status} />
        {unread && <Pill label={unread} icon="message-circle" tone="amber" />}
      </Column>
    </ListRow>
  );
});
