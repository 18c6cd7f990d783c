import assert from "node:assert/strict";
import { test } from "node:test";

import { asOf, isEnded, promisedArrival, STATUSES } from "../lifecycle.js";

const at = (time) => new Date(`2027-01-07T${time}Z`);

test("only paid, cancelled and expired are final", () => {
  assert.deepEqual(STATUSES.filter(isEnded), ["paid", "cancelled", "expired"]);
});

test("the promised arrival is the ETA, or the scheduled time if that is later", () => {
  const promise = (scheduled_for) =>
    promisedArrival({ scheduled_for }, { eta_minutes: 35 }, at("02:09:00"));
  assert.deepEqual(promise(null), at("02:44:00"));
  assert.deepEqual(promise(at("02:30:00")), at("02:44:00"));
  assert.deepEqual(promise(at("08:00:00")), at("08:00:00"));
});

test("an open request expires at its instant, and an assigned one never does", () => {
  const statusAt = (status, time) => asOf({ status, expires_at: at("04:04:00") }, at(time)).status;
  assert.equal(statusAt("open", "04:03:59"), "open");
  assert.equal(statusAt("open", "04:04:00"), "expired");
  assert.equal(statusAt("assigned", "23:00:00"), "assigned");
});
