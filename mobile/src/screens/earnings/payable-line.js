import { EXTENDED_HOLD, getEarningsHold } from "@fourways/domain/earnings";
import { after, DAY, HOUR } from "@fourways/domain/time";
import { isVerifiedAt } from "@fourways/domain/verification";

import { Text } from "#src/components/text";
import { formatWeekdayAndDay } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { useNow } from "#src/hooks/use-now";

function describeHold(request, provider, now) {
  if (request.disputed || request.absence_reported_at) return "Frozen until the report is settled";
  const hold = getEarningsHold(request, { verified: isVerifiedAt(provider, now) });
  const duration = hold === EXTENDED_HOLD ? `${hold / DAY} days` : `${hold / HOUR} hours`;
  return `Payable in ${duration}, on ${formatWeekdayAndDay(after(now, hold))}`;
}

/** When a job's earnings become payable, if the provider completes it now. */
export function PayableLine({ request }) {
  const { provider } = useUser();
  const now = useNow();
  return (
    <Text variant="caption" align="center">
      {describeHold(request, provider, now)}
    </Text>
  );
}
