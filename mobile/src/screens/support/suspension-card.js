import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { formatDay } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";

const EFFECTS_BY_ROLE = {
  trucker:
    "You can't post or book for now. You can still finish a running job, pay and see your history.",
  provider:
    "You get no leads for now, and your payouts wait. You can still finish running jobs and see your history.",
};

/** Shows only to a suspended account. */
export function SuspensionCard() {
  const { role, suspension } = useUser();
  if (!suspension) return null;
  return (
    <Panel leading tone="danger">
      <Summary
        icon="ban"
        iconTone="danger"
        title="Your account is suspended"
        caption={`Since ${formatDay(suspension.since)}`}
      />
      <Text>{suspension.reason}</Text>
      <Text variant="caption" tone="soft">
        {EFFECTS_BY_ROLE[role]}
      </Text>
    </Panel>
  );
}
