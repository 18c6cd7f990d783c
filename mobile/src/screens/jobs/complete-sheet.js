import { sumOf } from "@fourways/domain/earnings";
import {
  describeFinalAmountLimit,
  getFinalNet,
  listApprovals,
  parseFinalAmount,
} from "@fourways/domain/final-amount";
import { FEE_PERCENT, formatMoney } from "@fourways/domain/money";

import { Button } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Icon } from "#src/components/icon";
import { Column, Divider, Row } from "#src/components/layout";
import { ErrorNotice, Notice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { TextField } from "#src/components/text-field";
import { useFinalPhoto } from "#src/hooks/use-final-photo";
import { PayableLine } from "#src/screens/earnings/payable-line";
import { FinalPhoto } from "#src/screens/photos/final-photo";

const ApprovalList = ({ approvals }) => (
  <Panel>
    {approvals.length > 1 && (
      <>
        {approvals.map(({ label, cents }, index) => (
          <Fact key={index} label={label} value={formatMoney(cents)} />
        ))}
        <Divider />
      </>
    )}
    <Fact label="Approved" value={formatMoney(sumOf(approvals, "cents"))} />
  </Panel>
);

const Warnings = ({ request }) => (
  <>
    {request.absence_reported_at && (
      <Notice
        icon="triangle-alert"
        title="The driver says nobody's there"
        message="Completing now opens a problem report, and your pay waits until it is settled."
      />
    )}
    {request.extras
      .filter(({ status }) => status === "pending")
      .map(({ id, description, amount_cents }) => (
        <Notice
          key={id}
          icon="triangle-alert"
          title={`Not approved: ${description}`}
          message={`Complete now and its ${formatMoney(amount_cents)} won't be charged.`}
        />
      ))}
  </>
);

/** `typedAmount` is null until the provider edits it, so that it follows the approved total. */
export function CompleteSheet({
  request,
  typedAmount,
  onTypeAmount,
  confirm,
  error,
  onComplete,
  onClose,
}) {
  const finalPhoto = useFinalPhoto(request);
  const approvals = listApprovals(request);
  const approvedCents = sumOf(approvals, "cents");
  const amount = typedAmount ?? (approvedCents / 100).toFixed(2);
  const { cents, problem } = parseFinalAmount(amount, approvedCents);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Column gap="none">
        <Text variant="label" tone="soft" align="center">
          {problem
            ? "Enter the final amount"
            : `You get ${formatMoney(getFinalNet(approvals, cents))} after the ${FEE_PERCENT}% fee`}
        </Text>
        <PayableLine request={request} />
      </Column>
      <Button
        {...confirm}
        label="Complete job"
        caption={problem ? undefined : `Charge ${formatMoney(cents)}`}
        icon="circle-check"
        // It opens under the thumb that tapped Complete, and an extra can be approved meanwhile.
        guardKey={approvedCents}
        disabled={finalPhoto.isPending || Boolean(problem)}
        onPress={() => onComplete({ final_amount_cents: cents })}
      />
    </>
  );

  return (
    <Sheet title="Is the work done?" footer={footer} onClose={onClose}>
      <ApprovalList approvals={approvals} />
      <Warnings request={request} />
      <TextField
        label="Final amount"
        prefix="$"
        isAmount
        inputMode="decimal"
        selectTextOnFocus
        value={amount}
        onChangeText={onTypeAmount}
        hint={describeFinalAmountLimit(approvedCents)}
        error={problem}
        trailing={
          <Row gap="xs">
            {cents < approvedCents && (
              <Text variant="caption" tone="soft">
                {formatMoney(approvedCents - cents)} less
              </Text>
            )}
            <Icon name="pencil" tone="muted" size={16} />
          </Row>
        }
      />
      <FinalPhoto {...finalPhoto} />
    </Sheet>
  );
}
