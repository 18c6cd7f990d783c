import { fieldOf, readAnswers } from "@fourways/domain/service-types/answers";

/**
 * What a control needs, for each question that the `given` answers lead to. A state's `given` is what
 * was tapped or typed, and its `answer` is how that reads. `errors` are the server's refusals.
 */
export function questionStates(type, { given, origin, errors, onAnswer }) {
  const { asked, answers, problems } = readAnswers(type, given, origin);
  return asked.map((question) => ({
    question,
    title: question.prompt ?? question.label,
    given: given[question.key],
    answer: answers[question.key],
    origin,
    error: problems[fieldOf(question)] ?? errors[fieldOf(question)],
    onChange: (value) => onAnswer(question.key, value),
  }));
}
