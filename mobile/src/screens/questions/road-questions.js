import { directionsAt } from "@fourways/domain/service-types/directions";
import { useState } from "react";

import { Chip, ChipGroup } from "#src/components/chip";
import { Column, Row } from "#src/components/layout";

import { ChoiceControl, OptionChips } from "./choice-controls.js";
import { questionStates } from "./question-states.js";
import { NumberField, TextControl } from "./typed-controls.js";

const IN_PAIRS = { flexBasis: "40%" };

/** Where on the road the truck is. `address` narrows the directions to those that its road runs. */
export function RoadQuestions({ answers: given, onChange, errors, address }) {
  const [isMarkerAskedFor, setMarkerAskedFor] = useState(false);
  const onAnswer = (key, value) => onChange({ ...given, [key]: value });
  const [highway, direction, marker, position] = questionStates(
    { questions: [] },
    { given, errors, onAnswer },
  );

  const hasMarker = isMarkerAskedFor || marker.given != null || highway.given != null;
  const directions = direction.question.options.filter(
    ({ value }) =>
      value === direction.answer || directionsAt(highway.answer ?? address).includes(value),
  );

  return (
    <Column>
      <ChipGroup label={direction.title}>
        <OptionChips
          state={direction}
          options={directions}
          style={directions.length > 2 && IN_PAIRS}
        />
        {!hasMarker && (
          <Chip
            role="button"
            label="+ Mile marker"
            spokenLabel="Add a mile marker"
            onPress={() => setMarkerAskedFor(true)}
          />
        )}
      </ChipGroup>
      {hasMarker && (
        <Row align="flex-start">
          <Column grow>
            <TextControl state={highway} autoCapitalize="characters" />
          </Column>
          <Column grow>
            <NumberField state={marker} autoFocus={isMarkerAskedFor} />
          </Column>
        </Row>
      )}
      <ChoiceControl state={position} hideTitle />
    </Column>
  );
}
