import { summarizeJobMoney } from "@fourways/domain/job-money";
import { NOTE_LENGTH } from "@fourways/domain/limits";
import { FEE_PERCENT, formatMoney, parseMoney } from "@fourways/domain/money";
import { typedRefundSchema } from "@fourways/domain/schemas/refunds";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "#src/components/button";
import { Footnote } from "#src/components/notice";
import { ConfirmSheet } from "#src/components/sheet";
import { FormField, MoneyField } from "#src/components/text-field";
import { showFailure } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";
import { useRefund } from "#src/hooks/use-earnings";
import { useFormDraft } from "#src/hooks/use-form-draft";
import { readFormDraft, writeFormDraft } from "#src/state/form-drafts";

const getDraftKey = (request) => `refund/${request.id}`;

// The request is the judge, because the response to a refund that went through can be lost.
const hasRefund = (request, id) => request.refunds.some((refund) => refund.id === id);

/** `renderTrigger(onPress)` draws the control that opens the sheet. */
export function GiveRefund({ request, renderTrigger }) {
  const [isOpen, setOpen] = useState(false);

  function openSheet() {
    const key = getDraftKey(request);
    if (hasRefund(request, readFormDraft(key)?.id)) writeFormDraft(key);
    setOpen(true);
  }

  return (
    <>
      {summarizeJobMoney(request).paidCents > 0 && renderTrigger(openSheet)}
      {isOpen && <RefundSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

function RefundSheet({ request, onClose }) {
  const offline = useIsOffline();
  const refund = useRefund(request.id);
  const left = summarizeJobMoney(request).paidCents;
  const form = useForm({
    resolver: zodResolver(typedRefundSchema(left)),
    // The id is kept with the draft, so a retry after a lost response or a restart refunds once.
    defaultValues: { id: randomUUID(), amount_cents: "", reason: "" },
  });
  const deleteDraft = useFormDraft(getDraftKey(request), form, { alwaysSaved: ["id"] });
  const { control, formState } = form;
  const { cents } = parseMoney(useWatch({ control, name: "amount_cents" }));

  const id = useWatch({ control, name: "id" });
  const isGiven = !refund.isPending && hasRefund(request, id);
  useEffect(() => {
    if (!isGiven) return;
    deleteDraft();
    onClose();
  }, [isGiven, deleteDraft, onClose]);

  function onError(error) {
    if (["refund_failed", "already_saved"].includes(error.code)) form.setValue("id", randomUUID());
    showFailure(form, error);
  }
  const send = form.handleSubmit((values) => refund.mutate({ ...values, id }, { onError }));
  const chooseAll = () =>
    form.setValue("amount_cents", (left / 100).toFixed(2), { shouldValidate: true });

  return (
    <ConfirmSheet
      title="Give a refund"
      message={`You can refund up to ${formatMoney(left)}.${request.disputed ? " Refunding it all closes the report." : ""}`}
      error={formState.errors.root}
      onClose={onClose}
      confirm={{
        label: cents ? `Refund ${formatMoney(cents)}` : "Refund",
        busy: refund.isPending,
        offline,
        onPress: send,
      }}
    >
      <MoneyField
        control={control}
        name="amount_cents"
        label="Amount"
        trailing={<Button label="Full amount" variant="link" onPress={chooseAll} />}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason"
        hint="The driver sees this, and it goes on the receipt."
        limit={NOTE_LENGTH.max}
        multiline
      />
      <Footnote>
        It goes back to the card that paid, and can&apos;t be undone. We return our {FEE_PERCENT}%
        fee on it, and the rest comes off your earnings.
      </Footnote>
    </ConfirmSheet>
  );
}
