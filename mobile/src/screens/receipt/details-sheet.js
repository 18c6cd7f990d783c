import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Button } from "#src/components/button";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { FormField } from "#src/components/text-field";
import { createSubmitHandler } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";
import { useFormDraft } from "#src/hooks/use-form-draft";

/** Edits text that a receipt prints. `fields` maps each name in `schema` to its field's props. */
export function DetailsSheet({
  title,
  footnote,
  schema,
  fields,
  values,
  draftKey,
  mutation,
  onClose,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const deleteDraft = useFormDraft(draftKey, form);
  const isOffline = useIsOffline();

  const submit = createSubmitHandler(form, mutation, () => {
    deleteDraft();
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.formState.errors.root} />
          <Button label="Save" busy={mutation.isPending} offline={isOffline} onPress={submit} />
        </>
      }
    >
      {Object.entries(fields).map(([name, props]) => (
        <FormField key={name} control={form.control} name={name} autoCorrect={false} {...props} />
      ))}
      <Footnote>{footnote}</Footnote>
    </Sheet>
  );
}
