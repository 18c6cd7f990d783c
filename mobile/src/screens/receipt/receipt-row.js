import { router } from "expo-router";

import { ListRow } from "#src/components/list-row";
import { useUser } from "#src/hooks/use-account";

export function ReceiptRow({ request }) {
  const user = useUser();
  if (!request.captured_cents) return null;
  return (
    <ListRow
      icon="receipt-text"
      iconTone="violet"
      title="Receipt"
      caption={user.role === "trucker" ? "PDF for your carrier" : "PDF for your books"}
      onPress={() => router.push(`/request/${request.id}/receipt`)}
    />
  );
}
