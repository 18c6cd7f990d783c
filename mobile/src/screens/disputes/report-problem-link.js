import { canReportProblem, DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { summarizeJobMoney } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";
import { newDisputeSchema } from "@fourways/domain/schemas/disputes";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { Column } from "#src/components/layout";
import { FieldError } from "#src/components/text-field";
import { useReportProblem } from "#src/hooks/use-disputes";
import { useFormDraft } from "#src/hooks/use-form-draft";
import { useNow } from "#src/hooks/use-now";

import { StatementSheet } from "./statement-sheet.js";

/** Renders nothing while the driver cannot report a problem with the job. */
export function ReportProblemLink({ request }) {
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  if (!canReportProblem(request, "trucker", now)) return null;
  return (
    <>
      <Button label="Report a problem" variant="link" onPress={() => setOpen(true)} />
      {isOpen && <ReportSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

function describeEffect(request) {
  const { state, amountCents } = summarizeJobMoney(request);
  const amount = formatMoney(amountCents);
  if (state === "refunded")
    return `All ${amount} is already refunded, but we'll review what happened.`;
  return `This job is ${amount}. Whatever the provider hasn't been paid yet is frozen until your report is settled.`;
}

function ReportSheet({ request, onClose }) {
  const form = useForm({
    resolver: zodResolver(newDisputeSchema),
    defaultValues: { id: randomUUID(), reason: null, description: "" },
  });
  const deleteDraft = useFormDraft(`dispute/${request.id}`, form, { alwaysSaved: ["id"] });
  const { field, fieldState } = useController({ control: form.control, name: "reason" });
  const report = useReportProblem(request);

  return (
    <StatementSheet
      title="Report a problem"
      message={describeEffect(request)}
      form={form}
      field={{ name: "description", label: "What happened" }}
      footnote={`The provider${request.payer ? ", your company" : ""} and Fourways read this. You can report a job once, and book other help meanwhile.`}
      submitLabel="Send report"
      mutation={report}
      onSent={deleteDraft}
      onClose={onClose}
    >
      <Column gap="xxs">
        <ChipGroup label="What went wrong">
          {Object.entries(DISPUTE_REASON_LABELS).map(([reason, label]) => (
            <Chip
              key={reason}
              label={label}
              selected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipGroup>
        <FieldError message={fieldState.error?.message} />
      </Column>
    </StatementSheet>
  );
}
