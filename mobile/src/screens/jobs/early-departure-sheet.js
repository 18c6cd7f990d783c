import { formatMoney } from "@fourways/domain/money";

import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { ConfirmSheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { formatJobMoment } from "#src/design/format";

/** Asks a provider who is leaving before `freeUntil`, while the trucker can still call off free. */
export const EarlyDepartureSheet = ({ request, freeUntil, confirm, ...sheet }) => (
  <ConfirmSheet
    title="Leave this early?"
    confirm={{ label: "Go en route now", icon: "navigation", ...confirm }}
    dismissLabel="Not yet"
    {...sheet}
  >
    <Panel>
      <Summary title="If it's called off" caption={`Before ${formatJobMoment(freeUntil, request)}`}>
        <Text variant="price">{formatMoney(0)}</Text>
      </Summary>
    </Panel>
    <Text tone="soft">
      This job is for {formatJobMoment(request.scheduled_for, request)}. We&apos;ll tell the driver
      that you&apos;re on the way, and they can still call it off with no callout fee.
    </Text>
  </ConfirmSheet>
);
