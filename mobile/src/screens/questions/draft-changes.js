import { readAnswers } from "@fourways/domain/service-types/answers";
import { isCommonKey } from "@fourways/domain/service-types/common-questions";
import { descriptionOf } from "@fourways/domain/service-types/read-back";

// Each returns a patch for the draft. Words that the trucker wrote are never written over.

/** Another service asks other questions, so only the answers that every type takes carry over. */
export function chooseService(draft, code) {
  if (code === draft.service_type) return {};
  return {
    service_type: code,
    answers: Object.fromEntries(Object.entries(draft.answers).filter(([key]) => isCommonKey(key))),
    description: draft.isDescriptionEdited ? draft.description : "",
  };
}

export function giveAnswer(draft, type, key, value) {
  const answers = { ...draft.answers, [key]: value };
  if (draft.isDescriptionEdited) return { answers };
  return { answers, description: descriptionOf(type, readAnswers(type, answers).answers) };
}
