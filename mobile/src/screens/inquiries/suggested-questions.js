import { toQuestionInquiry } from "@fourways/domain/inquiries";
import { listSuggestedQuestions } from "@fourways/domain/service-types/answers";

import { useEditRequest } from "#src/hooks/use-inquiries";
import { useSavedValue } from "#src/hooks/use-saved-value";
import { useServiceType } from "#src/hooks/use-service-types";

import { AnswerForm } from "./answer-form.js";
import { PromptCard, tryMutation } from "./prompt-card.js";

/** For the wait: the questions that most affect the price, unless a provider has asked them. */
export function SuggestedQuestions({ request }) {
  const type = useServiceType(request.service_type);
  const [skippedKeys, setSkippedKeys] = useSavedValue(`skipped-questions/${request.id}`, []);
  const hiddenKeys = [...skippedKeys, ...request.inquiries.map((each) => each.question_key)];

  return listSuggestedQuestions(type, request.answers)
    .filter(({ key }) => !hiddenKeys.includes(key))
    .map((question, index) => (
      <Suggestion
        key={question.key}
        {...{ request, type, question, index }}
        onSkip={() => setSkippedKeys((keys) => [...keys, question.key])}
      />
    ));
}

function Suggestion({ onSkip, ...form }) {
  const { request, question } = form;
  const edit = useEditRequest(request.id);
  return (
    <PromptCard
      title={toQuestionInquiry(question).text}
      caption="Optional. It helps providers price the job."
      error={edit.error}
      skipButton={{ onPress: onSkip }}
    >
      <AnswerForm
        {...form}
        isSending={edit.isPending}
        onSend={(answer) => tryMutation(edit, { answers: { [question.key]: answer } })}
      />
    </PromptCard>
  );
}
