import { router } from "expo-router";

import { ListRow } from "#src/components/list-row";

export const BlockedAccountsRow = () => (
  <ListRow
    icon="ban"
    iconTone="muted"
    title="Blocked accounts"
    onPress={() => router.navigate("/blocked-accounts")}
  />
);
