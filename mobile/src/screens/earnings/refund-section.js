import { summarizeJobMoney } from "@fourways/domain/job-money";
import { formatMoney } from "@fourways/domain/money";

import { ListRow, Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { Text } from "#src/components/text";
import { formatDay } from "#src/design/format";
import { space } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";

import { GiveRefund } from "./give-refund.js";

const PILLS = {
  pending: { label: "Processing", tone: "amber" },
  refunded: { label: "Refunded", tone: "success" },
};

export function RefundSection({ request }) {
  const user = useUser();
  if (!request.captured_cents) return null;
  // A dispute's card lists its refunds and offers one, and the receipt lists them all.
  const refunds = request.refunds.filter(
    ({ status }) => status === "pending" || request.disputes.length === 0,
  );

  return (
    <>
      {refunds.map(({ id, amount_cents, reason, status, created_at }) => (
        <Panel key={id} style={{ padding: space.sm }}>
          <Summary
            icon="banknote"
            iconTone={PILLS[status].tone}
            title={`${formatMoney(amount_cents)} refund`}
            caption={formatDay(created_at)}
          >
            <Pill {...PILLS[status]} />
          </Summary>
          {reason ? (
            <Text variant="label" weight="medium" tone="soft">
              “{reason}”
            </Text>
          ) : null}
        </Panel>
      ))}
      {user.id === request.provider_id && (
        <GiveRefund
          request={request}
          renderTrigger={(onPress) =>
            !request.disputed && (
              <ListRow
                icon="undo-2"
                title="Give a refund"
                caption={`All or part of ${formatMoney(summarizeJobMoney(request).paidCents)}`}
                onPress={onPress}
              />
            )
          }
        />
      )}
    </>
  );
}
