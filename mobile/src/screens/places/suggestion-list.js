import { describePlace } from "@fourways/domain/address";
import { milesBetween } from "@fourways/domain/geo";
import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { dotted, formatMiles } from "#src/design/format";
import { colors, space, touch } from "#src/design/tokens";
import { pinFromMatch } from "#src/services/pin";

const ICONS = { exit: "milestone", highway: "route", street: "route" };

function Suggestion({ match, near, isFirst, onPick }) {
  const pin = pinFromMatch(match);
  const { headline, detail } = describePlace(pin);
  return (
    <Tap
      label={pin.address}
      onPress={() => onPick(pin)}
      style={[styles.suggestion, !isFirst && styles.divided]}
    >
      <Summary
        picture={<Icon name={ICONS[match.precision] ?? "map-pin"} tone="accent" />}
        title={headline}
        caption={dotted(detail, match.as_typed && match.approximate && "approximate")}
      >
        {near && <Text variant="caption">{formatMiles(milesBetween(near, match))}</Text>}
      </Summary>
    </Tap>
  );
}

export const SuggestionList = ({ matches, near, onPick }) => (
  <Panel role="group" aria-label="Suggestions" style={styles.list}>
    {matches.map((match, index) => (
      <Suggestion
        key={`${match.address} ${match.lat}`}
        {...{ match, near, onPick }}
        isFirst={index === 0}
      />
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  list: { gap: 0, padding: 0 },
  suggestion: {
    minHeight: touch.main,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
