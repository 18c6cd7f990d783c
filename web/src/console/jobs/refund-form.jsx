import { splitRefund, sumOf } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";
import { typedRefundSchema } from "@fourways/domain/schemas/refunds";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";

import { useSession } from "#console/session.js";
import { Button } from "#shared/components/button.jsx";
import { Choices } from "#shared/components/choices.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

const SHARE_LABELS = { all: "All", part: "Part", none: "None" };

function getProviderRemainder(captures, refundCents) {
  const returnedFeeCents = sumOf(splitRefund(refundCents, captures), "fee_cents");
  return (
    sumOf(captures, "gross_cents") - sumOf(captures, "fee_cents") - refundCents + returnedFeeCents
  );
}

function getAmountSchema(share, refundableCents) {
  if (share === "part") return typedRefundSchema(refundableCents).shape.amount_cents;
  return z.string().transform(() => (share === "all" ? refundableCents : 0));
}

/**
 * An amount, picked by one of `shares`, and a note that `noteSchema` validates. `getLabel(cents)`
 * words the button, and `onSubmit` takes `{ amount_cents, note }`.
 */
export function RefundForm({ captures, shares, noteSchema, outcome, getLabel, onSubmit }) {
  const operatorName = useSession((session) => session.name);
  const refundableCents = sumOf(captures, "gross_cents");
  const [chosenShare, setShare] = useState("part");
  const share = refundableCents > 0 ? chosenShare : "none";
  const amountSchema = getAmountSchema(share, refundableCents);
  const { form, ...apiForm } = useApiForm(
    z.object({ amount_cents: amountSchema, note: noteSchema }),
    { amount_cents: "", note: "" },
  );
  const amountCents = amountSchema.safeParse(
    useWatch({ control: form.control, name: "amount_cents" }),
  ).data;
  const remainder =
    amountCents !== undefined &&
    refundableCents > 0 &&
    `The provider keeps ${formatMoney(getProviderRemainder(captures, amountCents))} after the fee.`;

  const submitRefund = apiForm.createSubmitHandler(async (values) => {
    await onSubmit(values);
    form.reset();
  });

  return (
    <div className="stack">
      {refundableCents > 0 && (
        <Choices
          label="Refund"
          options={shares.map((value) => ({ value, label: SHARE_LABELS[value] }))}
          value={share}
          onChange={setShare}
        />
      )}
      {share === "part" && (
        <TextField
          label="Amount"
          note={`Up to ${formatMoney(refundableCents)}`}
          prefix="$"
          inputMode="decimal"
          {...apiForm.getFieldProps("amount_cents")}
        />
      )}
      <TextField
        label="Note"
        note="Both sides read it"
        rows={3}
        {...apiForm.getFieldProps("note")}
      />
      <p className="caption" data-tone="soft">
        {outcome} {remainder} Logged as {operatorName}.
      </p>
      <FormError message={apiForm.error} />
      <Button variant="primary" isBusy={apiForm.isSubmitting} onClick={submitRefund}>
        {getLabel(amountCents)}
      </Button>
    </div>
  );
}
