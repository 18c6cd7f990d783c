import { useLocalSearchParams } from "expo-router";

import { Button } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Header } from "#src/components/header";
import { LastUpdated } from "#src/components/last-updated";
import { Column, Divider } from "#src/components/layout";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { Screen } from "#src/components/screen";
import { QueryFallback } from "#src/components/states";
import { Text } from "#src/components/text";
import { dotted } from "#src/design/format";
import { useUser } from "#src/hooks/use-account";
import { useIsOffline } from "#src/hooks/use-connection";
import { receiptPath, useReceipt } from "#src/hooks/use-receipt";
import { useShareFile } from "#src/hooks/use-share-file";
import { SupportRow } from "#src/screens/support/support-row";

import { BillingRow } from "./billing-row.js";

export function ReceiptScreen() {
  const { id } = useLocalSearchParams();
  const query = useReceipt(id);
  const isTrucker = useUser()?.role === "trucker";
  const receipt = query.data;

  if (!receipt) {
    return (
      <Screen header={<Header title="Receipt" />}>
        <QueryFallback query={query} lineCount={4} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Receipt"
          subtitle={dotted(`No. ${receipt.number}`, receipt.date)}
          badge={<Pill {...receipt.mark} />}
        />
      }
      footer={<SharePdf requestId={id} number={receipt.number} />}
      onRefresh={query.refetch}
    >
      <LastUpdated query={query} />
      <Panel leading>
        <Column gap="none">
          <Text variant="caption">{receipt.total.label}</Text>
          <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
            {receipt.total.value}
          </Text>
          <Text variant="caption">{receipt.total.caption}</Text>
        </Column>
        <Divider />
        <Facts rows={receipt.lines} />
      </Panel>
      {isTrucker && receipt.billing && <BillingRow requestId={id} billing={receipt.billing} />}
      {receipt.sections.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <Facts rows={rows} />
        </Section>
      ))}
      {receipt.report.value !== "" && (
        <Section title={receipt.report.label}>
          <Text tone="soft">{receipt.report.value}</Text>
        </Section>
      )}
      <SupportRow jobNumber={receipt.number} />
    </Screen>
  );
}

const Section = ({ title, children }) => (
  <Panel>
    <Text role="heading" variant="heading">
      {title}
    </Text>
    {children}
  </Panel>
);

const Facts = ({ rows }) => rows.map((row, index) => <Fact key={index} {...row} />);

function SharePdf({ requestId, number }) {
  const share = useShareFile("application/pdf");
  const file = { path: receiptPath(requestId), name: `fourways-receipt-${number}.pdf` };
  return (
    <>
      <ErrorNotice error={share.error} />
      <Button
        label="Share PDF"
        icon="share-2"
        busy={share.isPending}
        offline={useIsOffline()}
        onPress={() => share.mutate(file)}
      />
    </>
  );
}
