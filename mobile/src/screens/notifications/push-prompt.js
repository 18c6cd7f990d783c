import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { useUser } from "#src/hooks/use-account";
import { usePushPermission } from "#src/hooks/use-push-permission";

const REASONS = {
  trucker: {
    title: "Know when a quote comes in",
    caption: "Get a notification if you switch to another app while you wait.",
  },
  provider: {
    title: "Be first to every lead",
    caption: "Get a notification when a truck needs you and you're in another app.",
  },
};

/** Says why, before the system asks. It goes where someone is waiting for news. */
export function PushPrompt() {
  const { role } = useUser();
  const { status, isPutOff, ask, putOff } = usePushPermission();
  if (status !== "undetermined" || isPutOff) return null;

  return (
    <Panel>
      <Summary icon="bell-ring" iconTone="violet" {...REASONS[role]} />
      <Row gap="xs">
        <Button label="Not now" variant="secondary" size="compact" grow onPress={putOff} />
        <Button
          label="Turn on"
          spokenLabel="Turn on notifications"
          variant="secondary"
          tone="accent"
          size="compact"
          grow
          onPress={ask}
        />
      </Row>
    </Panel>
  );
}
