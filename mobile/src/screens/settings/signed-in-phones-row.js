import { DAY } from "@fourways/domain/time";
import { useState } from "react";

import { Button } from "#src/components/button";
import { LastUpdated } from "#src/components/last-updated";
import { ListRow, Summary } from "#src/components/list-row";
import { ErrorNotice, Notice } from "#src/components/notice";
import { Pill } from "#src/components/pill";
import { Sheet } from "#src/components/sheet";
import { QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { dotted, formatDay } from "#src/design/format";
import { useNow } from "#src/hooks/use-now";
import { useSessions, useSignOutOthers } from "#src/hooks/use-sessions";

const TITLE = "Signed-in phones";

export function SignedInPhonesRow() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="smartphone"
        iconTone="soft"
        label={TITLE}
        title={TITLE}
        caption="Lost one? Sign it out from here"
        onPress={() => setOpen(true)}
      />
      {isOpen && <SignedInPhonesSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function SignedInPhonesSheet({ onClose }) {
  const query = useSessions();
  const signOutOthers = useSignOutOthers();
  const now = useNow();
  const sessions = query.data;

  const footer = sessions?.length > 1 && (
    <>
      <ErrorNotice error={signOutOthers.error} />
      <Button
        label="Sign out other phones"
        variant="danger"
        guardKey={sessions.length}
        busy={signOutOthers.isPending}
        onPress={() => signOutOthers.mutate()}
      />
      <Text variant="caption" align="center">
        Each will need a new code to sign back in.
      </Text>
    </>
  );

  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      {sessions ? <LastUpdated query={query} /> : <QueryFallback query={query} lineCount={2} />}
      {sessions?.map((session) => (
        <SessionRow key={session.id} session={session} now={now} />
      ))}
      {sessions?.length === 1 && !query.isError && (
        <Notice tone="success" icon="shield-check" message="No other phone is signed in." />
      )}
    </Sheet>
  );
}

function SessionRow({ session: { current, device_name, created_at, last_used_at }, now }) {
  // The server records a phone's use only once a day.
  const lastUse =
    now - new Date(last_used_at) < DAY ? "Used recently" : `Last used ${formatDay(last_used_at)}`;
  return (
    <Summary
      icon="smartphone"
      iconTone={current ? "accent" : "soft"}
      title={device_name ?? "Phone"}
      caption={dotted(created_at && `Signed in ${formatDay(created_at)}`, !current && lastUse)}
      lines={2}
    >
      {current && <Pill label="This phone" tone="accent" />}
    </Summary>
  );
}
