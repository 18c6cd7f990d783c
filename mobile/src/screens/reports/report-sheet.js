import { COMMENT_LENGTH } from "@fourways/domain/limits";
import { REPORT_REASONS, reportSchema } from "@fourways/domain/schemas/reports";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { Chip, ChipGroup } from "#src/components/chip";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { ConfirmSheet, Sheet } from "#src/components/sheet";
import { Field, FormField } from "#src/components/text-field";
import { createSubmitHandler } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";
import { useFormDraft } from "#src/hooks/use-form-draft";
import { useSendReport } from "#src/hooks/use-reports";

import { BlockSheet } from "./block-sheet.js";

/** Reports the request, chat or comment `id`, and offers to block its author. */
export function ReportSheet({ subject, id, authorName = "this driver", onClose, onBlocked }) {
  const [step, setStep] = useState("report");
  const target = { subject, subject_id: id };
  const blockButton = { label: `Block ${authorName}`, onPress: () => setStep("block") };

  if (step === "block") return <BlockSheet {...{ target, authorName, onClose, onBlocked }} />;
  if (step === "sent") {
    return (
      <ConfirmSheet
        title="Report sent"
        message="Thank you. Fourways will look into it. You can also block them, so that you're never matched."
        confirm={{ ...blockButton, variant: "danger", icon: "ban" }}
        dismissLabel="Done"
        onClose={onClose}
      />
    );
  }
  return <ReportForm {...{ target, blockButton, onClose }} onSent={() => setStep("sent")} />;
}

function ReportForm({ target, blockButton, onSent, onClose }) {
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { ...target, reason: "", description: "" },
  });
  const deleteDraft = useFormDraft(`report/${target.subject}/${target.subject_id}`, form);
  const sendReport = useSendReport();
  const isOffline = useIsOffline();

  const submitReport = createSubmitHandler(form, sendReport, () => {
    deleteDraft();
    onSent();
  });

  return (
    <Sheet
      title={`Report this ${target.subject}`}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.formState.errors.root} />
          <Button
            label="Send report"
            icon="flag"
            busy={sendReport.isPending}
            offline={isOffline}
            onPress={submitReport}
          />
          <Button {...blockButton} variant="link" />
        </>
      }
    >
      <ReasonField control={form.control} />
      <FormField
        control={form.control}
        name="description"
        label="Anything to add?"
        placeholder="Optional"
        multiline
        limit={COMMENT_LENGTH.max}
      />
      <Footnote icon="lock">{"Only Fourways reads this. They aren't told who reported."}</Footnote>
    </Sheet>
  );
}

function ReasonField({ control }) {
  const { field, fieldState } = useController({ control, name: "reason" });
  return (
    <Field label="What's wrong?" error={fieldState.error?.message}>
      <ChipGroup label="What's wrong?">
        {Object.entries(REPORT_REASONS).map(([reason, label]) => (
          <Chip
            key={reason}
            label={label}
            selected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
