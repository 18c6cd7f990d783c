import { useAccountChange } from "#src/hooks/use-account";

/** An on-or-off `field` of the account, which shows its new position while it is being saved. */
export function useAccountSwitch(path, field, saved) {
  const change = useAccountChange(path);
  return {
    change,
    value: change.isPending ? change.variables[field] : saved,
    set: (value) => change.isPending || change.mutate({ [field]: value }),
  };
}
