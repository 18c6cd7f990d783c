import { typedCardSchema } from "@fourways/domain/card";
import { Lock, Wallet } from "lucide-react";

import { Button } from "#shared/components/button.jsx";
import { FormError } from "#shared/components/text-field.jsx";
import { useApiForm } from "#shared/use-api-form.js";

import { CardFields } from "./card-fields.jsx";
import { payOnHostedPage, payWithTypedCard } from "./send-payment.js";

const BLANK_CARD = { number: "", expiry: "", cvc: "", postal_code: "" };

/** Resolves to the form's parsed values, or to null after showing and focusing its errors. */
const validateForm = (form) =>
  new Promise((resolve) => form.handleSubmit(resolve, () => resolve(null))());

/**
 * Takes a new card for `payment`, from `usePayment`. `children` are the fields of an optional
 * `payerForm`, whose values go to `onPayer` first. A `problem` is shown instead of paying.
 */
export function PaymentForm({
  payment,
  entryModes,
  label,
  terms,
  problem,
  payerForm,
  onPayer,
  children,
}) {
  const cardForm = useApiForm(typedCardSchema, BLANK_CARD);
  const hasCardFields = entryModes.includes("form");

  async function submit({ isHosted }) {
    const card = isHosted || (await validateForm(cardForm.form));
    const payer = !payerForm || (await validateForm(payerForm));
    if (!card || !payer || problem) return;
    payment.start(async (call) => {
      await onPayer?.(payer);
      await (isHosted ? payOnHostedPage(call) : payWithTypedCard(call, card));
    });
  }

  function handleSubmit(event) {
    event.preventDefault();
    submit({ isHosted: !hasCardFields });
  }

  return (
    <form className="stack payment-form" noValidate onSubmit={handleSubmit}>
      {children}
      {hasCardFields && <CardFields {...cardForm} />}
      {terms}
      <FormError
        message={(payerForm?.formState.isSubmitted && problem) || payment.error?.message}
      />
      <Button type="submit" variant="primary" icon={Lock} isBusy={payment.isPending}>
        {label}
      </Button>
      {!hasCardFields && <p className="caption">You enter the card on the next page.</p>}
      {hasCardFields && entryModes.includes("hosted") && (
        <Button
          variant="link"
          icon={Wallet}
          disabled={payment.isPending}
          onClick={() => submit({ isHosted: true })}
        >
          Use a wallet instead
        </Button>
      )}
    </form>
  );
}
