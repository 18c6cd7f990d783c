import { formatMoney } from "@fourways/domain/money";
import { FINDING_KINDS, needsAmount } from "@fourways/domain/money-findings";
import { typedMoney } from "@fourways/domain/schemas/fields";
import { requiredReasonSchema } from "@fourways/domain/schemas/moderation";
import { PAYOUT_CENTS } from "@fourways/domain/schemas/payments";

import { AccountLink, JobLink } from "#console/components/links.jsx";
import { usePostAction } from "#console/queries.js";
import { Button } from "#shared/components/button.jsx";
import { Fact, Panel } from "#shared/components/panel.jsx";
import { FormError, TextField } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

const schemaWithAmount = requiredReasonSchema.extend({ amount_cents: typedMoney(PAYOUT_CENTS) });

export function FindingPanel({ item }) {
  const { kind, amount_cents } = item.finding;
  const { label, explanation, actionLabel } = FINDING_KINDS[kind];
  const hasAmountField = needsAmount(item.finding);
  const form = useApiForm(hasAmountField ? schemaWithAmount : requiredReasonSchema, {
    reason: "",
    amount_cents: "",
  });
  const postAction = usePostAction();
  const resolveFinding = (values) =>
    postAction(`/findings/${item.id}/resolve`, values, `Done: ${label}.`);

  return (
    <Panel variant="leading" title={label}>
      <p className="caption row wrap">
        {item.request_id && <JobLink id={item.request_id} number={item.number} />}
        {item.user_id && <AccountLink id={item.user_id}>Open account</AccountLink>}
      </p>
      <p>{explanation}</p>
      <form className="stack" onSubmit={form.createSubmitHandler(resolveFinding)}>
        {hasAmountField ? (
          <TextField
            label="Amount"
            prefix="$"
            inputMode="decimal"
            hint="As your processor's dashboard shows it."
            {...form.getFieldProps("amount_cents")}
          />
        ) : (
          <Fact label="Amount">{formatMoney(amount_cents)}</Fact>
        )}
        <TextField label="Reason" hint="Logged with your name." {...form.getFieldProps("reason")} />
        <FormError message={form.error} />
        <Button type="submit" variant="primary" isBusy={form.isSubmitting}>
          {actionLabel}
        </Button>
      </form>
    </Panel>
  );
}
