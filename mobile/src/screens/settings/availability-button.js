import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { SwitchRow } from "#src/components/switch-row";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { colors, radius, space, tint, touch } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { WithdrawQuotesSheet } from "#src/screens/profile/withdraw-quotes-sheet";

import { NotSavedSheet } from "./not-saved-sheet.js";
import { useAccountSwitch } from "./use-account-switch.js";

const useAvailability = () =>
  useAccountSwitch("/me/availability", "available", useUser().provider.available);

const Sheets = ({ change }) => (
  <>
    <WithdrawQuotesSheet change={change} title="Stop taking leads?" action="Go off duty" />
    <NotSavedSheet change={change} />
  </>
);

export function AvailabilityButton() {
  const { change, set } = useAvailability();
  const { available } = useUser().provider;
  const tone = available ? "success" : "muted";

  return (
    <>
      <Tap
        role="switch"
        label="Available"
        aria-checked={available}
        aria-busy={change.isPending}
        onPress={() => set(!available)}
        style={[styles.pill, { borderColor: tint(tone, 0.4), backgroundColor: tint(tone, 0.12) }]}
      >
        {change.isPending ? (
          <ActivityIndicator aria-label="Working" color={colors[tone]} />
        ) : (
          <Icon name="power" tone={tone} size={16} />
        )}
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3}>
          {available ? "Available" : "Off duty"}
        </Text>
      </Tap>
      <Sheets change={change} />
    </>
  );
}

export function AvailabilityRow() {
  const { change, value, set } = useAvailability();
  return (
    <>
      <SwitchRow
        icon="power"
        iconTone={value ? "success" : "muted"}
        title="Available"
        caption={
          value ? "You get new leads in your area" : "You get no leads until you turn this on"
        }
        value={value}
        onChange={set}
      />
      <Sheets change={change} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: touch.min,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
