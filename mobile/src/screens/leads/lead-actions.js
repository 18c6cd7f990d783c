import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { ErrorNotice } from "#src/components/notice";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePassLead } from "#src/hooks/use-inquiries";
import { AskSheet, countRemainingInquiries } from "#src/screens/inquiries/ask-sheet";

/** The alternatives to quoting: asking the driver and, unless the lead `isQuoted`, passing. */
export function LeadActions({ request, type, isQuoted }) {
  const [isAsking, setAsking] = useState(false);
  const pass = usePassLead(request.id);
  const isOffline = useIsOffline();
  const canAsk = countRemainingInquiries(request) > 0;
  const showLeads = () => router.dismissTo(`/leads?passed=${request.id}`);

  return (
    <>
      <Row gap="xs" align="stretch" wrap>
        <Button
          label={canAsk ? "Ask the driver" : "No questions left"}
          icon="message-square-text"
          variant="secondary"
          size="compact"
          disabled={!canAsk}
          onPress={() => setAsking(true)}
          style={styles.ask}
        />
        {!isQuoted && (
          <Button
            label="Pass"
            icon="x"
            variant="secondary"
            size="compact"
            busy={pass.isPending}
            disabled={isOffline}
            onPress={() => pass.mutate(undefined, { onSuccess: showLeads })}
            style={styles.pass}
          />
        )}
      </Row>
      <ErrorNotice error={pass.error} />
      {isAsking && <AskSheet request={request} type={type} onClose={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ ask: { flexGrow: 3 }, pass: { flexGrow: 1 } });
