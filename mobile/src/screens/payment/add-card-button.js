import { typedCardSchema } from "@fourways/domain/card";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePaymentMethods, useSaveCard } from "#src/hooks/use-payment-methods";

import { CardFields } from "./card-fields.js";
import { HostedEntryButton } from "./hosted-entry-button.js";

const BLANK = { number: "", expiry: "", cvc: "", postal_code: "" };

/** Takes a card in the app's own form, unless the processor takes cards only on its page. */
export function AddCardButton(props) {
  const { entryModes } = usePaymentMethods();
  const EntryButton = entryModes?.includes("form") ? CardFormButton : HostedEntryButton;
  return (
    <EntryButton
      label="Add a card"
      icon="plus"
      {...props}
      disabled={props.disabled || !entryModes}
    />
  );
}

/** The form outlives its sheet, so a stray tap loses nothing. It is kept in memory only. */
function CardFormButton({ onAdded, ...button }) {
  const [isOpen, setOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(typedCardSchema), defaultValues: BLANK });
  const save = useSaveCard();
  const isOffline = useIsOffline();

  function finish() {
    setOpen(false);
    form.reset();
    save.reset();
    onAdded?.();
  }
  const submit = form.handleSubmit((card) => save.mutate(card, { onSuccess: finish }));

  return (
    <>
      <Button onPress={() => setOpen(true)} {...button} />
      {isOpen && (
        <Sheet
          title="Add a card"
          onClose={() => setOpen(false)}
          footer={
            <>
              <ErrorNotice error={save.error} />
              <Button
                label="Save card"
                busy={save.isPending}
                offline={isOffline}
                onPress={submit}
              />
            </>
          }
        >
          <CardFields form={form} />
          <Footnote icon="lock" tone="success">
            Your card goes straight to the payment processor. Fourways never sees the full number.
          </Footnote>
        </Sheet>
      )}
    </>
  );
}
