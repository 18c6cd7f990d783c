import assert from "node:assert/strict";
import { test } from "node:test";

import { getRoadAnswers } from "../highway-location/parse.js";
import { readAnswers } from "../service-types/answers.js";

for (const [text, highway, direction, mile_marker] of [
  ["I-40 mile marker 277 westbound", "I-40", "westbound", 277],
  ["i80 at the 283.5 mile marker", "I-80", undefined, 283.5],
  ["EB Interstate 70 MP 12, right shoulder", "I-70", "eastbound", 12],
  ["I-80W exit 284", "I-80", "westbound"],
  ["I-35W northbound", "I-35W", "northbound"],
  ["I-80 near West Branch IA", "I-80"],
  ["CA-99 northbound exit 140", "CA-99", "northbound"],
  ["U.S. Hwy 61 south at Lincoln Rd", "US-61", "southbound"],
  ["NJ Turnpike exit 7", "NJ Turnpike"],
  ["between mile markers 10 and 12", undefined, undefined, 11],
]) {
  test(`"${text}" gives its road answers`, () => {
    const answers = getRoadAnswers(text);
    assert.deepEqual(
      [answers.highway, answers.direction, answers.mile_marker],
      [highway, direction, mile_marker],
    );
  });
}

test("a street address gives no road answers, even on a highway", () => {
  for (const text of ["1200 US Hwy 17 S, Hertford NC", "755 W Iowa 80 Rd", "100 8 Mile Rd"]) {
    assert.deepEqual(getRoadAnswers(text), {}, text);
  }
});

test("a definition's own highway question replaces the common one", () => {
  const question = { key: "highway", kind: "yes_no", label: "On a highway" };
  const { answers, problems } = readAnswers({ questions: [question] }, { highway: true });
  assert.deepEqual([answers, problems], [{ highway: true }, {}]);
});
