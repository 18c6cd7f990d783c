import { PRICE_CENTS } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";
import { typedMoney } from "@fourways/domain/schemas/fields";
import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { usePostAction } from "#console/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Choices } from "#shared/components/choices.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

const ENDINGS = [
  { value: "cancel", label: "Cancel" },
  { value: "complete", label: "Complete" },
];

export function EndJobForm({ request }) {
  const [ending, setEnding] = useState("cancel");
  const isCompleting = ending === "complete";
  const amountSchema = typedMoney({ min: PRICE_CENTS.min, max: request.total_cents });
  const { form, ...apiForm } = useApiForm(
    isCompleting
      ? requiredReasonSchema.extend({ final_amount_cents: amountSchema })
      : requiredReasonSchema,
    { reason: "", final_amount_cents: (request.total_cents / 100).toFixed(2) },
  );
  const typedAmount = useWatch({ control: form.control, name: "final_amount_cents" });
  const amountCents = amountSchema.safeParse(typedAmount).data;
  const completeLabel = amountCents
    ? `Charge ${formatMoney(amountCents)} and complete`
    : "Complete the job";

  const postAction = usePostAction();
  const confirmation = `Job ${request.number} is ${isCompleting ? "complete" : "cancelled"}.`;
  const endJob = (values) => postAction(`/jobs/${request.id}/${ending}`, values, confirmation);

  return (
    <div className="stack">
      <Choices label="Ending" options={ENDINGS} value={ending} onChange={setEnding} />
      {isCompleting && (
        <TextField
          label="Amount"
          note={`Up to ${formatMoney(request.total_cents)}`}
          prefix="$"
          inputMode="decimal"
          {...apiForm.getFieldProps("final_amount_cents")}
        />
      )}
      <TextField
        label="Reason"
        note={isCompleting ? "Logged" : "Both sides read it"}
        rows={3}
        {...apiForm.getFieldProps("reason")}
      />
      <FormError message={apiForm.error} />
      <Button
        variant={isCompleting ? "primary" : "danger"}
        isBusy={apiForm.isSubmitting}
        onClick={apiForm.createSubmitHandler(endJob)}
      >
        {isCompleting ? completeLabel : "Cancel at no charge"}
      </Button>
    </div>
  );
}
