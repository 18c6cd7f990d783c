import { Redirect } from "expo-router";

import { useUser } from "#src/hooks/use-account";

const FIRST_TAB = { trucker: "/home", provider: "/leads" };

export function EntryScreen() {
  const user = useUser();
  return <Redirect href={user ? (FIRST_TAB[user.role] ?? "/role") : "/welcome"} />;
}
