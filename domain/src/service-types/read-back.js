import { DESCRIPTION_LENGTH } from "../limits.js";
import { characterCount } from "../schemas/fields.js";
import { listQuestions } from "./common-questions.js";
import { KINDS } from "./kinds.js";
import { capitalize } from "./words.js";

// Everything here takes clean answers, as `readAnswers` returns them.

export function readBack(question, answer) {
  const {
    value,
    brief = value,
    words = value,
    sentence,
  } = KINDS[question.kind].readBack(answer, question);
  const pattern = sentence ?? question.says ?? `${capitalize(question.label)}: {}`;
  return { value, brief, phrase: pattern.split("{}").join(words), runsOn: /^[a-z]/.test(pattern) };
}

const answered = (questions, answers) =>
  questions
    .filter(({ key }) => Object.hasOwn(answers, key))
    .map((question) => ({ question, ...readBack(question, answers[question.key]) }));

export const factsOf = (type, answers) =>
  answered(listQuestions(type), answers).map(({ question, value }) => ({
    key: question.key,
    label: question.label,
    value,
    ...(question.private && { private: true }),
  }));

/** The answers that set the price, in one line: "Blowout · 1 trailer tire · 295/75R22.5". */
export const summaryOf = (type, answers) =>
  answered(type.questions, answers)
    .filter(({ question, brief }) => brief && !question.folded)
    .map(({ brief }) => brief)
    .join(" · ");

/** Makes up the length of a description that would be too short. */
export const FILLER_SENTENCE = "Need help.";

/** Each answer is a sentence, except that one worded in lower case runs on from the one before. */
export function listSentences(type, answers) {
  const clauses = [];
  for (const { phrase, runsOn } of answered(type.questions, answers)) {
    clauses.push(runsOn && clauses.length > 0 ? `${clauses.pop()} ${phrase}` : capitalize(phrase));
  }
  const sentences = clauses.map((clause) => (/[.!?]$/.test(clause) ? clause : `${clause}.`));

  // Whatever a type's wording, taps alone must give a description that can be sent.
  const length = () => characterCount(sentences.join(" "));
  while (length() > DESCRIPTION_LENGTH.max) sentences.pop();
  if (sentences.length > 0 && length() < DESCRIPTION_LENGTH.min) sentences.push(FILLER_SENTENCE);
  return sentences;
}

export const descriptionOf = (type, answers) => listSentences(type, answers).join(" ");
