import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { showFailure } from "#src/hooks/show-failure";
import { isAboutQuotes, useAccountChange, useUser } from "#src/hooks/use-account";
import { useFormDraft } from "#src/hooks/use-form-draft";

import { getProfileChanges, PROFILE_FORMS, startingValues } from "./profile-values.js";

export function useProfileForm(role, onSaved) {
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(PROFILE_FORMS[role]),
    // Fields that were not edited follow the account, which another phone can change.
    values: startingValues(user, role),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const forgetDraft = useFormDraft(`profile/${role}`, form);

  const change = useAccountChange("/me/profile", {
    method: user.role ? "patch" : "put",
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
    save: form.handleSubmit((profile) =>
      change.mutate(user.role ? getProfileChanges(profile, user) : profile),
    ),
    discard() {
      form.reset(undefined, { keepDirtyValues: false, keepErrors: false });
      forgetDraft();
    },
  };
}
