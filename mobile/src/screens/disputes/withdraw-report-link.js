import { describeWithdrawal } from "@fourways/domain/dispute-steps";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Column, Divider } from "#src/components/layout";
import { ConfirmSheet } from "#src/components/sheet";
import { space } from "#src/design/tokens";
import { useIsOffline } from "#src/hooks/use-connection";
import { useWithdrawDispute } from "#src/hooks/use-disputes";

export function WithdrawReportLink({ dispute, request }) {
  const [isOpen, setOpen] = useState(false);
  const withdrawal = useWithdrawDispute(dispute);
  const isOffline = useIsOffline();

  return (
    <Column gap="xxs" style={styles.footer}>
      <Divider />
      <Button label="Withdraw my report" variant="link" onPress={() => setOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title="Withdraw your report?"
          message={describeWithdrawal(dispute, request)}
          confirm={{
            label: "Withdraw report",
            variant: "danger",
            busy: withdrawal.isPending,
            offline: isOffline,
            onPress: () => withdrawal.mutate(),
          }}
          dismissLabel="Keep it open"
          error={withdrawal.error}
          onClose={() => setOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { marginBottom: -space.sm } });
