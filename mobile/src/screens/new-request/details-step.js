import { DESCRIPTION_LENGTH } from "@fourways/domain/limits";
import { newRequestSchema, scheduleProblem } from "@fourways/domain/schemas/requests";
import { fieldOf, readAnswers } from "@fourways/domain/service-types/answers";
import { ROAD_QUESTIONS } from "@fourways/domain/service-types/common-questions";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "#src/components/button";
import { FieldError, TextField } from "#src/components/text-field";
import { useNow } from "#src/hooks/use-now";
import { useServiceType } from "#src/hooks/use-service-types";
import { giveAnswer } from "#src/screens/questions/draft-changes";
import { MoreDetails } from "#src/screens/questions/more-details";
import { Question } from "#src/screens/questions/question";
import { UrgencyPicker } from "#src/screens/questions/urgency-picker";

import { DraftPhotos } from "./draft-photos.js";
import { StepScreen } from "./step-screen.js";

const problemsOf = ({ description, urgency, scheduled_for }, now) => ({
  description: newRequestSchema.shape.description.safeParse(description).error?.issues[0].message,
  scheduled_for: urgency === "scheduled" && scheduleProblem(scheduled_for, now),
});

export function DetailsStep({ draft, update, onNext, errors }) {
  const type = useServiceType(draft.service_type);
  const now = useNow();
  const [hasTried, setTried] = useState(false);

  const { asked, answers, problems } = readAnswers(type, draft.answers, draft.place);
  const questions = asked.filter((question) => !ROAD_QUESTIONS.includes(question));
  const folded = questions.filter((question) => question.folded);
  const errorOf = (question) => problems[fieldOf(question)] ?? errors[fieldOf(question)];

  const { description, scheduled_for } = problemsOf(draft, now);
  const toFix = [
    scheduled_for && "Day and time",
    ...questions.map((question) => problems[fieldOf(question)] && question.label),
    description && "Description",
  ].filter(Boolean);

  function review() {
    Keyboard.dismiss();
    setTried(true);
    if (toFix.length === 0) onNext();
  }

  const ask = (question) => (
    <Question
      key={question.key}
      question={question}
      hideTitle={question === questions[0]}
      given={draft.answers[question.key]}
      answer={answers[question.key]}
      origin={draft.place}
      error={errorOf(question)}
      onChange={(value) => update((current) => giveAnswer(current, type, question.key, value))}
    />
  );

  return (
    <StepScreen
      footer={
        <>
          {hasTried && toFix.length > 0 && (
            <FieldError message={`Check above: ${toFix.join(", ")}`} />
          )}
          <Button label="Review" onPress={review} />
        </>
      }
    >
      <UrgencyPicker draft={draft} update={update} error={scheduled_for || errors.scheduled_for} />
      {questions.filter((question) => !question.folded).map(ask)}
      <MoreDetails questions={folded} needsLook={folded.some(errorOf)}>
        {folded.map(ask)}
      </MoreDetails>
      <TextField
        label="Description"
        hideLabel
        multiline
        placeholder="Tap what's wrong above, or describe it here"
        limit={DESCRIPTION_LENGTH.max}
        value={draft.description}
        onChangeText={(text) => update({ description: text, isDescriptionEdited: text !== "" })}
        error={(hasTried && description) || errors.description}
      />
      <DraftPhotos />
    </StepScreen>
  );
}
