import assert from "node:assert/strict";
import { test } from "node:test";

import { mergeAnswers } from "../request-edit.js";
import { newRequestSchema } from "../schemas/requests.js";
import { descriptionOf, factsOf } from "../service-types/read-back.js";
import { towing } from "../service-types/starting/towing.js";

const POSITION = { lat: 41.6165, lng: -90.783 };

/** As 1.0 stored it, with no `own_words`. */
const createRequest = (answers) => ({
  ...POSITION,
  answers,
  facts: factsOf(towing, answers),
  description: descriptionOf(towing, answers),
  own_words: null,
});

test("an answer outlives its question's removal from the type", () => {
  const type = { ...towing, questions: towing.questions.filter(({ key }) => key !== "hazmat") };

  const { fields, changed } = mergeAnswers(
    type,
    createRequest({ hazmat: true }),
    { load: "empty" },
    POSITION,
  );

  assert.deepEqual([fields.answers, changed], [{ load: "empty", hazmat: true }, []]);
});

test("an answer goes with the answer that led to it", () => {
  const request = createRequest({ load: "loaded", gross_weight: 78_000 });
  const { fields } = mergeAnswers(towing, request, { load: "empty" }, POSITION);
  assert.deepEqual([fields.answers, fields.description], [{ load: "empty" }, "Running empty."]);
});

test("a request whose answers are all removed still has a valid description", () => {
  const { fields } = mergeAnswers(
    towing,
    createRequest({ hazmat: true }),
    { hazmat: null },
    POSITION,
  );
  assert.ok(newRequestSchema.shape.description.safeParse(fields.description).success);
});
