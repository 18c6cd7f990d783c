import { formatContact } from "@fourways/domain/phone";
import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { Notice } from "#src/components/notice";
import { ConfirmSheet } from "#src/components/sheet";
import { countOf } from "#src/design/format";
import { useSignOut, useUser } from "#src/hooks/use-account";
import { useUnsentMessages } from "#src/hooks/use-chat-outbox";
import { useRequestDraft } from "#src/state/request-draft";

function UnsentWorkNotice() {
  const messageCount = useUnsentMessages().length;
  const hasRequest = useRequestDraft(({ submission }) => Boolean(submission));
  const unsentWork = [
    hasRequest && "an unsent request",
    messageCount > 0 && countOf(messageCount, "unsent message"),
  ].filter(Boolean);
  if (unsentWork.length === 0) return null;

  return (
    <Notice
      icon="hourglass"
      title={`You have ${unsentWork.join(" and ")}`}
      message="Nothing goes out until you sign back in on this phone."
    />
  );
}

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
        >
          <UnsentWorkNotice />
        </ConfirmSheet>
      )}
    </>
  );
}
