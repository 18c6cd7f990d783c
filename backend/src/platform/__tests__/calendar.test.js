import assert from "node:assert/strict";
import { test } from "node:test";

import { HOUR } from "@fourways/domain/time";

import { getDaysOfMonth } from "../calendar.js";

function getStartAndHours(zone, date) {
  const { from, until } = getDaysOfMonth(zone, date.slice(0, 7)).find((day) => day.date === date);
  return [from.toISOString(), (until - from) / HOUR];
}

test("a day runs from its own midnight to the next, through clock changes", () => {
  assert.deepEqual(getStartAndHours("America/Chicago", "2027-03-14"), [
    "2027-03-14T06:00:00.000Z",
    23,
  ]);
  assert.deepEqual(getStartAndHours("America/Chicago", "2027-11-07"), [
    "2027-11-07T05:00:00.000Z",
    25,
  ]);
  assert.deepEqual(getStartAndHours("America/St_Johns", "2027-12-31"), [
    "2027-12-31T03:30:00.000Z",
    24,
  ]);
  assert.deepEqual(getStartAndHours("Pacific/Kiritimati", "2028-02-29"), [
    "2028-02-28T10:00:00.000Z",
    24,
  ]);
});

test("a day whose midnight is skipped starts at one o'clock", () => {
  assert.deepEqual(getStartAndHours("America/Havana", "2024-03-10"), [
    "2024-03-10T05:00:00.000Z",
    23,
  ]);
});
