import { readAnswers } from "@fourways/domain/service-types/answers";
import { isCommonKey } from "@fourways/domain/service-types/common-questions";
import { composeDescription, getOwnWords } from "@fourways/domain/service-types/description";

/** The text of the Description field. A draft from 1.0 or from Post again has no `ownWords` yet. */
export function getTypedWords(draft, type) {
  if (!draft.isDescriptionEdited) return "";
  const { answers } = readAnswers(type, draft.answers);
  return draft.ownWords ?? getOwnWords(type, answers, draft.description);
}

// Each of these returns a patch for the draft. The trucker's words are kept apart from the answers'
// sentences, so neither is written over or left outdated.

const describeDraft = (type, answers, ownWords) => ({
  ownWords,
  isDescriptionEdited: ownWords !== "",
  description: composeDescription(type, readAnswers(type, answers).answers, ownWords),
});

/** Another service asks other questions, so only the answers that every type takes carry over. */
export function chooseService(draft, { code, default_urgency }) {
  if (code === draft.service_type) return {};
  const ownWords = draft.isDescriptionEdited ? (draft.ownWords ?? draft.description) : "";
  return {
    service_type: code,
    urgency: default_urgency,
    answers: Object.fromEntries(Object.entries(draft.answers).filter(([key]) => isCommonKey(key))),
    description: ownWords,
  };
}

export function giveAnswer(draft, type, key, value) {
  const answers = { ...draft.answers, [key]: value };
  return { answers, ...describeDraft(type, answers, getTypedWords(draft, type)) };
}

export const setOwnWords = (draft, type, text) => describeDraft(type, draft.answers, text);
