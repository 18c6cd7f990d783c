import { describePlace } from "@fourways/domain/address";
import { milesBetween } from "@fourways/domain/geo";
import { PLACE_QUERY_LENGTH } from "@fourways/domain/schemas/places";
import { useState } from "react";
import { ActivityIndicator, Keyboard, StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Icon } from "#src/components/icon";
import { Column } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Notice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Tap } from "#src/components/tap";
import { Text } from "#src/components/text";
import { TextField } from "#src/components/text-field";
import { dotted, formatMiles } from "#src/design/format";
import { colors, space, touch } from "#src/design/tokens";
import { usePlaceSuggestions } from "#src/hooks/use-places";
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
        caption={dotted(detail, match.as_typed && "approximate")}
      >
        {near && <Text variant="caption">{formatMiles(milesBetween(near, match))}</Text>}
      </Summary>
    </Tap>
  );
}

/**
 * A field that suggests places, those around `near` first, and gives `onPick` a pin (see
 * services/pin). `otherwise` says what else a person can do when the search lets them down.
 */
export function PlaceSearch(props) {
  const [typed, setTyped] = useState("");
  return <SearchField {...props} typed={typed} onType={setTyped} />;
}

/** A PlaceSearch whose text its parent holds. */
export function SearchField({ typed, onType, near, onPick, onLayout, otherwise = "", ...field }) {
  const { isOpen, isCurrent, matches, error, refetch } = usePlaceSuggestions(typed, near);
  const hasAnswer = isOpen && isCurrent;

  function pick(pin) {
    onType("");
    Keyboard.dismiss();
    onPick(pin);
  }

  return (
    <Column gap="xs" onLayout={onLayout}>
      <TextField
        icon="search"
        placeholder="Address, town or exit"
        value={typed}
        onChangeText={onType}
        onSubmitEditing={() => hasAnswer && matches.length === 1 && pick(pinFromMatch(matches[0]))}
        maxLength={PLACE_QUERY_LENGTH.max}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        trailing={
          typed !== "" && (
            <Tap label="Clear search" onPress={() => onType("")} style={styles.clear}>
              {isCurrent ? (
                <Icon name="x" tone="muted" />
              ) : (
                <ActivityIndicator aria-hidden color={colors.muted} />
              )}
            </Tap>
          )
        }
        {...field}
      />
      {isOpen && matches.length > 0 && (
        <Panel role="group" aria-label="Suggestions" style={styles.list}>
          {matches.map((match, index) => (
            <Suggestion
              key={`${match.address} ${match.lat}`}
              {...{ match, near }}
              isFirst={index === 0}
              onPick={pick}
            />
          ))}
        </Panel>
      )}
      {hasAnswer && error && (
        <Notice title="Search isn't answering" message={`${error.message} ${otherwise}`.trim()}>
          <Button
            label="Search again"
            variant="secondary"
            size="compact"
            onPress={() => refetch()}
          />
        </Notice>
      )}
      {hasAnswer && !error && matches.length === 0 && (
        <Notice
          title="We couldn't find that place"
          message={`Try the nearest town and its state. ${otherwise}`.trim()}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  clear: {
    width: touch.min,
    height: touch.min,
    marginRight: -space.sm,
    alignItems: "center",
    justifyContent: "center",
  },
  list: { gap: 0, padding: 0 },
  suggestion: {
    minHeight: touch.main,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: space.xs,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
