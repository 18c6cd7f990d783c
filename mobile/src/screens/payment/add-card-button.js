import { typedCardSchema } from "@fourways/domain/card";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { useIsOffline } from "#src/hooks/use-connection";
import { useSaveCard } from "#src/hooks/use-payment-methods";

import { CardFields } from "./card-fields.js";

const BLANK = { number: "", expiry: "", cvc: "", postal_code: "" };

/** The form outlives its sheet, so a stray tap loses nothing. It is kept in memory only. */
export function AddCardButton({ onAdded, ...button }) {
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
      <Button label="Add a card" icon="plus" onPress={() => setOpen(true)} {...button} />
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
