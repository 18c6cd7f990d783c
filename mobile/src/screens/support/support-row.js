import { formatContact, isEmail } from "@fourways/domain/phone";
import { openURL } from "expo-linking";

import { ListRow } from "#src/components/list-row";
import { dotted } from "#src/design/format";
import { useServerConfig } from "#src/hooks/use-account";
import { dial } from "#src/services/dialer";

function openEmail(address, jobNumber) {
  const query = jobNumber ? `?subject=${encodeURIComponent(`Job ${jobNumber}`)}` : "";
  // A phone with no mail app rejects, and the row still shows the address.
  return openURL(`mailto:${address}${query}`).catch(() => {});
}

/** Shows only if the operator has set a contact. */
export function SupportRow({ jobNumber }) {
  const contact = useServerConfig().support_contact;
  if (!contact) return null;
  return (
    <ListRow
      icon="life-buoy"
      title="Contact support"
      caption={dotted(formatContact(contact), jobNumber && `Job ${jobNumber}`)}
      onPress={() => (isEmail(contact) ? openEmail(contact, jobNumber) : dial(contact))}
    />
  );
}
