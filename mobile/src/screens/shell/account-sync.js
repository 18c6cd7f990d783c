import { useAccountSync, useServerConfig } from "#src/hooks/use-account";

export function AccountSync() {
  useAccountSync();
  // Fetched at startup, because SupportRow mounts only after its screen's own data has arrived.
  useServerConfig();
  return null;
}
