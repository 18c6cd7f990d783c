import { formatMoney } from "@fourways/domain/money";

import { ListRow } from "#src/components/list-row";
import { Pill } from "#src/components/pill";
import { dotted, formatDay } from "#src/design/format";

export function RefundSection({ request }) {
  return request.refunds?.map(({ id, amount_cents, reason, status, created_at }) => (
    <ListRow
      key={id}
      icon="undo-2"
      title={`${formatMoney(amount_cents)} refund`}
      caption={dotted(formatDay(created_at), reason)}
    >
      {status === "pending" ? (
        <Pill label="Processing" tone="amber" />
      ) : (
        <Pill label="Refunded" tone="success" />
      )}
    </ListRow>
  ));
}
