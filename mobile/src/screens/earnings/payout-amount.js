import { PAYOUT_STATUS_LABELS } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { Column } from "#src/components/layout";
import { Pill } from "#src/components/pill";
import { Text } from "#src/components/text";

const TONES = { pending: "amber", in_transit: "accent", paid: "success", failed: "danger" };

/** A job that was refunded in full has nothing left to pay out. */
export const standingOf = (cents, status) =>
  cents === 0
    ? { label: "Refunded", tone: "violet" }
    : { label: PAYOUT_STATUS_LABELS[status], tone: TONES[status] };

/** An amount, over how far it has got on its way to the bank. */
export const PayoutAmount = ({ cents, status }) => (
  <Column gap="none" align="flex-end">
    <Text variant="heading" figures>
      {formatMoney(cents)}
    </Text>
    <Pill {...standingOf(cents, status)} />
  </Column>
);
