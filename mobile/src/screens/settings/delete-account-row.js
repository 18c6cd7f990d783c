import { formatMoney } from "@fourways/domain/money";
import { useState } from "react";

import { ListRow } from "#src/components/list-row";
import { Footnote, Notice } from "#src/components/notice";
import { ConfirmSheet } from "#src/components/sheet";
import { countOf } from "#src/design/format";
import { useAccountDeletion, useUser } from "#src/hooks/use-account";

const WHAT_GOES = {
  trucker: "Your profile, cards, photos, messages and locations are erased for good.",
  provider: "Your profile, reviews, photos and messages are erased for good.",
};

function Consequences({ running_jobs, open_requests, pending_quotes, due_cents, unpayable_cents }) {
  if (running_jobs > 0) {
    return (
      <Notice
        icon="truck"
        title={`You have ${countOf(running_jobs, "job")} under way`}
        message="You can delete your account once every job is complete or cancelled."
      />
    );
  }
  return (
    <>
      {unpayable_cents > 0 && (
        <Notice
          icon="banknote"
          title={`${formatMoney(unpayable_cents)} can't be paid out to you`}
          message="Set up your payout account first, or we'll have nowhere to send it."
        />
      )}
      {due_cents > 0 && (
        <Notice
          icon="credit-card"
          title={`You still owe ${formatMoney(due_cents)}`}
          message="Deleting your account doesn't settle it. Open the job to pay."
        />
      )}
      {open_requests > 0 && (
        <Footnote icon="ban">{countOf(open_requests, "open request")} will be cancelled.</Footnote>
      )}
      {pending_quotes > 0 && (
        <Footnote icon="undo-2">
          {countOf(pending_quotes, "pending quote")} will be withdrawn.
        </Footnote>
      )}
      <Footnote icon="receipt-text">
        We keep payment records without your name. Save any receipts you need first.
      </Footnote>
    </>
  );
}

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
      {preview.data && <Consequences {...preview.data} />}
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
        label="Delete account"
        title="Delete account"
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  );
}
