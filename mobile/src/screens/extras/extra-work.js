import { formatMoney } from "@fourways/domain/money";
import { useState } from "react";

import { Button } from "#src/components/button";
import { Column, Row } from "#src/components/layout";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { Text } from "#src/components/text";
import { formatJobMoment } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";

import { ExtraApproval } from "./extra-approval.js";
import { ProposeExtraSheet } from "./propose-extra-sheet.js";

const STATUS_PILLS = {
  pending: { label: "Waiting for OK", tone: "amber" },
  approved: { label: "Approved", tone: "success" },
  declined: { label: "Declined", tone: "danger" },
  lapsed: { label: "Not answered", tone: "muted" },
  voided: { label: "Not charged", tone: "muted" },
};

const ExtraRow = ({ request, extra }) => (
  <Row align="flex-start" gap="md">
    <Column gap="xxs" grow>
      <Text tone="soft">{extra.description}</Text>
      <Text variant="caption">
        {formatJobMoment(extra.answered_at ?? extra.created_at, request)}
      </Text>
    </Column>
    <Column gap="xxs" align="flex-end">
      <Text weight="semibold" figures>
        {formatMoney(extra.amount_cents)}
      </Text>
      <Pill {...STATUS_PILLS[extra.status]} />
    </Column>
  </Row>
);

function ProposeExtraButton({ request }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label="Add extra work"
        icon="plus"
        variant="secondary"
        onPress={() => setOpen(true)}
      />
      {isOpen && <ProposeExtraSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A job's extras. The provider proposes them on site, and the trucker answers each. */
export function ExtraWork({ request }) {
  const role = useUser()?.role;
  const needsAnswer = (extra) => role === "trucker" && extra.status === "pending";
  const listed = request.extras.filter((extra) => !needsAnswer(extra));

  return (
    <>
      {request.extras.filter(needsAnswer).map((extra, index) => (
        <ExtraApproval key={extra.id} request={request} extra={extra} index={index} />
      ))}
      {listed.length > 0 && (
        <Panel>
          <Text role="heading" variant="heading">
            Extra work
          </Text>
          {listed.map((extra) => (
            <ExtraRow key={extra.id} request={request} extra={extra} />
          ))}
        </Panel>
      )}
      {role === "provider" && request.status === "on_site" && (
        <ProposeExtraButton request={request} />
      )}
    </>
  );
}
