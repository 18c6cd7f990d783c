import { Button } from "#src/components/button";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { space } from "#src/design/tokens";
import { usePushPermission } from "#src/hooks/use-push-permission";

const CAPTIONS = {
  granted: "Quotes, jobs and messages",
  undetermined: "Hear about jobs and messages while you're in another app.",
  denied: "To allow them, open your phone's settings, tap Notifications and turn them on.",
};

export function PushPermissionRow() {
  const { status, ask, openSettings } = usePushPermission();
  if (!status) return null;

  const isOn = status === "granted";
  const action =
    status === "denied"
      ? { label: "Open phone settings", onPress: openSettings }
      : { label: "Turn on notifications", onPress: ask };
  return (
    <Panel style={{ padding: space.sm }}>
      <Summary
        icon={isOn ? "bell" : "bell-off"}
        iconTone={isOn ? "accent" : "amber"}
        title="Push notifications"
        caption={CAPTIONS[status]}
      >
        <Pill label={isOn ? "On" : "Off"} tone={isOn ? "success" : "amber"} />
      </Summary>
      {!isOn && <Button variant="secondary" size="compact" {...action} />}
    </Panel>
  );
}
