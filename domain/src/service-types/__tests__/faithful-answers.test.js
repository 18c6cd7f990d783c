// What a shop reads never contradicts what the driver typed. Each property starts from a meaning,
// spells it in many ways, and compares the fact that results with that meaning.

import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readAnswers } from "../answers.js";
import { factsOf } from "../read-back.js";
import { hose } from "../starting/hose.js";
import { mechanical } from "../starting/mechanical.js";
import { tire } from "../starting/tire.js";
import { towing } from "../starting/towing.js";

const checkProperty = (arbitraries, predicate) =>
  fc.assert(fc.property(fc.record(arbitraries), predicate), { seed: 21, numRuns: 1000 });

const oneOf = fc.constantFrom;

function getShownValue(type, key, typed, earlier) {
  const { answers } = readAnswers(type, { ...earlier, [key]: typed });
  return factsOf(type, answers).find((fact) => fact.key === key)?.value;
}

const getDigits = (text) => text.replace(/\D/g, "");

const TIRE_PARTS = {
  width: oneOf("8", "11", "12", "10.00", "825", "295/75", "295 75", "44550", "ST225/75"),
  separator: oneOf("R", "r", " R ", "-", " ", "x", "/", ""),
  rim: oneOf("22.5", "225", "24.5", "19,5", "20", "15"),
  suffix: oneOf("", " G", "-14PR", " 16 ply", " LP", " 144/141L", " Load Range H", " low pro"),
};

test("a tire size keeps every digit, in order", () => {
  checkProperty(TIRE_PARTS, ({ width, separator, rim, suffix }) => {
    const typed = width + separator + rim + suffix;
    assert.equal(getDigits(getShownValue(tire, "size", typed)), getDigits(typed));
  });
});

test("a size in inches is radial or bias only if it was typed so", () => {
  const parts = { ...TIRE_PARTS, width: oneOf("8", "11", "12", "10.00", "825") };
  checkProperty(parts, ({ width, separator, rim }) => {
    const shown = getShownValue(tire, "size", width + separator + rim);
    assert.deepEqual(
      [/r/i.test(shown), shown.includes("-")],
      [/r/i.test(separator), separator === "-"],
    );
  });
});

const CODE_PARTS = {
  engine: oneOf(undefined, "cat", "cummins", "volvo"),
  label: oneOf("", "SPN ", "spn", "PID ", "SID ", "CID ", "MID 128 PID ", "E", "FC "),
  number: fc.oneof(fc.nat(600), fc.nat(600_000)),
  separator: oneOf("-", "/", " ", " FMI ", ", "),
  mode: fc.nat(40),
};

test("a fault code keeps its numbers and its own label", () => {
  checkProperty(CODE_PARTS, ({ engine, label, number, separator, mode }) => {
    const typed = label + number + separator + mode;
    const shown = getShownValue(mechanical, "fault_codes", typed, { engine });
    assert.deepEqual(shown.match(/\d+/g), typed.match(/\d+/g));
    assert.ok(shown.toUpperCase().startsWith(label.toUpperCase()));
  });
});

test("a fault code is called an SPN only if it was typed so, or can be nothing else", () => {
  checkProperty(CODE_PARTS, ({ engine, label, number, separator, mode }) => {
    const shown = getShownValue(mechanical, "fault_codes", label + number + separator + mode, {
      engine,
    });
    const isSpn = /spn/i.test(label) || (!label && number > 511 && engine !== "cat");
    assert.ok(isSpn || !shown.includes("SPN"));
  });
});

const POUNDS_BY_UNIT = { "": 1, lbs: 1, " lb total": 1, k: 1000, " tons": 2000 };

test("a weight shows as the pounds that were meant, or as typed, or not at all", () => {
  const parts = {
    qualifier: oneOf("", "about ", "over ", "under "),
    figure: fc.oneof(fc.integer({ min: 1, max: 150 }), fc.integer({ min: 1000, max: 300_000 })),
    hasCommas: fc.boolean(),
    unit: oneOf(...Object.keys(POUNDS_BY_UNIT), " kg", " tonnes", " metric tons", "t", " net"),
  };
  checkProperty(parts, ({ qualifier, figure, hasCommas, unit }) => {
    const typed = qualifier + (hasCommas ? figure.toLocaleString("en-US") : figure) + unit;
    const pounds = /over|under/.test(qualifier) ? NaN : figure * POUNDS_BY_UNIT[unit];
    const shown = getShownValue(towing, "gross_weight", typed, { load: "loaded" });
    assert.ok([undefined, typed, `${pounds.toLocaleString("en-US")} lb`].includes(shown), shown);
  });
});

function parseInches(text) {
  const [, whole = 0, numerator = 0, denominator = 1] = /^(?:(\d+) )?(?:(\d+)\/(\d+) )?in$/.exec(
    text,
  );
  return Number(whole) + numerator / denominator;
}

test("a hose size shows as the inches that were meant, or as typed", () => {
  const spellings = oneOf(
    (figure) => [`-${figure}`, figure / 16],
    (figure) => [`dash ${figure}`, figure / 16],
    (figure) => [`${figure}/32`, figure / 32],
    (figure) => [`1 ${figure}/64"`, 1 + figure / 64],
    (figure) => [`${figure} inch`, figure],
    (figure) => [`${figure} mm`, figure / 25.4],
    (figure) => [`${figure}`, undefined],
  );
  checkProperty(
    { figure: fc.integer({ min: 2, max: 64 }), spell: spellings },
    ({ figure, spell }) => {
      const [typed, inches] = spell(figure);
      const shown = getShownValue(hose, "diameter", typed);
      assert.ok(shown === typed || parseInches(shown) === inches, shown);
    },
  );
});

test("no spelling of a size or a code is refused", () => {
  const typed = fc.string({ maxLength: 40 }).filter((text) => text.trim() !== "");
  checkProperty({ typed }, ({ typed }) => {
    assert.ok(getShownValue(tire, "size", typed));
    assert.ok(getShownValue(hose, "diameter", typed));
    assert.ok(getShownValue(mechanical, "fault_codes", typed));
  });
});
