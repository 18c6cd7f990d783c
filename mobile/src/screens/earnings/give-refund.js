import { summarizeJobMoney } from "@fourways/domain/job-money";
import { NOTE_LENGTH } from "@fourways/domain/limits";
import { FEE_PERCENT, formatMoney, parseMoney } from "@fourways/domain/money";
import { typedRefundSchema } from "@fourways/domain/schemas/refunds";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useReducer, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Button } from "#src/components/button";
import { Footnote } from "#src/components/notice";
import { ConfirmSheet } from "#src/components/sheet";
import { FormField, MoneyField } from "#src/components/text-field";
import { showFailure } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";
import { useRefund } from "#src/hooks/use-earnings";

/** `renderTrigger(onPress)` draws the control that opens the sheet. */
export function GiveRefund(props) {
  const [round, startAfresh] = useReducer((count) => count + 1, 0);
  return <RefundForm key={round} {...props} onGiven={startAfresh} />;
}

/** The form outlives its sheet, so closing it loses neither the text nor the id that guards a retry. */
function RefundForm({ request, renderTrigger, onGiven }) {
  const [isOpen, setOpen] = useState(false);
  const [id, setId] = useState(randomUUID);
  const offline = useIsOffline();
  const refund = useRefund(request.id);
  const left = summarizeJobMoney(request).paidCents;
  const form = useForm({
    resolver: zodResolver(typedRefundSchema(left)),
    defaultValues: { amount_cents: "", reason: "" },
  });
  const { control, formState } = form;
  const { cents } = parseMoney(useWatch({ control, name: "amount_cents" }));

  // The request is the judge, because the response to a refund that went through can be lost.
  const isGiven = !refund.isPending && request.refunds.some((given) => given.id === id);
  useEffect(() => {
    if (isGiven) onGiven();
  }, [isGiven, onGiven]);

  function onError(error) {
    if (error.code === "refund_failed" || error.code === "already_saved") setId(randomUUID());
    showFailure(form, error);
  }
  const send = form.handleSubmit((values) => refund.mutate({ ...values, id }, { onError }));
  const chooseAll = () =>
    form.setValue("amount_cents", (left / 100).toFixed(2), { shouldValidate: true });

  return (
    <>
      {left > 0 && renderTrigger(() => setOpen(true))}
      {isOpen && (
        <ConfirmSheet
          title="Give a refund"
          message={`You can refund up to ${formatMoney(left)}.${request.disputed ? " Refunding it all closes the report." : ""}`}
          error={formState.errors.root}
          onClose={() => setOpen(false)}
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
            It goes back to the card that paid, and can&apos;t be undone. We return our{" "}
            {FEE_PERCENT}% fee on it, and the rest comes off your earnings.
          </Footnote>
        </ConfirmSheet>
      )}
    </>
  );
}
