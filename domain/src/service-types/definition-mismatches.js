import { isReservedKey } from "./common-questions.js";
import { KINDS } from "./kinds.js";

const COUNTABLE_KINDS = ["number", "place", "wheels", "choices"];

/** Yields `[path, sentence]` wherever the well-formed parts of a type do not fit together. */
export function* mismatchesIn({ questions, presets, grades }) {
  yield* repeats(questions, "key", ["questions"]);
  for (const [index, question] of questions.entries()) {
    for (const [path, message] of inQuestion(question, questions.slice(0, index))) {
      yield [["questions", index, ...path], message];
    }
  }

  yield* repeats(presets, "key", ["presets"]);
  for (const [index, { quantity_from }] of presets.entries()) {
    const source = questions.find(({ key }) => key === quantity_from);
    if (quantity_from && !COUNTABLE_KINDS.includes(source?.kind)) {
      const message = `Name a question of one of these kinds: ${COUNTABLE_KINDS.join(", ")}.`;
      yield [["presets", index, "quantity_from"], message];
    }
  }
  if (grades) yield* findGradeMismatches(grades, questions);
}

function* findGradeMismatches({ options, default_from }, questions) {
  yield* repeats(options, "value", ["grades", "options"]);
  yield* repeats(options, "label", ["grades", "options"]);
  if (default_from && questions.find(({ key }) => key === default_from)?.kind !== "choice") {
    yield [["grades", "default_from"], "Name a choice question."];
  }
}

function* inQuestion(question, earlier) {
  const { key, kind, options = [], suggestions = [] } = question;
  if (isReservedKey(key)) yield [["key"], `Every type already asks for ${key}.`];
  for (const field of ["when", "verbatim_when"]) {
    if (question[field]) yield* inCondition(field, question[field], earlier);
  }
  yield* repeats(options, "value", ["options"]);
  yield* repeats(options, "label", ["options"]);

  if (question.min > question.max) return yield [["max"], "Make it no less than min."];
  if (kind === "number") yield* unlessAnswer(question.example, question, ["example"]);
  for (const [index, suggestion] of suggestions.entries()) {
    yield* unlessAnswer(suggestion, question, ["suggestions", index]);
    if (suggestions.indexOf(suggestion) < index)
      yield [["suggestions", index], "It is listed twice."];
  }
}

function* inCondition(field, when, earlier) {
  const source = earlier.find(({ key }) => key === when.key);
  const values =
    source?.kind === "yes_no" ? [true, false] : source?.options?.map(({ value }) => value);
  if (!values) yield [[field, "key"], "Name an earlier choice, choices or yes_no question."];
  else if (!when.is.every((value) => values.includes(value))) {
    yield [[field, "is"], `Use answers of ${when.key}: ${values.join(", ")}.`];
  }
}

function* unlessAnswer(value, question, path) {
  const { answer, problem } = KINDS[question.kind].read(
    value,
    { ...question, example: question.min },
    null,
    {},
  );
  if (answer !== value) yield [path, problem ?? `Write it as ${answer}.`];
}

function* repeats(items, field, path) {
  const values = items.map((item) => item[field]);
  for (const [index, value] of values.entries()) {
    if (values.indexOf(value) < index) yield [[...path, index, field], `"${value}" is used twice.`];
  }
}
