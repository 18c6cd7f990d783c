import { describePlace } from "@fourways/domain/address";
import { isAwaitingArrival, isEnded, STATUS_LABELS } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";
import { router } from "expo-router";
import { memo } from "react";

import { Column } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { Pill } from "#src/components/pill";
import { QueryList, section } from "#src/components/query-list";
import { StatusPill } from "#src/components/status-pill";
import { Text } from "#src/components/text";
import { countOf, dotted, formatAge, formatJobMoment } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";
import { useOwnRequests } from "#src/hooks/use-requests";

/** A trucker's requests or a provider's jobs, grouped as Active and Past. */
export function RequestList({ header, empty }) {
  const query = useOwnRequests();
  const now = useNow();
  const { active = [], past = [] } = query.data ?? {};

  return (
    <QueryList
      query={query}
      items={[...section("Active", active), ...section("Past", past)]}
      renderItem={(request) => <RequestRow request={request} now={now} />}
      header={header}
      empty={empty}
    />
  );
}

function toneOf({ status, urgency }) {
  if (isEnded(status)) return "muted";
  return urgency === "emergency" ? "amber" : "accent";
}

const RequestRow = memo(function RequestRow({ request, now }) {
  const time = isAwaitingArrival(request.status)
    ? `Due ${formatJobMoment(request.promised_at, request, now)}`
    : formatAge(request.created_at, now);
  const caption = dotted(time, describePlace(request).short);
  const quotes =
    request.status === "open" && request.quote_count > 0 && countOf(request.quote_count, "quote");
  const total = request.total_cents > 0 && formatMoney(request.total_cents);

  return (
    <ListRow
      label={dotted(request.service_label, quotes || STATUS_LABELS[request.status], total, caption)}
      icon={request.service_icon}
      iconTone={toneOf(request)}
      title={request.service_label}
      caption={caption}
      lines={2}
      onPress={() => router.push(`/request/${request.id}`)}
    >
      <Column gap="none" align="flex-end">
        {total && (
          <Text weight="semibold" figures>
            {total}
          </Text>
        )}
        {quotes ? <Pill label={quotes} /> : <StatusPill status={request.status} />}
      </Column>
    </ListRow>
  );
});
