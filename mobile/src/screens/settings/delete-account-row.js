import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { ConfirmSheet } from "#src/components/sheet";
import { useAccountDeletion, useUser } from "#src/hooks/use-account";

import { DeletionConsequences } from "./deletion-consequences.js";

const WHAT_GOES = {
  trucker: "Your profile, cards, photos, messages and locations are erased for good.",
  provider: "Your profile, reviews, photos and messages are erased for good.",
};

function DeleteAccountSheet({ onClose }) {
  const { role } = useUser();
  const { preview, deletion } = useAccountDeletion();
  const retry = { label: "Retry", variant: "secondary", onPress: () => preview.refetch() };
  const confirm = {
    label: "Delete my account",
    variant: "danger",
    busy: preview.isPending || deletion.isPending,
    disabled: preview.data?.running_jobs > 0,
    onPress: () => deletion.mutate(),
  };

  return (
    <ConfirmSheet
      title="Delete your account?"
      message={WHAT_GOES[role]}
      confirm={preview.isError ? retry : confirm}
      dismissLabel="Keep my account"
      error={preview.error ?? deletion.error}
      onClose={onClose}
    >
      {preview.data && <DeletionConsequences role={role} preview={preview.data} />}
    </ConfirmSheet>
  );
}

export function DeleteAccountRow() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="trash-2"
        iconTone="danger"
        title="Delete account"
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  );
}
