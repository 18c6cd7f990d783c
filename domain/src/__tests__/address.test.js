import assert from "node:assert/strict";
import { test } from "node:test";

import { describePlace, relativeToTown } from "../address.js";

const WALCOTT = { name: "Walcott", state: "IA", lat: 41.58475, lng: -90.77209 };

test("a point is told by its distance and bearing from a town", () => {
  for (const [lat, lng, words] of [
    [41.6165, -90.783, "2.3 mi N of Walcott, IA"],
    [41.58475, -90.8688, "5.0 mi W of Walcott, IA"],
    [41.45, -90.6, "13 mi SE of Walcott, IA"],
    [41.55, -90.7722, "2.4 mi S of Walcott, IA"],
    [41.586, -90.772, "Walcott, IA"],
  ]) {
    assert.equal(relativeToTown({ lat, lng }, WALCOTT), words);
  }
});

test("a highway takes the way of travel into its name", () => {
  const address = "I-80 near exit 284, 2.3 mi N of Walcott, IA";
  const answers = { direction: "westbound", road_position: "shoulder" };

  assert.deepEqual(describePlace({ address, answers }), {
    headline: "I-80 westbound near exit 284",
    detail: "On the shoulder · 2.3 mi N of Walcott, IA",
    short: "I-80 W, Walcott, IA",
  });
});

test("away from a known highway no answer is lost", () => {
  const answers = { direction: "northbound", road_position: "lot", mile_marker: 0 };

  assert.deepEqual(describePlace({ address: "755 W Iowa 80 Rd, Walcott, IA 52773", answers }), {
    headline: "755 W Iowa 80 Rd",
    detail: "Northbound · In a lot · Mile 0 · Walcott, IA 52773",
    short: "Walcott, IA",
  });
});

test("any other text is shown whole, and no address as coordinates", () => {
  const whole = (words) => ({ headline: words, detail: "", short: words });

  assert.deepEqual(describePlace({ address: "behind the scales" }), whole("behind the scales"));
  assert.deepEqual(describePlace({ address: "Joliet, IL" }), whole("Joliet, IL"));
  assert.deepEqual(describePlace({ lat: 41.5, lng: -90.5 }), whole("41.50000, -90.50000"));
});

const ROAD_ANSWERS = { highway: "I-40", direction: "westbound", mile_marker: 277 };

for (const [address, headline, detail] of [
  ["2.0 mi E of Santa Rosa, NM", "I-40 westbound", "Mile 277 · 2.0 mi E of Santa Rosa, NM"],
  ["I-40 mile 277, Santa Rosa, NM", "I-40 westbound mile 277", "Santa Rosa, NM"],
  ["i40 mm 277 westbound, Santa Rosa, NM", "i40 mm 277 westbound", "Santa Rosa, NM"],
  ["US-84, Santa Rosa, NM", "US-84 westbound", "I-40 · Mile 277 · Santa Rosa, NM"],
]) {
  test(`each road answer is stated once beside the address "${address}"`, () => {
    const place = describePlace({ address, answers: ROAD_ANSWERS });
    assert.deepEqual([place.headline, place.detail], [headline, detail]);
  });
}

test("an approximate place says so", () => {
  const { detail } = describePlace({ address: "Walcott, IA", location_approximate: true });
  assert.equal(detail, "Approximate");
});
