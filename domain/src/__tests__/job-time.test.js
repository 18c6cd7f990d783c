import assert from "node:assert/strict";
import { test } from "node:test";

import { formatJobClock, formatJobTime } from "../job-time.js";
import { listScheduleSlots } from "../schedule-slots.js";
import { scheduleProblem } from "../schemas/requests.js";

const CHICAGO = "America/Chicago";
const PHOENIX = "America/Phoenix";
const WINTER = "2027-01-12T15:00:00Z";
const SUMMER = "2027-07-12T15:00:00Z";

for (const [time, timeZone, viewerZone, expected] of [
  [WINTER, CHICAGO, CHICAGO, "9:00 AM"],
  [WINTER, CHICAGO, "America/Winnipeg", "9:00 AM"],
  [WINTER, CHICAGO, "America/New_York", "9:00 AM CST"],
  [WINTER, CHICAGO, undefined, "9:00 AM CST"],
  [WINTER, PHOENIX, "America/Denver", "8:00 AM"],
  [SUMMER, PHOENIX, "America/Denver", "8:00 AM MST"],
]) {
  test(`${time} in ${timeZone} reads "${expected}" from ${viewerZone ?? "a text"}`, () => {
    assert.equal(formatJobClock(time, timeZone, { viewerZone }), expected);
  });
}

test("today is the job's day, although it is already tomorrow for the viewer", () => {
  const options = { now: "2027-01-13T05:30:00Z", viewerZone: "America/New_York" };
  assert.equal(formatJobTime("2027-01-13T15:00:00Z", CHICAGO, options), "Wed 9:00 AM CST");
});

test("a time after a clock change has the offset of its own day", () => {
  const options = { now: "2027-03-12T15:00:00Z" };
  assert.equal(formatJobTime("2027-03-15T14:00:00Z", CHICAGO, options), "Mon 9:00 AM CDT");
});

const listClocks = (now, timeZone, count) =>
  listScheduleSlots(Date.parse(now), timeZone)
    .slice(0, count)
    .map(({ clock, isAmbiguous }) => (isAmbiguous ? `${clock}?` : clock));

test("no slot falls in the hour that the clocks skip", () => {
  assert.deepEqual(listClocks("2027-03-14T06:45:00Z", CHICAGO, 3), ["1:00", "1:30", "3:00"]);
});

test("the slots of an hour that the clocks repeat are marked", () => {
  const expected = ["12:30", "1:00?", "1:30?", "1:00?", "1:30?", "2:00"];
  assert.deepEqual(listClocks("2027-11-07T05:15:00Z", CHICAGO, 6), expected);
});

test("Arizona keeps every slot on the night that other states change clocks", () => {
  assert.deepEqual(listClocks("2027-03-14T08:15:00Z", PHOENIX, 3), ["1:30", "2:00", "2:30"]);
});

test("the server accepts every slot", () => {
  const now = Date.parse(WINTER);
  const problems = listScheduleSlots(now, CHICAGO).map(({ time }) => scheduleProblem(time, now));
  assert.deepEqual([...new Set(problems)], [null]);
});
