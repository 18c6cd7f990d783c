import { PLACE_QUERY_LENGTH } from "@fourways/domain/schemas/places";
import { useState } from "react";

import { TextField } from "#src/components/text-field";
import { usePlaceSuggestions } from "#src/hooks/use-places";

import { SuggestionList } from "./suggestion-list.js";

/** Asks for the town that is closest to a place that the search could not find. */
export function NearestTownField({ near, onPick, ...field }) {
  const [typed, setTyped] = useState("");
  const { isOpen, isCurrent, matches, error } = usePlaceSuggestions(typed, near);
  const isUnknown = isOpen && isCurrent && matches.length === 0;

  return (
    <>
      <TextField
        label="Nearest town"
        icon="map-pin"
        placeholder="Town and state"
        value={typed}
        onChangeText={setTyped}
        maxLength={PLACE_QUERY_LENGTH.max}
        autoCorrect={false}
        autoComplete="off"
        error={isUnknown && (error?.message ?? "We don't know that town. Try a bigger one.")}
        {...field}
      />
      {isOpen && matches.length > 0 && <SuggestionList {...{ matches, near, onPick }} />}
    </>
  );
}
