import { canReportProblem, DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { newDisputeSchema } from "@fourways/domain/schemas/disputes";
import { useState } from "react";
import { useController } from "react-hook-form";

import { api } from "#pay/api.js";
import { useRequestMutation } from "#pay/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Choices } from "#shared/components/choices.jsx";
import { Panel } from "#shared/components/panel.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

const REASONS = Object.entries(DISPUTE_REASON_LABELS).map(([value, label]) => ({ value, label }));

export function ReportProblem({ request, now }) {
  const [isOpen, setIsOpen] = useState(false);
  const { form, ...apiForm } = useApiForm(newDisputeSchema, { reason: null, description: "" });
  const { field, fieldState } = useController({ control: form.control, name: "reason" });
  const report = useRequestMutation((body) => api.post(`/requests/${request.id}/disputes`, body));

  if (!canReportProblem(request, "payer", now)) return null;
  if (!isOpen)
    return (
      <Button variant="link" onClick={() => setIsOpen(true)}>
        Report a problem
      </Button>
    );
  return (
    <Panel variant="leading" title="Report a problem">
      <form className="stack" noValidate onSubmit={apiForm.createSubmitHandler(report.mutateAsync)}>
        <Choices
          label="What went wrong?"
          options={REASONS}
          value={field.value}
          onChange={field.onChange}
        />
        <FormError message={fieldState.error?.message} />
        <TextField
          label="What happened"
          rows={4}
          hint="The provider, the driver and Fourways read this. You can report a job once, and its unpaid earnings wait until that is settled."
          {...apiForm.getFieldProps("description")}
        />
        <FormError message={apiForm.error} />
        <div className="columns">
          <Button onClick={() => setIsOpen(false)}>Not now</Button>
          <Button type="submit" variant="primary" isBusy={apiForm.isSubmitting}>
            Send report
          </Button>
        </div>
      </form>
    </Panel>
  );
}
