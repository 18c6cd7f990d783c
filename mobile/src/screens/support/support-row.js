import { formatContact, isEmail } from "@fourways/domain/phone";
import { openURL } from "expo-linking";

import { ListRow } from "#src/components/list-row";
import { useServerConfig } from "#src/hooks/use-account";
import { dial } from "#src/services/dialer";

// A phone with no mail app rejects, and the row still shows the address.
const writeTo = (address) => openURL(`mailto:${address}`).catch(() => {});

/** Shows only if the operator has set a contact. */
export function SupportRow() {
  const contact = useServerConfig().support_contact;
  if (!contact) return null;
  return (
    <ListRow
      icon="life-buoy"
      title="Contact support"
      caption={formatContact(contact)}
      onPress={() => (isEmail(contact) ? writeTo(contact) : dial(contact))}
    />
  );
}
