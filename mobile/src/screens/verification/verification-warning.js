import { useFormState } from "react-hook-form";

import { Notice } from "#src/components/notice";
import { useIsVerified } from "#src/hooks/use-verification";

/** Shows while the profile form's `control` holds a change that would end the verification. */
export function VerificationWarning({ control }) {
  const { dirtyFields } = useFormState({ control });
  const isVerified = useIsVerified();
  if (!isVerified || !(dirtyFields.business_name || dirtyFields.base)) return null;
  return (
    <Notice
      icon="badge-check"
      message="A new name or base ends Verified. You can then ask for it again."
    />
  );
}
