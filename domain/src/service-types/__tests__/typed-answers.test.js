import assert from "node:assert/strict";
import { test } from "node:test";

import { readAnswers } from "../answers.js";
import { factsOf } from "../read-back.js";
import { hose } from "../starting/hose.js";
import { mechanical } from "../starting/mechanical.js";
import { tire } from "../starting/tire.js";
import { towing } from "../starting/towing.js";

/** Assertions about one question of `type`, once the `earlier` answers have led to it. */
function createField(type, key, earlier) {
  const read = (typed) => readAnswers(type, { ...earlier, [key]: typed });
  const getShownValue = (typed) =>
    factsOf(type, read(typed).answers).find((fact) => fact.key === key)?.value;
  return {
    reads(answer, ...spellings) {
      for (const typed of [answer, ...spellings])
        assert.deepEqual(read(typed).answers[key], answer, `${typed}`);
    },
    shows(expected, ...spellings) {
      for (const typed of spellings) assert.equal(getShownValue(typed), expected, typed);
    },
    keeps(...spellings) {
      assert.deepEqual(spellings.map(getShownValue), spellings);
    },
    refuses(message, ...spellings) {
      for (const typed of spellings)
        assert.match(read(typed).problems[`answers.${key}`] ?? `took ${typed}`, message);
    },
  };
}

const size = createField(tire, "size");
const codes = createField(mechanical, "fault_codes");
const weight = createField(towing, "gross_weight", { load: "loaded" });
const diameter = createField(hose, "diameter");
const marker = createField(tire, "mile_marker");

test("a tire size is read however it is spaced", () => {
  size.reads("295/75R22.5", "295 75 22.5", "295/75r22.5", "295-75-22.5", "29575225");
  size.reads("295/75R22.5", " 295 / 75 R 22,5 ", "295/75/225");
  size.reads("11R22.5", "11r225", "11 R 22.5");
  size.reads("10.00R20", "1000r20");
  size.reads("LT235/85R16", "lt 235 85 16");
});

test("a tire size keeps its ratings", () => {
  size.reads("295/75R22.5 144/141L", "295/75r22.5 144/141l");
  size.reads("11R24.5 16 PLY", "11r24.5 16 ply");
  size.reads("11R24.5 14PR", "11R24.5-14PR");
  size.reads("295/75R22.5 LP", "295 75 22.5 lp");
});

test("a bias tire stays a bias tire", () => {
  size.reads("11-22.5", "11 - 22.5", "11–22.5");
  size.reads("10.00-20", "1000-20");
});

test("a size that does not say radial or bias is given neither", () => {
  size.keeps("11 22.5", "11225", "11x22.5", "10.00x20", "ST205/75-15", "205/75D15", "225/95-17");
});

test("any other tire size reaches the shop as typed", () => {
  size.keeps("LP22.5", "22.5 low pro", "11R24.5 Load Range G", "22.5", "super singles");
});

const DEF_QUALITY = { spn: 3364, fmi: 9 };

test("a J1939 code is read with or without its labels", () => {
  codes.reads([DEF_QUALITY], "SPN 3364 FMI 9", "spn3364fmi9", "SPN: 3364, FMI: 09");
  codes.reads([DEF_QUALITY], "3364-9", "3364/9", "3364 9", "3364–9.", "3364-9 3364-9");
  codes.reads([DEF_QUALITY, { spn: 1569, fmi: 31 }], "3364-9, 1569-31", "3364-9\n1569-31");
  codes.reads([{ spn: 94, fmi: 1 }], "spn 94 fmi 1");
});

test("other makers' codes and partial codes reach the shop as typed", () => {
  codes.keeps("SPN 3364", "2559", "2559 3712", "P20EE", "MID 128 PID 94 FMI 1", "3364-9, 1569");
});

test("a code that is kept as typed is given its capitals", () => {
  codes.shows("MID 128 PID 94 and P20EE", "mid 128 pid 94 and p20ee");
});

test("an unlabelled pair that could be a CID or a PID is not called an SPN", () => {
  codes.keeps("3-5", "164-3", "94 FMI 1");
  createField(mechanical, "fault_codes", { engine: "cat" }).keeps("3-5", "1639-7");
});

test("a list of codes from a program is checked against J1939", () => {
  codes.refuses(/An FMI runs from 0 to 31/, [{ spn: 3364, fmi: 32 }]);
});

test("a weight is read in pounds", () => {
  weight.reads(78_000, "78,000 lbs", "78000", "78 000 LB.", "78k", "78K lbs", "78,000#");
  weight.reads(64_100, "64.1k");
  weight.reads(62_000, "about 62000lbs", "approx. 62,000", "~62k");
  weight.reads(79_000, "79,000 total", "79000 lbs gross");
});

test("tons are short tons", () => {
  weight.shows("76,000 lb", "38 tons", "about 38 ton");
});

test("a weight that is qualified, or in another unit, reaches the shop as typed", () => {
  weight.keeps(
    "35,000 kg",
    "36 metric tons",
    "38 gross tons",
    "over 80k",
    "45k in the box",
    "heavy",
  );
});

test("an ambiguous weight gets a message that names the cause", () => {
  weight.refuses(/comma only for thousands/, "78,00");
  weight.refuses(/one number, like 78,000 lb/, "70-80k", "-78000");
  weight.refuses(/1,000 to 300,000 lb/, "78.000", "78", 300_001);
  weight.refuses(/Round it off/, "78000.5");
});

test("a hose is measured in fractions of an inch", () => {
  diameter.reads(0.375, "3/8", '3/8"', "3/8”", "⅜ in", ".375 inch");
  diameter.reads(1.5, "1 1/2", "1-1/2 inches", "1½");
  diameter.shows("13/32 in", "13/32");
});

test("a dash size is sixteenths of an inch", () => {
  diameter.shows("1/2 in", "-8", "-08", "–8");
  diameter.shows("3/8 in", "dash 6", "Dash-6");
});

test("a bare number that could be a dash size or millimeters is not called inches", () => {
  diameter.keeps("6", "12", "about 4", "6.4");
  diameter.shows("6 in", '6"');
});

test("any other hose size reaches the shop as typed", () => {
  diameter.keeps("19 mm", "11/2", "#8", "1/0", "3/8 OD");
});

test("a mile marker may come with its name", () => {
  marker.reads(284, "284", "MM 284", "mm284", "Mile marker 284");
  marker.reads(0, "0");
  marker.reads(284.5, "284.5", "284 1/2");
  marker.reads(112.375, "112.375");
});

test("a postmile or an exit is not called a mile marker's number", () => {
  marker.keeps("PM 41.5", "exit 284");
});

test("an ambiguous mile marker gets a message that names the cause", () => {
  marker.refuses(/comma only for thousands, like 284/, "284,5");
});

test("text is tidied, and refused if it cannot be stored", () => {
  const order = createField(tire, "po_number");
  order.reads("PO 88213", "  PO \n 88213 ");
  order.reads("88213", 88213);
  order.refuses(/unreadable character/, "PO\0", "PO\ud800");
  order.refuses(/80 characters/, "x".repeat(81));
});
