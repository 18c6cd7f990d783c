import { getRoadAnswers } from "@fourways/domain/highway-location/parse";
import { PLACE_QUERY_LENGTH } from "@fourways/domain/schemas/places";
import { useState } from "react";
import { ActivityIndicator, Keyboard, StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Icon } from "#src/components/icon";
import { Column } from "#src/components/layout";
import { Notice } from "#src/components/notice";
import { Tap } from "#src/components/tap";
import { TextField } from "#src/components/text-field";
import { colors, space, touch } from "#src/design/tokens";
import { usePlaceSuggestions } from "#src/hooks/use-places";
import { addWordsToPin, pinFromMatch } from "#src/services/pin";

import { NearestTownField } from "./nearest-town-field.js";
import { SuggestionList } from "./suggestion-list.js";

/**
 * A field that suggests places, those around `near` first, and gives `onPick` a pin (see
 * services/pin). `otherwise` says what else a person can do when the search lets them down.
 */
export function PlaceSearch(props) {
  const [typed, setTyped] = useState("");
  return <SearchField {...props} typed={typed} onType={setTyped} />;
}

/**
 * A PlaceSearch whose text its parent holds. Words that it cannot place can go with the present
 * `pin`. An `offlineMessage` replaces the search's error.
 */
export function SearchField({
  typed,
  onType,
  near,
  pin,
  onPick,
  onLayout,
  offlineMessage,
  otherwise = "",
  ...field
}) {
  const { isOpen, isCurrent, matches, error, refetch } = usePlaceSuggestions(typed, near);
  const hasAnswer = isOpen && isCurrent;

  function pick(pickedPin) {
    onType("");
    Keyboard.dismiss();
    onPick({ ...pickedPin, roadAnswers: getRoadAnswers(typed) });
  }

  const pickWithWords = (pickedPin) => pick(addWordsToPin(pickedPin, typed.trim()));
  const keepPinButton = pin && (
    <Button
      label="Use my words with this pin"
      variant="secondary"
      size="compact"
      onPress={() => pickWithWords(pin)}
    />
  );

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
      {isOpen && matches.length > 0 && <SuggestionList {...{ matches, near }} onPick={pick} />}
      {hasAnswer && error && offlineMessage && (
        <Notice icon="wifi-off" title="No signal to search" message={offlineMessage} />
      )}
      {hasAnswer && error && !offlineMessage && (
        <Notice title="Search isn't answering" message={`${error.message} ${otherwise}`.trim()}>
          <Button
            label="Search again"
            variant="secondary"
            size="compact"
            onPress={() => refetch()}
          />
          {keepPinButton}
        </Notice>
      )}
      {hasAnswer && !error && matches.length === 0 && (
        <>
          <Notice
            title="We couldn't find that place"
            message={`Give the nearest town, and we'll keep your words with it. ${otherwise}`.trim()}
          >
            {keepPinButton}
          </Notice>
          <NearestTownField
            near={near}
            onPick={pickWithWords}
            onFocus={field.onFocus}
            onBlur={field.onBlur}
          />
        </>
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
});
