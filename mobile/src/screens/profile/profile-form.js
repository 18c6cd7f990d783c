import { useRef } from "react";
import { useFormState } from "react-hook-form";

import { Button } from "#src/components/button";
import { ErrorNotice } from "#src/components/notice";
import { Screen } from "#src/components/screen";
import { space } from "#src/design/tokens";
import { useIsOffline } from "#src/hooks/use-connection";
import { VerificationWarning } from "#src/screens/verification/verification-warning";

import { ProviderFields, TruckerFields } from "./profile-fields.js";
import { WithdrawQuotesSheet } from "./withdraw-quotes-sheet.js";

/** The page of a `profile` (see useProfileForm). `children` follow the role's own fields. */
export function ProfileForm({ profile: { role, form, change, save }, header, intro, children }) {
  const isOffline = useIsOffline();
  const { errors } = useFormState({ control: form.control });
  const scrollRef = useRef(null);
  const Fields = role === "trucker" ? TruckerFields : ProviderFields;

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      contentStyle={{ gap: space.md }}
      footer={
        <>
          {/* A text field scrolls to its own error; these can be out of sight. */}
          <ErrorNotice
            error={errors.root ?? errors.service_types ?? errors.base_search ?? errors.base}
          />
          <VerificationWarning control={form.control} />
          <Button label="Save" busy={change.isPending} offline={isOffline} onPress={save} />
        </>
      }
    >
      {intro}
      <Fields control={form.control} scrollRef={scrollRef} />
      {children}
      <WithdrawQuotesSheet change={change} title="Save this profile?" action="Save and withdraw" />
    </Screen>
  );
}
