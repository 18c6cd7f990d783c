import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getDriverEnding,
  getEndingFee,
  getEndingRefusal,
  getMinutesLate,
  getNoShowTime,
} from "../endings.js";

const at = (time) => new Date(`2027-01-07T${time}Z`);

const QUOTE = { callout_fee_cents: 12_500, eta_minutes: 30 };
const assigned = { status: "assigned", promised_at: at("14:00") };
const enRoute = { ...assigned, status: "en_route" };
const scheduled = { ...enRoute, scheduled_for: at("14:00") };
const onSite = { ...assigned, status: "on_site", arrived_at: at("14:00") };
const verified = { ...onSite, arrival_verified: true };
const authorized = { ...verified, work_authorized_at: at("14:01") };
const absent = { ...onSite, absence_reported_at: at("14:20") };
const absentEarly = { ...onSite, absence_reported_at: at("14:01") };
const absentButVerified = { ...absent, arrival_verified: true };
const createArrival = (time, fields) => ({ ...verified, arrived_at: at(time), ...fields });
const schedule = { scheduled_for: at("14:00") };

// Each case is [description, request, time, expected refusal or fee].
const CASES = {
  call_off: [
    ["en route, just under 30 minutes late", enRoute, "14:29:59", 12_500],
    ["en route, 30 minutes late", enRoute, "14:30", 0],
    ["over 12 hours and the quote's minutes ahead", scheduled, "01:29:59", 0],
    ["12 hours and the quote's minutes ahead", scheduled, "01:30", 12_500],
    ["just under 15 minutes after On site", verified, "14:14:59", 12_500],
    ["15 minutes after On site", onSite, "14:15", "work_started"],
    ["on authorized work", authorized, "14:02", "work_started"],
    ["before Nobody's here has stood 15 minutes", absent, "14:34:59", "work_started"],
    ["once Nobody's here has stood, 30 minutes late", absent, "14:35", 0],
    ["once Nobody's here has stood, under 30 minutes late", absentEarly, "14:16", 12_500],
    ["once Nobody's here has stood against GPS", absentButVerified, "14:35", 12_500],
  ],
  no_show: [
    ["just under 30 minutes late", enRoute, "14:29:59", "not_late_yet"],
    ["30 minutes late without leaving", assigned, "14:30", 0],
    ["on site without Nobody's here", onSite, "15:00", "work_started"],
    ["once Nobody's here has stood, 30 minutes late", absent, "14:35", 0],
    ["once Nobody's here has stood, under 30 minutes late", absentEarly, "14:16", "not_late_yet"],
    ["against a verified arrival", absentButVerified, "15:00", "work_started"],
  ],
  truck_gone: [
    ["en route", enRoute, "14:00", "wrong_status"],
    ["after an unverified arrival", onSite, "14:05", 0],
    ["after arriving 30 minutes late", createArrival("14:30"), "16:00", 12_500],
    ["after arriving over 30 minutes late", createArrival("14:30:01"), "16:00", 0],
    ["after arriving an hour early", createArrival("13:00", schedule), "14:00", 12_500],
    ["after arriving over an hour early", createArrival("12:59", schedule), "14:00", 0],
    ["after beating an emergency's promise by hours", createArrival("11:00"), "11:05", 12_500],
  ],
  back_out: [["on authorized work", authorized, "14:30", 0]],
};

for (const [action, cases] of Object.entries(CASES)) {
  for (const [description, request, time, expected] of cases) {
    test(`${action} ${description} gives ${expected}`, () => {
      const refusal = getEndingRefusal(action, request, at(time));
      assert.equal(refusal ?? getEndingFee(action, request, QUOTE, at(time)), expected);
    });
  }
}

for (const action of ["truck_gone", "cannot_repair"]) {
  test(`${action} charges $250 at most`, () => {
    assert.equal(getEndingFee(action, verified, { callout_fee_cents: 90_000 }), 25_000);
  });
}

test("the trucker is offered Cancel, Call off, Report no-show, and then no ending", () => {
  const stages = [
    [assigned, "13:00"],
    [enRoute, "14:00"],
    [enRoute, "14:30"],
    [authorized, "14:30"],
  ];
  assert.deepEqual(
    stages.map(([request, time]) => getDriverEnding(request, at(time))),
    ["cancel", "call_off", "no_show", undefined],
  );
});

test("on site, the no-show time is the later of the grace period and Nobody's here", () => {
  assert.deepEqual([absentEarly, absent].map(getNoShowTime), [at("14:30"), at("14:35")]);
});

test("lateness counts from the promise, whatever is expected", () => {
  assert.equal(getMinutesLate({ ...enRoute, expected_at: at("15:00") }, at("14:12:30")), 12);
});
