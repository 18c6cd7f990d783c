import { useQueryClient } from "@tanstack/react-query";
import { memo } from "react";

import { Deferred } from "#src/components/deferred";
import { SectionTitle, TabHeader } from "#src/components/header";
import { Screen } from "#src/components/screen";
import { useUser } from "#src/hooks/use-account";
import { PayoutAccountRow } from "#src/screens/earnings/payout-account-row";
import { PushPermissionRow } from "#src/screens/notifications/push-permission-row";
import { PaymentMethodsRow } from "#src/screens/payment/payment-methods-row";
import { InvoiceDetailsRow } from "#src/screens/receipt/invoice-details-row";
import { BlockedAccountsRow } from "#src/screens/reports/blocked-accounts-row";
import { LegalLinks } from "#src/screens/support/legal-links";
import { SupportRow } from "#src/screens/support/support-row";
import { SuspensionCard } from "#src/screens/support/suspension-card";
import { VerificationRow } from "#src/screens/verification/verification-row";

import { AlertsRow } from "./alerts-row.js";
import { AvailabilityRow } from "./availability-button.js";
import { DeleteAccountRow } from "./delete-account-row.js";
import { NotSavedSheet } from "./not-saved-sheet.js";
import { ProfileCard } from "./profile-card.js";
import { SignOutRow } from "./sign-out-row.js";
import { SignedInPhonesRow } from "./signed-in-phones-row.js";
import { useAccountSwitch } from "./use-account-switch.js";

const ProviderRows = () => (
  <>
    <VerificationRow />
    <AvailabilityRow />
    <PayoutAccountRow />
    <InvoiceDetailsRow />
  </>
);

export const SettingsScreen = memo(function SettingsScreen() {
  const user = useUser();
  const queryClient = useQueryClient();
  const alerts = useAccountSwitch("/me/alerts", "alerts_enabled", user.alerts_enabled);

  return (
    <Screen
      header={<TabHeader title="Settings" />}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <SuspensionCard />
      <ProfileCard user={user} />
      {user.provider ? <ProviderRows /> : <PaymentMethodsRow />}

      <Deferred>
        <SectionTitle title="Notifications" />
        <PushPermissionRow />
        <AlertsRow value={alerts.value} onChange={alerts.set} />
        <NotSavedSheet change={alerts.change} />

        <SectionTitle title="Account" />
        <SupportRow />
        <BlockedAccountsRow />
        <SignedInPhonesRow />
        <SignOutRow />
        <DeleteAccountRow />
        <LegalLinks />
      </Deferred>
    </Screen>
  );
});
