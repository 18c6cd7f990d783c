import { summarizeJobMoney } from "@fourways/domain/job-money";
import { router } from "expo-router";

import { ListRow } from "#src/components/list-row";
import { dotted } from "#src/design/format";

export function ReceiptRow({ request }) {
  if (!request.captured_cents) return null;
  return (
    <ListRow
      icon="receipt-text"
      iconTone="violet"
      title="Receipt"
      caption={dotted(...summarizeJobMoney(request).breakdown)}
      onPress={() => router.push(`/request/${request.id}/receipt`)}
    />
  );
}
