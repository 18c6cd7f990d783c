import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { showFailure } from "#src/hooks/show-failure";
import { isAboutQuotes, useAccountChange, useUser } from "#src/hooks/use-account";
import { useFormDraft } from "#src/hooks/use-form-draft";

import { PROFILE_FORMS, startingValues } from "./profile-values.js";

export function useProfileForm(role, onSaved) {
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(PROFILE_FORMS[role]),
    defaultValues: startingValues(user, role),
  });
  const forgetDraft = useFormDraft(`profile/${role}`, form);

  const change = useAccountChange("/me/profile", {
    onSaved() {
      forgetDraft();
      onSaved?.();
    },
    onError: (error) => isAboutQuotes(error) || showFailure(form, error),
  });

  return {
    role,
    form,
    change,
    save: form.handleSubmit((profile) => change.mutate(profile)),
    discard() {
      form.reset();
      forgetDraft();
    },
  };
}
