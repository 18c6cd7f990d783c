import { formatMoney } from "@fourways/domain/money";

import { ListRow } from "#src/components/list-row";
import { Pill } from "#src/components/pill";
import { dotted, formatDay } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";

import { GiveRefund } from "./give-refund.js";

const PILLS = {
  pending: { label: "Processing", tone: "amber" },
  refunded: { label: "Refunded", tone: "success" },
};

export function RefundSection({ request }) {
  const user = useUser();
  if (!request.captured_cents) return null;

  return (
    <>
      {request.refunds.map(({ id, amount_cents, reason, status, created_at }) => (
        <ListRow
          key={id}
          icon="banknote"
          iconTone={PILLS[status].tone}
          title={`${formatMoney(amount_cents)} refund`}
          caption={dotted(formatDay(created_at), reason)}
        >
          <Pill {...PILLS[status]} />
        </ListRow>
      ))}
      {user.id === request.provider_id && <GiveRefund request={request} />}
    </>
  );
}
