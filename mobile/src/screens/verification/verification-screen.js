import { Button } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { Header } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Screen } from "#src/components/screen";
import { QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { FormField } from "#src/components/text-field";
import { space } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { useIsOffline } from "#src/hooks/use-connection";
import { useVerification } from "#src/hooks/use-verification";

import { CertificateField } from "./certificate-field.js";
import { describeVerification } from "./describe-verification.js";
import { useVerificationForm } from "./use-verification-form.js";

export function VerificationScreen() {
  const query = useVerification();
  const title = query.data?.verified_until ? "Verification" : "Get verified";
  const header = <Header title={title} subtitle={useUser().display_name} />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return <VerificationForm key={query.data.submission?.id} query={query} header={header} />;
}

function VerificationForm({ query, header }) {
  const { status, verified_until, submission } = query.data;
  const { form, submitForm, reformatExpiry } = useVerificationForm(submission);
  const { control, formState } = form;
  const isOffline = useIsOffline();
  const canSubmit = formState.isDirty || !["pending", "verified"].includes(status);

  const footer = canSubmit && (
    <>
      <ErrorNotice error={formState.errors.root} />
      <Text variant="label" tone="soft" align="center">
        {verified_until
          ? "A new name or address pauses Verified"
          : "You can keep quoting while we check"}
      </Text>
      <Button
        label="Send for review"
        icon="send"
        busy={formState.isSubmitting}
        offline={isOffline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      onRefresh={query.refetch}
      contentStyle={{ gap: space.md }}
    >
      <LastUpdated query={query} />
      <Panel leading>
        <Summary {...describeVerification(query.data)} />
      </Panel>
      <FormField
        control={control}
        name="legal_name"
        label="Legal business name"
        icon="store"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="street_address"
        label="Street address"
        icon="map-pin"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormField
        control={control}
        name="license_number"
        label="USDOT or license number"
        placeholder="Optional"
        icon="file-text"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Deferred>
        <CertificateField control={control} />
        <FormField
          control={control}
          name="insurance_expires_on"
          label="Insurance expires"
          placeholder="Month, day and year"
          hint="Verified ends on this date. We remind you first."
          icon="calendar"
          autoCorrect={false}
          onBlur={reformatExpiry}
        />
      </Deferred>
    </Screen>
  );
}
