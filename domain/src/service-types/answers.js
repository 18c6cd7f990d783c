import { isRoadKey, listQuestions } from "./common-questions.js";
import { isConditionMet } from "./conditions.js";
import { KINDS } from "./kinds.js";

const MAX_SUGGESTED_QUESTIONS = 2;

const isBlank = (given) =>
  given == null ||
  (typeof given === "string" ? !given.trim() : Array.isArray(given) && !given.length);

const isAsked = ({ kind, when }, answers) =>
  Object.hasOwn(KINDS, kind) && (!when || isConditionMet(when, answers));

const isQuantitySource = ({ presets = [] }, key) =>
  presets.some(({ quantity_from }) => quantity_from === key);

/**
 * Reads what was tapped and typed for a request of `type` from a truck at `origin`. Returns the
 * questions that were `asked`, the clean `answers`, and `problems` keyed like "answers.size".
 *
 * An answer that nothing asks for is left out, not refused: a phone can hold an older copy of the
 * type, and that must not stand between a trucker and help. So is one of a kind newer than this code.
 */
export function readAnswers(type, given, origin) {
  const asked = [];
  const answers = {};
  const problems = {};

  for (const question of listQuestions(type)) {
    const { key, kind } = question;
    if (!isAsked(question, answers)) continue;
    asked.push(question);
    if (isBlank(given[key])) continue;

    const isCalculated = isRoadKey(key) || isQuantitySource(type, key);
    const context = { answers, isCalculated };
    const { answer, problem } = KINDS[kind].read(given[key], question, origin, context);
    if (problem) problems[fieldOf(question)] = problem;
    else answers[key] = answer;
  }
  return { asked, answers, problems };
}

/** The name that a question's problem goes by, on the phone and in the server's 422. */
export const fieldOf = (question) => `answers.${question.key}`;

/** The type's own questions that the clean `answers` lead to, but leave open. */
export const listUnansweredQuestions = (type, answers) =>
  type.questions.filter(
    (question) => isAsked(question, answers) && !Object.hasOwn(answers, question.key),
  );

/**
 * The unanswered questions that most affect the price: those marked `sets_price` or, in a type that
 * marks none, those that are not folded.
 */
export function listSuggestedQuestions(type, answers) {
  const hasMarks = type.questions.some((question) => question.sets_price);
  return listUnansweredQuestions(type, answers)
    .filter((question) => (hasMarks ? question.sets_price : !question.folded))
    .slice(0, MAX_SUGGESTED_QUESTIONS);
}
