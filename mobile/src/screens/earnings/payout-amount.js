import { PAYOUT_STATUS_LABELS } from "@fourways/domain/earnings";
import { formatMoney } from "@fourways/domain/money";

import { Column } from "#src/components/layout";
import { Pill } from "#src/components/pill";
import { Text } from "#src/components/text";

const TONES = {
  pending: "amber",
  held: "amber",
  in_transit: "accent",
  paid: "success",
  failed: "danger",
  frozen: "danger",
  refunded: "violet",
  charged_back: "violet",
  unpaid: "amber",
};

// The full label leaves a row's title too little room under large text.
const SHORT_LABELS = { [PAYOUT_STATUS_LABELS.failed]: "Failed" };

/** An amount, over a payout's status or the `state` and `label` of `summarizeJobEarnings`. */
export const PayoutAmount = ({ cents, state, label = PAYOUT_STATUS_LABELS[state] }) => (
  <Column gap="none" align="flex-end">
    <Text variant="heading" figures>
      {formatMoney(cents)}
    </Text>
    <Pill label={SHORT_LABELS[label] ?? label} tone={TONES[state]} />
  </Column>
);
