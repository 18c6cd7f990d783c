import assert from "node:assert/strict";
import { test } from "node:test";

import { formatCalendarDate, parseCalendarDate } from "../calendar-date.js";
import { mentionsPlace } from "../place-mentions.js";
import { describeRoughPlace } from "../rough-place.js";
import { getRatingScore } from "../track-record.js";

const DATE_SPELLINGS = [
  ...["3/31/2028", "03-31-28", "3.31.2028", "2028-03-31", "2028/3/31", "03312028", "20280331"],
  ...["Mar 31, 2028", " MARCH 31st 2028 ", "31 Mar 2028", "31-MAR-28", "31MAR2028", "31/3/2028"],
];
for (const typed of DATE_SPELLINGS) {
  test(`"${typed}" is March 31, 2028`, () => {
    assert.deepEqual(parseCalendarDate(typed), { date: "2028-03-31" });
  });
}

test("a numeric date is read month first", () => {
  assert.equal(formatCalendarDate(parseCalendarDate("4/5/28").date), "Apr 5, 2028");
});

for (const typed of ["3/2028", "March 31", "soon", ""]) {
  test(`"${typed}" is asked for its month, day and year`, () => {
    assert.match(parseCalendarDate(typed).problem, /month, day and year/);
  });
}

for (const typed of ["2/30/2028", "2/29/2027", "13/13/2028", "0/5/2028", "Smarch 3 2028"]) {
  test(`"${typed}" is no date`, () => {
    assert.match(parseCalendarDate(typed).problem, /no such date/);
  });
}

const ROUGH_PLACES = {
  "I-80 near exit 284, 2.3 mi N of Walcott, IA": "I-80 near Walcott, IA",
  "i80wb mm 284": "I-80 near Walcott, IA",
  "Interstate 80 at the scales": "I-80 near Walcott, IA",
  "4410 US Hwy 6, Walcott, IA": "US-6 near Walcott, IA",
  "Near State Hwy 130, 4 mi NE of Walcott, IA": "State Hwy 130 near Walcott, IA",
  "755 W Iowa 80 Rd, Walcott, IA 52773": "Near Walcott, IA",
  "41.61650, -90.78300": "Near Walcott, IA",
};
for (const [address, expected] of Object.entries(ROUGH_PLACES)) {
  test(`"${address}" is roughly "${expected}"`, () => {
    assert.equal(describeRoughPlace({ address, town: "Walcott, IA" }), expected);
  });
}

test("one five-star rating ranks below forty that average 4.8", () => {
  const getScore = (rating_avg, rating_count) =>
    getRatingScore({ track_record: { rating_avg, rating_count } });
  assert.ok(getScore(5, 1) < getScore(4.8, 40));
});

const EXACT_REQUEST = {
  address: "I-80 near exit 284, Walcott, IA",
  answers: { mile_marker: 283.5 },
};

for (const [text, answer] of [
  ["Where are you?", "Behind the red barn"],
  ["where?", "By the grain silos"],
  ["Where's the truck", "Across from the school"],
  ["What's your 20?", "Just past the river"],
  ["Are you past exit 280?", "Yes"],
  ["What does the green sign say?", "284B"],
  ["¿Dónde está?", "Junto al puente"],
  ["Can you move?", "No, stuck at the Pilot"],
  ["Is it safe?", "Yes, mm112 shoulder"],
  ["Anything else?", "Take it to 7715 Hickory Grove Rd"],
  ["Anything else?", "41.6165, -90.783"],
  ["Anything else?", "Call (563) 555-0142"],
]) {
  test(`"${text}" with "${answer}" could locate the truck`, () => {
    assert.equal(mentionsPlace({ text, answer }, EXACT_REQUEST), true);
  });
}

for (const [text, answer] of [
  ["Where is the leak?", "At the pump fitting"],
  ["What size?", "285/75R24.5"],
  ["What size?", "19 mm"],
  ["Hub pilot or stud pilot?", "Hub pilot"],
  ["How heavy?", "About 62,000 lb"],
  ["Which tires?", "2 on the rear drive"],
  ["Is there room to work on the right side?", "Yes, about six feet"],
]) {
  test(`"${text}" with "${answer}" is no place`, () => {
    assert.equal(mentionsPlace({ text, answer }, EXACT_REQUEST), false);
  });
}
