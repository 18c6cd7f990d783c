import { formatMoney } from "@fourways/domain/money";

import { Footnote, Notice } from "#src/components/notice";
import { countOf } from "#src/design/format";

const KEPT_RECORDS = {
  trucker: "We keep payment records without your name.",
  provider: "We keep payment records, and your business name stays on drivers' receipts.",
};

const RETENTION_ENDS = {
  trucker: "its report is closed",
  provider: "its earnings are payable and any report is closed",
};

/** Lays out `GET /me/deletion`. */
export function DeletionConsequences({ role, preview }) {
  const { running_jobs, open_requests, pending_quotes, retained_jobs, address_retention_days } =
    preview;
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
      <UnsettledMoney {...preview} />
      {open_requests > 0 && (
        <Footnote icon="ban">{countOf(open_requests, "open request")} will be cancelled.</Footnote>
      )}
      {pending_quotes > 0 && (
        <Footnote icon="undo-2">
          {countOf(pending_quotes, "pending quote")} will be withdrawn.
        </Footnote>
      )}
      {retained_jobs > 0 && (
        <Footnote icon="flag">
          Your messages, photos and locations on {countOf(retained_jobs, "job")} stay for now. We
          erase them from each job once {RETENTION_ENDS[role]}.
        </Footnote>
      )}
      {address_retention_days && (
        <Footnote icon="lock">
          We keep a scrambled copy of your sign-in for up to {address_retention_days} days. A new
          account with it takes over any debt or suspension.
        </Footnote>
      )}
      <Footnote icon="receipt-text">
        {KEPT_RECORDS[role]} Save any receipts you need first.
      </Footnote>
    </>
  );
}

function UnsettledMoney({ unpayable_cents, due_cents, balance_cents, held_cents, frozen_cents }) {
  const withheldCents = held_cents + frozen_cents;
  const owedCents = due_cents + Math.max(-balance_cents, 0);
  return (
    <>
      {unpayable_cents > 0 && (
        <Notice
          icon="banknote"
          title={`${formatMoney(unpayable_cents)} can't be paid out to you`}
          message="Set up your payout account first, or we'll have nowhere to send it."
        />
      )}
      {withheldCents > 0 && unpayable_cents === 0 && (
        <Notice
          icon="hourglass"
          title={`${formatMoney(withheldCents)} isn't payable yet`}
          message="Deleting doesn't release it. You can't respond to a report afterward, so that job would be refunded."
        />
      )}
      {owedCents > 0 && (
        <Notice
          icon="credit-card"
          title={`You still owe ${formatMoney(owedCents)}`}
          message={`Deleting your account doesn't settle it.${due_cents > 0 ? " Open the job to pay." : ""}`}
        />
      )}
    </>
  );
}
