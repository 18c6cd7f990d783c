import { describePlace } from "@fourways/domain/address";
import { summarizeJobMoney } from "@fourways/domain/job-money";
import { isAwaitingArrival, STATUS_LABELS } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";
import { memo } from "react";

import { Column } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { Pill } from "#src/components/pill";
import { StatusPill } from "#src/components/status-pill";
import { Text } from "#src/components/text";
import { countOf, dotted, formatAge, formatJobMoment } from "#src/design/format";

function getIconTone({ ended_at, urgency }) {
  if (ended_at) return "muted";
  return urgency === "emergency" ? "amber" : "accent";
}

function describeTime(request, now) {
  const { status, promised_at, scheduled_for, created_at } = request;
  if (isAwaitingArrival(status)) return `Due ${formatJobMoment(promised_at, request, now)}`;
  if (status === "open" && scheduled_for)
    return `For ${formatJobMoment(scheduled_for, request, now)}`;
  return formatAge(created_at, now);
}

/** The pill to show instead of the status, if any. */
function getMark({ status, quote_count, disputed }, money) {
  if (disputed) return { label: "Reported", tone: "amber" };
  if (status === "open" && quote_count > 0) return { label: countOf(quote_count, "quote") };
  return money.mark;
}

export const RequestRow = memo(function RequestRow({ request, role, now }) {
  const money = summarizeJobMoney(request);
  const mark = getMark(request, money);
  const amount = money.amountCents > 0 && formatMoney(money.amountCents);
  const timeAndPlace = dotted(describeTime(request, now), describePlace(request).short);
  const driverName = role === "provider" && request.trucker_name;

  return (
    <ListRow
      label={dotted(
        request.service_label,
        mark?.label ?? STATUS_LABELS[request.status],
        amount,
        timeAndPlace,
        driverName,
      )}
      icon={request.service_icon}
      iconTone={getIconTone(request)}
      title={request.service_label}
      caption={driverName ? `${timeAndPlace}\n${driverName}` : timeAndPlace}
      lines={2}
      onPress={() => router.push(`/request/${request.id}`)}
    >
      <Column gap="none" align="flex-end">
        {amount && (
          <Text weight="semibold" figures>
            {amount}
          </Text>
        )}
        {mark ? <Pill {...mark} /> : <StatusPill status={request.status} />}
      </Column>
    </ListRow>
  );
});
