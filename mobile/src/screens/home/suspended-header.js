import { Button } from "#src/components/button";
import { PaymentPrompts } from "#src/screens/payment/payment-prompts";
import { SupportRow } from "#src/screens/support/support-row";
import { SuspensionCard } from "#src/screens/support/suspension-card";
import { dial } from "#src/services/dialer";

/** Replaces Get Help for a suspended driver, who may still be stranded. */
export const SuspendedHeader = () => (
  <>
    <SuspensionCard />
    <Button label="Call 911" icon="phone-call" variant="danger" onPress={() => dial("911")} />
    <SupportRow />
    <PaymentPrompts />
  </>
);
