import { useAccountSync } from "#src/hooks/use-account";

export function AccountSync() {
  useAccountSync();
  return null;
}
