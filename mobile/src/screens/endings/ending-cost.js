import { FEE_PERCENT, formatMoney, netOf } from "@fourways/domain/money";

import { Fact } from "#src/components/facts";
import { Divider } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { useUser } from "#src/hooks/use-account";

/** The dollars of an ending that charges `feeCents`, from the side of whoever is signed in. */
export function EndingCost({ request, feeCents }) {
  const isProvider = useUser()?.role === "provider";
  const releasedCents = request.held_cents - feeCents;
  const earnsFee = isProvider && feeCents > 0;
  const costTitle = request.payer?.covered_cents > 0 ? "Your company pays" : "You pay";
  const releaseLabel = isProvider ? "Released to the driver" : "Released to your card";

  return (
    <Panel>
      <Summary
        title={isProvider ? "You earn" : costTitle}
        caption={earnsFee && `${formatMoney(feeCents)} less the ${FEE_PERCENT}% fee`}
      >
        <Text variant="price">{formatMoney(isProvider ? netOf(feeCents) : feeCents)}</Text>
      </Summary>
      {releasedCents > 0 && (
        <>
          <Divider />
          <Fact
            label={request.payer ? "Hold released" : releaseLabel}
            value={formatMoney(releasedCents)}
          />
        </>
      )}
    </Panel>
  );
}
