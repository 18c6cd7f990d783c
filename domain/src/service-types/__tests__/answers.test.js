import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { newRequestSchema } from "../../schemas/requests.js";
import { listSuggestedQuestions, readAnswers } from "../answers.js";
import { directionsAt } from "../directions.js";
import { WHEELS } from "../kinds/wheels.js";
import { getPresetQuantity } from "../presets.js";
import { descriptionOf, factsOf, summaryOf } from "../read-back.js";
import { STARTING_TYPES } from "../starting-types.js";

const { towing, mechanical, tire, wash, hose, other } = Object.fromEntries(
  STARTING_TYPES.map((type) => [type.code, type]),
);
const WALCOTT = { lat: 41.6165, lng: -90.783 };
const DAVENPORT = { lat: 41.5236, lng: -90.5776, address: "Davenport, IA" };

const clean = (type, given) => readAnswers(type, given, WALCOTT).answers;

for (const [type, given, description, summary] of [
  [
    tire,
    {
      problem: "blowout",
      positions: ["trailer_rear_right_outer"],
      size: "295 75 22.5",
      replacement: "retread",
    },
    "Had a blowout on the right outer tire of the trailer's rear axle. Size 295/75R22.5. A retread is fine.",
    "Blowout · 1 trailer tire · 295/75R22.5 · Retread",
  ],
  [
    towing,
    {
      problem: "wont_move",
      destination: DAVENPORT,
      unit: "both",
      load: "loaded",
      gross_weight: "78k",
      condition: ["steers", "rolls"],
      hazmat: true,
    },
    "Truck won't move. Take it to Davenport, IA. It's the tractor and trailer. Loaded to 78,000 lb gross. Hazmat on board. It still rolls and steers.",
    "Won't move · 12 mi trip · Tractor and trailer · Loaded · 78,000 lb · Hazmat",
  ],
  [
    mechanical,
    { problem: "no_start", cranks: false, engine: "detroit", fault_codes: "3364-9, 1569-31" },
    "Engine won't start and doesn't crank. Detroit engine. Dash shows SPN 3364 FMI 9 and SPN 1569 FMI 31.",
    "No start · Detroit · 2 fault codes",
  ],
  [
    wash,
    { problem: "food_grade", trailer_type: "reefer", last_cargo: "$& chicken, etc." },
    "Need a food-grade washout. Pulling a reefer. Last load was $& chicken, etc.",
    "Food-grade washout · Reefer · $& chicken, etc.",
  ],
  [
    hose,
    { problem: "air_line", where: "behind_cab", brakes_locked: true, diameter: "3/8" },
    "Air line or gladhand leaking behind the cab. Brakes are locked. The hose is 3/8 in across.",
    "Air line or gladhand · Behind the cab · Brakes locked",
  ],
  [
    other,
    {
      problem: "fuel",
      fluid: "def",
      gallons: "5 gallons",
      direction: "westbound",
      po_number: "88213",
    },
    "Ran a tank dry and need DEF. Bring 5 gal.",
    "Fuel or DEF · DEF · 5 gal",
  ],
]) {
  test(`${type.label}: the answers write the description and a lead's line`, () => {
    assert.equal(descriptionOf(type, clean(type, given)), description);
    assert.equal(summaryOf(type, clean(type, given)), summary);
  });
}

test("eighteen wheels read back by axle", () => {
  const position = (positions) => factsOf(tire, clean(tire, { positions }))[0].value;

  assert.equal(position(["trailer_rear_right_outer"]), "Trailer rear, right outer");
  assert.equal(
    position([
      "drive_rear_right_inner",
      "drive_rear_left_inner",
      "steer_left",
      "drive_rear_left_outer",
    ]),
    "Steer, left; drive rear, both left and right inner",
  );
  assert.equal(
    descriptionOf(tire, {
      problem: "flat",
      positions: ["steer_left", "drive_front_left_outer", "drive_front_left_inner"],
    }),
    "Got a flat on the left steer tire and both left tires of the front drive axle.",
  );
  assert.equal(
    descriptionOf(tire, { problem: "flat", positions: WHEELS.map(({ id }) => id) }),
    "Got a flat on 2 steer tires, 8 drive tires and 8 trailer tires.",
  );
});

test("an answer is left out once its question no longer applies", () => {
  const { answers, problems } = readAnswers(other, {
    problem: "lockout",
    gallons: "lots",
    volts: "v24",
  });
  assert.deepEqual(answers, { problem: "lockout" });
  assert.deepEqual(problems, {});
});

test("a question of an unknown kind is skipped, with those that depend on it", () => {
  const questions = [
    { key: "scan", kind: "barcode", label: "Scan" },
    { key: "part", kind: "text", label: "Part", when: { key: "scan", is: ["failed"] } },
    { key: "note", kind: "text", label: "Note" },
  ];
  assert.deepEqual(clean({ questions }, { scan: "failed", part: "belt", note: "Gate 4" }), {
    note: "Gate 4",
  });
});

test("a quote starts from the miles, tires and gallons that were asked for", () => {
  const quantities = (type, given) =>
    type.presets.map((preset) => getPresetQuantity(preset, clean(type, given)));

  assert.deepEqual(quantities(towing, { destination: { ...DAVENPORT, miles: 1 } }), [
    1,
    12,
    1,
    1,
    null,
  ]);
  assert.deepEqual(quantities(tire, { positions: ["steer_left", "steer_right"] }), [2, 2, 2, 2, 2]);
  assert.deepEqual(quantities(other, { problem: "fuel", gallons: 2.5 }), [1, 2.5]);
  assert.deepEqual(quantities(other, {}), [1, null]);
  assert.deepEqual(quantities(tire, {}), [1, 1, 1, 1, 1]);
});

const listSuggestedKeys = (type, answers) =>
  listSuggestedQuestions(type, answers).map(({ key }) => key);

test("a waiting driver is offered a tow's destination and load, until they are answered", () => {
  assert.deepEqual(listSuggestedKeys(towing, { problem: "wont_move" }), ["destination", "load"]);
  assert.deepEqual(listSuggestedKeys(towing, { load: "empty" }), ["destination"]);
});

test("a type that marks no question offers its first two that are open", () => {
  const questions = towing.questions.map((question) => ({ ...question, sets_price: undefined }));
  assert.deepEqual(listSuggestedKeys({ questions }, { problem: "stuck" }), ["destination", "unit"]);
});

test("only a main interstate narrows the directions", () => {
  assert.deepEqual(directionsAt("I-80 near exit 284"), ["eastbound", "westbound"]);
  assert.deepEqual(directionsAt("I-5, Weed, CA"), ["northbound", "southbound"]);
  for (const address of ["I-280", "I-69", "US 61", null])
    assert.equal(directionsAt(address).length, 4);
});

test("any answers read the same a second time, and write a description that can be sent", () => {
  const likely = ({ options = [], suggestions = [] }) => {
    const values = options.map(({ value }) => value);
    return fc.oneof(
      fc.constantFrom(...values, ...suggestions, values, true, false, DAVENPORT, "3364-9"),
      fc.subarray(WHEELS.map(({ id }) => id)),
      fc.stringMatching(/^[\d ,./rk-]{1,12}$/),
      fc.jsonValue({ maxDepth: 1 }),
    );
  };
  const terse = { questions: [{ key: "note", kind: "text", label: "Note", says: "{}" }] };

  for (const type of [...STARTING_TYPES, terse]) {
    const anyAnswers = fc.record(
      Object.fromEntries(type.questions.map((each) => [each.key, likely(each)])),
    );
    const holds = (given) => {
      const answers = clean(type, given);
      assert.deepEqual(clean(type, answers), answers);
      if (Object.keys(answers).length > 0)
        newRequestSchema.shape.description.parse(descriptionOf(type, answers));
    };
    fc.assert(fc.property(anyAnswers, holds), { seed: 18, numRuns: 200 });
  }
});
