import { DESCRIPTION_LENGTH } from "@fourways/domain/limits";
import { newRequestSchema, scheduleProblem } from "@fourways/domain/schemas/requests";
import { isRoadQuestion } from "@fourways/domain/service-types/common-questions";
import { useState } from "react";
import { Keyboard } from "react-native";

import { Button } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { Footnote } from "#src/components/notice";
import { FieldError, TextField } from "#src/components/text-field";
import { useNow } from "#src/hooks/use-now";
import { useServiceType } from "#src/hooks/use-service-types";
import { getTypedWords, giveAnswer, setOwnWords } from "#src/screens/questions/draft-changes";
import { MoreDetails } from "#src/screens/questions/more-details";
import { Question } from "#src/screens/questions/question";
import { questionStates } from "#src/screens/questions/question-states";
import { UrgencyPicker } from "#src/screens/questions/urgency-picker";

import { DraftPhotos } from "./draft-photos.js";
import { StepScreen } from "./step-screen.js";

const ASK_FOR_WORDS = "Tap what's wrong, or describe it.";

const problemsOf = ({ description, urgency, scheduled_for }, now) => ({
  description: newRequestSchema.shape.description.safeParse(description).error?.issues[0].message,
  scheduled_for: urgency === "scheduled" && scheduleProblem(scheduled_for, now),
});

export function DetailsStep({ draft, update, onNext, errors }) {
  const type = useServiceType(draft.service_type);
  const now = useNow();
  const [hasTried, setTried] = useState(false);

  const states = questionStates(type, {
    given: draft.answers,
    origin: draft.place,
    errors,
    onAnswer: (key, value) => update((current) => giveAnswer(current, type, key, value)),
  }).filter(({ question }) => !isRoadQuestion(question));
  const upFront = states.filter(({ question }) => !question.folded);

  const { description, scheduled_for } = problemsOf(draft, now);
  const toFix = [
    scheduled_for && "Day and time",
    ...states.map(({ error, question }) => error && question.label),
    description && "Description",
  ].filter(Boolean);
  // The field at fault may be scrolled out of sight, so the footer names it too.
  const descriptionError =
    description && (draft.description ? `Description: ${description}` : ASK_FOR_WORDS);
  const footerError =
    toFix.length === 1 && descriptionError ? descriptionError : `Still to fix: ${toFix.join(", ")}`;

  function review() {
    Keyboard.dismiss();
    setTried(true);
    if (toFix.length === 0) onNext();
  }

  return (
    <StepScreen
      footer={
        <>
          {hasTried && toFix.length > 0 && <FieldError message={footerError} />}
          <Button label="Review" onPress={review} />
        </>
      }
    >
      <UrgencyPicker draft={draft} update={update} error={scheduled_for || errors.scheduled_for} />
      {upFront.map((state, index) => (
        <Question
          key={state.question.key}
          state={state}
          hideTitle={index === 0 && state.question.kind === "choice" && !state.question.prompt}
        />
      ))}
      <Deferred>
        <MoreDetails states={states.filter(({ question }) => question.folded)} />
        <TextField
          label="Description"
          multiline
          placeholder={draft.description ? "Anything to add? (optional)" : ASK_FOR_WORDS}
          limit={DESCRIPTION_LENGTH.max}
          value={getTypedWords(draft, type)}
          onChangeText={(text) => update((current) => setOwnWords(current, type, text))}
          error={(hasTried && description) || errors.description}
        />
        <DraftPhotos />
        <Footnote>
          Nearby providers see your description and photos. Only verified ones, and the one you
          book, see your exact spot.
        </Footnote>
      </Deferred>
    </StepScreen>
  );
}
