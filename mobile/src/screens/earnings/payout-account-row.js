import { ListRow } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { usePayouts, usePayoutSetup } from "#src/hooks/use-earnings";

const LOOKS = {
  not_started: { iconTone: "amber", caption: "Add your bank account to get paid" },
  unfinished: { iconTone: "amber", caption: "Finish setting it up to get paid" },
  failed: { iconTone: "danger", caption: "A payout failed. Check your bank details" },
  ready: { caption: "Ready for daily payouts" },
};

export function PayoutAccountRow() {
  const payouts = usePayouts().data;
  const setup = usePayoutSetup();
  return (
    <>
      <ListRow
        icon="landmark"
        title="Payout account"
        caption="Where your earnings go"
        {...LOOKS[payouts?.payout_failed ? "failed" : payouts?.setup]}
        disabled={setup.isPending}
        onPress={() => setup.mutate()}
      />
      <ErrorNotice error={setup.error} />
    </>
  );
}
