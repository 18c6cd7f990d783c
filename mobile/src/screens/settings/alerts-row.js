import { formatContact } from "@fourways/domain/phone";

import { SwitchRow } from "#src/components/switch-row";
import { useUser } from "#src/hooks/use-account";

export function AlertsRow(props) {
  const { channel, address } = useUser().identity;
  const isText = channel === "phone";
  return (
    <SwitchRow
      icon={isText ? "message-square-text" : "mail"}
      title="Alert me when the app is closed"
      caption={`By ${isText ? "text" : "email"} to ${formatContact(address)}`}
      {...props}
    />
  );
}
