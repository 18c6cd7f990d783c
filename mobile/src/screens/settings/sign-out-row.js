import { formatContact } from "@fourways/domain/phone";
import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { ConfirmSheet } from "#src/components/sheet";
import { useSignOut, useUser } from "#src/hooks/use-account";

export function SignOutRow() {
  const contact = formatContact(useUser().identity.address);
  const signOut = useSignOut();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        iconTone="soft"
        label="Sign out"
        title="Sign out"
        caption={`Signed in as ${contact}`}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Sign out of this phone?"
          message={`To sign back in you'll need a signal, and a code that we send to ${contact}.`}
          confirm={{ label: "Sign out", variant: "danger", onPress: signOut }}
          dismissLabel="Stay signed in"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
