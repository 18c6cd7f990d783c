import { useState } from "react";

import { Button } from "#src/components/button";
import { Icon } from "#src/components/icon";
import { Column, Divider, Row } from "#src/components/layout";
import { ListRow, Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { ConfirmSheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useServerConfig } from "#src/hooks/use-account";
import { useIsOffline } from "#src/hooks/use-connection";
import { useRevokePaymentLink, useSharePaymentLink } from "#src/hooks/use-payment-link";

const COMPANY_ICON = { icon: "building-2", iconTone: "violet" };
const SECONDARY = { variant: "secondary", size: "compact", style: { flexGrow: 1 } };

const OrDivider = () => (
  <Row>
    <Column grow>
      <Divider />
    </Column>
    <Text variant="caption">or</Text>
    <Column grow>
      <Divider />
    </Column>
  </Row>
);

function SentLink({ request, share }) {
  const [isRevoking, setRevoking] = useState(false);
  const revoke = useRevokePaymentLink(request);
  const isOffline = useIsOffline();
  const { payer } = request;

  return (
    <Panel>
      <Summary
        {...COMPANY_ICON}
        title={payer ? `${payer.name} started paying` : "Waiting for your company"}
        caption={
          payer
            ? `${payer.company} · Not booked yet`
            : "Anyone with your link can pick a quote and pay."
        }
      />
      <Row wrap>
        <Button
          {...SECONDARY}
          label="Share link"
          icon="share-2"
          busy={share.isPending}
          disabled={isOffline}
          onPress={() => share.mutate()}
        />
        <Button {...SECONDARY} label="Revoke link" onPress={() => setRevoking(true)} />
      </Row>
      {isRevoking && (
        <ConfirmSheet
          title="Revoke this link?"
          message="It stops working for everyone who has it. You can send a new one."
          confirm={{
            label: "Revoke link",
            variant: "danger",
            busy: revoke.isPending,
            offline: isOffline,
            onPress: () => revoke.mutate(),
          }}
          dismissLabel="Keep link"
          error={revoke.error}
          onClose={() => setRevoking(false)}
        />
      )}
    </Panel>
  );
}

/** "Ask my company to pay" on an open request, and then who is paying. */
export function PaymentLinkRow({ request, hasDivider }) {
  const share = useSharePaymentLink(request);
  const isOffline = useIsOffline();
  const { payment_links } = useServerConfig();
  if (request.status !== "open" || !(payment_links || request.has_payment_link)) return null;

  const idleCaption = isOffline ? "Needs a connection" : "Send dispatch a link. No app needed.";
  return (
    <>
      {hasDivider && <OrDivider />}
      {request.has_payment_link ? (
        <SentLink request={request} share={share} />
      ) : (
        <ListRow
          {...COMPANY_ICON}
          title="Ask my company to pay"
          caption={share.isPending ? "Getting your link…" : idleCaption}
          disabled={isOffline || share.isPending}
          onPress={() => share.mutate()}
        >
          <Icon name="share-2" tone="muted" />
        </ListRow>
      )}
      <ErrorNotice error={share.error} />
    </>
  );
}
