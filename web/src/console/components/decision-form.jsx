import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";

import { usePostAction } from "#console/queries.js";
import { Button } from "#shared/components/button.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

/**
 * A reason, and a button for each of `actions`, which are `{ label, variant, path, body?,
 * confirmation }`. `path` can be a list. Enter in the field decides nothing.
 */
export function DecisionForm({ hint = "Logged with your name.", actions, onDone }) {
  const { form, ...apiForm } = useApiForm(requiredReasonSchema, { reason: "" });
  const postAction = usePostAction();

  const createClickHandler = ({ path, body, confirmation }) =>
    apiForm.createSubmitHandler(async ({ reason }) => {
      await postAction(path, { ...body, reason }, confirmation);
      form.reset();
      onDone?.();
    });

  return (
    <div className="stack">
      <TextField label="Reason" hint={hint} {...apiForm.getFieldProps("reason")} />
      <FormError message={apiForm.error} />
      <div className="actions">
        {actions.filter(Boolean).map((action) => (
          <Button
            key={action.label}
            variant={action.variant}
            isBusy={apiForm.isSubmitting}
            onClick={createClickHandler(action)}
          >
            {action.label}
          </Button>
        ))}
      </div>
    </div>
  );
}
