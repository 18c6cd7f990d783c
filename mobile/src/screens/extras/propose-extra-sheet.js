import { PRICE_CENTS } from "@fourways/domain/limits";
import { newExtraSchema } from "@fourways/domain/schemas/bookings";
import { typedMoney } from "@fourways/domain/schemas/fields";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { FormField, MoneyField } from "#src/components/text-field";
import { showFailure } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";
import { useProposeExtra } from "#src/hooks/use-extras";
import { useFormDraft } from "#src/hooks/use-form-draft";

const formSchema = newExtraSchema.extend({ amount_cents: typedMoney(PRICE_CENTS) });

export function ProposeExtraSheet({ request, onClose }) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    // The id is kept with the draft, so sending it again after a lost response adds no second extra.
    defaultValues: { id: randomUUID(), description: "", amount_cents: "" },
  });
  const forgetDraft = useFormDraft(`extra/${request.id}`, form, { alwaysSaved: ["id"] });
  const propose = useProposeExtra(request);
  const isOffline = useIsOffline();

  const submit = form.handleSubmit(async (extra) => {
    try {
      await propose.mutateAsync(extra);
      forgetDraft();
      onClose();
    } catch (error) {
      if (error.code === "already_saved") form.setValue("id", randomUUID());
      showFailure(form, error);
    }
  });

  return (
    <Sheet
      title="Add extra work"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.formState.errors.root} />
          <Button
            label="Ask for approval"
            icon="send"
            busy={propose.isPending}
            offline={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="description"
        label="What needs doing"
        placeholder="Replace torn mud flap"
      />
      <MoneyField control={form.control} name="amount_cents" label="Amount, tax included" />
      <Footnote>
        Wait for the driver&apos;s OK before you start. Only approved work is paid.
      </Footnote>
    </Sheet>
  );
}
