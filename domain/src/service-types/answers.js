import { COMMON_QUESTIONS } from "./common-questions.js";
import { KINDS } from "./kinds.js";

const isBlank = (given) =>
  given == null ||
  (typeof given === "string" ? !given.trim() : Array.isArray(given) && !given.length);

const applies = ({ when }, answers) =>
  !when || [answers[when.key]].flat().some((answer) => when.is.includes(answer));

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

  for (const question of [...type.questions, ...COMMON_QUESTIONS]) {
    const { key, kind } = question;
    if (!Object.hasOwn(KINDS, kind) || !applies(question, answers)) continue;
    asked.push(question);
    if (isBlank(given[key])) continue;

    const { answer, problem } = KINDS[kind].read(given[key], question, origin);
    if (problem) problems[fieldOf(question)] = problem;
    else answers[key] = answer;
  }
  return { asked, answers, problems };
}

/** The name that a question's problem goes by, on the phone and in the server's 422. */
export const fieldOf = (question) => `answers.${question.key}`;
