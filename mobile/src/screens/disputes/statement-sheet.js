import { STATEMENT_LENGTH } from "@fourways/domain/schemas/disputes";

import { Button } from "#src/components/button";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { FormField } from "#src/components/text-field";
import { createSubmitHandler } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";

/** One side's account of a dispute. `field` holds the props of its text field. */
export function StatementSheet({
  title,
  message,
  form,
  field,
  footnote,
  submitLabel,
  mutation,
  onSent,
  onClose,
  children,
}) {
  const isOffline = useIsOffline();
  const submit = createSubmitHandler(form, mutation, () => {
    onSent();
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.formState.errors.root} />
          <Button
            label={submitLabel}
            icon="send"
            busy={mutation.isPending}
            offline={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      <Text tone="soft">{message}</Text>
      {children}
      <FormField control={form.control} limit={STATEMENT_LENGTH.max} multiline {...field} />
      <Footnote>{footnote}</Footnote>
    </Sheet>
  );
}
