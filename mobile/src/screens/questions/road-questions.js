import { fieldOf, readAnswers } from "@fourways/domain/service-types/answers";
import {
  DIRECTION,
  MILE_MARKER,
  ROAD_POSITION,
} from "@fourways/domain/service-types/common-questions";
import { directionsAt } from "@fourways/domain/service-types/directions";
import { useState } from "react";

import { Chip, ChipGroup } from "#src/components/chip";
import { Column } from "#src/components/layout";

import { ChoiceControl, OptionChips } from "./choice-controls.js";
import { NumberField } from "./typed-controls.js";

/** Where on the road the truck is. `address` narrows the directions to those that its road runs. */
export function RoadQuestions({ answers: given, onChange, errors, address }) {
  const [isMarkerAskedFor, setMarkerAskedFor] = useState(false);
  const hasMarker = isMarkerAskedFor || given.mile_marker != null;
  const { answers, problems } = readAnswers({ questions: [] }, given);

  const propsFor = (question) => ({
    question,
    title: question.label,
    given: given[question.key],
    answer: answers[question.key],
    error: problems[fieldOf(question)] ?? errors?.[fieldOf(question)],
    onChange: (value) => onChange({ ...given, [question.key]: value }),
  });
  const directions = DIRECTION.options.filter(
    ({ value }) => value === answers.direction || directionsAt(address).includes(value),
  );

  return (
    <Column>
      <ChipGroup label={DIRECTION.label}>
        <OptionChips {...propsFor(DIRECTION)} options={directions} />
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
        <NumberField {...propsFor(MILE_MARKER)} icon="milestone" autoFocus={isMarkerAskedFor} />
      )}
      <ChoiceControl {...propsFor(ROAD_POSITION)} hideTitle />
    </Column>
  );
}
