import { milesBetween } from "./geo.js";
import { DESCRIPTION_LENGTH, MAX_PIN_DRIFT_MILES } from "./limits.js";
import { characterCount } from "./schemas/fields.js";
import { fieldOf, readAnswers } from "./service-types/answers.js";
import { isCommonKey, omitRoadAnswers } from "./service-types/common-questions.js";
import { composeDescription, getOwnWords } from "./service-types/description.js";
import { factsOf, FILLER_SENTENCE, summaryOf } from "./service-types/read-back.js";

/** Whether a price for a truck at `from` no longer holds at `to`. */
export const isRelocation = (from, to) => milesBetween(from, to) > MAX_PIN_DRIFT_MILES;

// A place's other fields, such as its miles, are derived. jsonb does not keep the order of keys.
const COMPARED_FIELDS = ["lat", "lng", "address", "spn", "fmi"];

const isSameAnswer = (a, b) =>
  JSON.stringify(a, COMPARED_FIELDS) === JSON.stringify(b, COMPARED_FIELDS);

/**
 * Merges the `given` answers into those of `request`, whose truck is now at `position`. A null
 * removes an answer. Returns the `problems` of the given answers, the request's new `fields`, and
 * the `{ key, label }` of the facts that providers see `added` and `changed`.
 */
export function mergeAnswers(type, request, given, position) {
  const kept = isRelocation(request, position) ? omitRoadAnswers(request.answers) : request.answers;
  const read = readAnswers(type, { ...kept, ...given }, position);

  // An answer stays as it was posted if the type has since changed and can no longer read it.
  const isKnown = (key) => isCommonKey(key) || type.questions.some((each) => each.key === key);
  const legacyFacts = request.facts.filter(
    (fact) =>
      !Object.hasOwn(given, fact.key) && (!isKnown(fact.key) || read.problems[fieldOf(fact)]),
  );
  const answers = { ...read.answers };
  const problems = { ...read.problems };
  for (const fact of legacyFacts) {
    answers[fact.key] = request.answers[fact.key];
    delete problems[fieldOf(fact)];
  }

  const facts = [...factsOf(type, read.answers), ...legacyFacts];
  const summary = summaryOf(type, read.answers);
  return {
    problems,
    fields: { answers, facts, summary, ...rewriteDescription(type, request, read.answers) },
    added: listPublicFacts(facts, (key) => !Object.hasOwn(request.answers, key)),
    changed: listPublicFacts(
      request.facts,
      (key) => !isSameAnswer(request.answers[key], answers[key]),
    ),
  };
}

const listPublicFacts = (facts, isIncluded) =>
  facts
    .filter((fact) => !fact.private && isIncluded(fact.key))
    .map(({ key, label }) => ({ key, label }));

/** The description with no sentence left over from the earlier answers. */
function rewriteDescription(type, request, answers) {
  const previousAnswers = readAnswers(type, request.answers, request).answers;
  const own_words = request.own_words ?? getOwnWords(type, previousAnswers, request.description);
  const text = composeDescription(type, answers, own_words);
  const isTooShort = characterCount(text) < DESCRIPTION_LENGTH.min;
  return { own_words, description: isTooShort ? `${FILLER_SENTENCE} ${text}`.trim() : text };
}
