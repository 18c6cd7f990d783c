import assert from "node:assert/strict";
import { test } from "node:test";

import { after, SECOND } from "../time.js";
import { describePositionAge, pickNewerPosition } from "../tracking.js";

const position = { recorded_at: "2027-01-07T14:00:00.000Z" };

for (const [ageSeconds, expected] of [
  [-30, "Just now"],
  [24, "20 sec ago"],
  [120, "2 min ago"],
  [121, "Last seen 2 min ago"],
  [5400, "Last seen 1 h 30 min ago"],
]) {
  test(`a position that is ${ageSeconds} seconds old reads "${expected}"`, () => {
    const now = after(position.recorded_at, ageSeconds * SECOND);
    assert.equal(describePositionAge(position, now), expected);
  });
}

test("a position that arrives out of order does not replace a newer one", () => {
  assert.equal(pickNewerPosition(position, { recorded_at: "2027-01-07T13:59:50.000Z" }), position);
});
