import { formatCalendarDate, parseCalendarDate } from "@fourways/domain/calendar-date";
import { ADD_A_CERTIFICATE, verificationSchema } from "@fourways/domain/schemas/verification";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod";

import { createSubmitHandler } from "#src/hooks/show-failure";
import { useFormDraft } from "#src/hooks/use-form-draft";
import { useSubmitVerification } from "#src/hooks/use-verification";

const formSchema = verificationSchema.extend({ photo: z.looseObject({}, ADD_A_CERTIFICATE) });

const toFormValues = (submission) => ({
  legal_name: submission?.legal_name ?? "",
  street_address: submission?.street_address ?? "",
  license_number: submission?.license_number ?? "",
  photo: submission && { storage_key: submission.storage_key },
  insurance_expires_on: submission ? formatCalendarDate(submission.insurance_expires_on) : "",
});

/** The form starts from the last `submission`, which is null if there is none. */
export function useVerificationForm(submission) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toFormValues(submission),
  });
  const deleteDraft = useFormDraft("verification", form);
  const mutation = useSubmitVerification(deleteDraft);

  return {
    form,
    submitForm: createSubmitHandler(form, mutation),
    /** Spells the month out, so that the provider sees how "4/5/28" was read. */
    reformatExpiry() {
      const { date } = parseCalendarDate(form.getValues("insurance_expires_on"));
      if (date)
        form.setValue("insurance_expires_on", formatCalendarDate(date), { shouldDirty: true });
    },
  };
}
