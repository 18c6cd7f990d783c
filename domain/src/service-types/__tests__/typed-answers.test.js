import assert from "node:assert/strict";
import { test } from "node:test";

import { readAnswers } from "../answers.js";
import { hose } from "../starting/hose.js";
import { mechanical } from "../starting/mechanical.js";
import { tire } from "../starting/tire.js";
import { towing } from "../starting/towing.js";

/** Assertions about one question of `type`, once the `earlier` answers have led to it. */
function field(type, key, earlier) {
  const read = (typed) => readAnswers(type, { ...earlier, [key]: typed });
  return {
    reads(answer, ...spellings) {
      for (const typed of [answer, ...spellings])
        assert.deepEqual(read(typed).answers[key], answer, `${typed}`);
    },
    refuses(message, ...spellings) {
      for (const typed of spellings)
        assert.match(read(typed).problems[`answers.${key}`] ?? `took ${typed}`, message);
    },
  };
}

test("a tire size is read however it is spaced", () => {
  const size = field(tire, "size");
  size.reads(
    "295/75R22.5",
    "295 75 22.5",
    "295/75r22.5",
    "295-75-22.5",
    "29575225",
    " 295 / 75 R 22,5 ",
    "295/75/225",
  );
  size.reads("11R22.5", "11r225", "11 22.5", "11-22.5", "11 R 22.5", "11225");
  size.reads("10.00-20", "1000-20", "10.00x20", "10.00 20", "10.00–20");
  size.reads("10.00R20", "1000r20");
  size.reads("LT235/85R16", "lt 235 85 16");
  size.reads("295/75R22.5 144/141L", "295/75r22.5 144/141l");
  size.reads("11R24.5 16 PLY", "11r24.5 16 ply");
  size.refuses(/like 295\/75R22\.5/, "22.5", "295/75", "big ones", "11r22", "295/75R225.5", 29575, [
    "11R22.5",
  ]);
});

test("fault codes are read with or without their names", () => {
  const codes = field(mechanical, "fault_codes");
  const defQuality = { spn: 3364, fmi: 9 };
  codes.reads(
    [defQuality],
    "SPN 3364 FMI 9",
    "3364-9",
    "spn3364fmi9",
    "SPN: 3364, FMI: 09",
    "3364/9",
    "3364 9",
    "3364–9.",
    "3364-9 3364-9",
  );
  codes.reads(
    [defQuality, { spn: 1569, fmi: 31 }],
    "3364-9, 1569-31",
    "SPN 3364 FMI 9 and SPN 1569 FMI 31",
    "3364-9\n1569-31",
  );
  codes.reads([{ spn: 524_287, fmi: 0 }], "524287-0");
  codes.refuses(/An SPN runs from 0 to 524287/, "524288-1");
  codes.refuses(/An FMI runs from 0 to 31/, "3364-32", "3364 1569");
  codes.refuses(
    /both numbers.*like SPN 3364 FMI 9/,
    "3364",
    "P0420",
    "3364-9, 1569",
    "FMI 9 SPN 3364",
    ",",
    3364,
  );
});

test("a weight is read in pounds, and never converted or guessed", () => {
  const weight = field(towing, "gross_weight", { load: "loaded" });
  weight.reads(
    78_000,
    "78,000 lbs",
    "78000",
    "78 000 LB.",
    "78k",
    "78K lbs",
    "78,000#",
    "78000 pounds",
  );
  weight.reads(64_100, "64.1k");
  weight.refuses(
    /one number, like 78,000 lb/,
    "35,000 kg",
    "39 tons",
    "78,00",
    "70-80k",
    "-78000",
    "heavy",
    true,
  );
  weight.refuses(/1,000 to 300,000 lb/, "78.000", "78", 300_001);
  weight.refuses(/Round it off/, "78000.5");
});

test("a hose is measured in fractions of an inch", () => {
  const diameter = field(hose, "diameter");
  diameter.reads(0.375, "3/8", '3/8"', "3/8”", "⅜ in", ".375 inch");
  diameter.reads(1.5, "1 1/2", "1-1/2 inches", "1½");
  diameter.refuses(/like 5\/8 in/, "11/2", "1/0", "0/0", "12 mm", "1,5");
});

test("a mile marker may come with its name", () => {
  const marker = field(tire, "mile_marker");
  marker.reads(284, "284", "MM 284", "mm284", "Mile marker 284");
  marker.reads(0, "0");
  marker.reads(284.5, "284.5", "284 1/2");
  marker.refuses(/like 284/, "exit 284", "284,5");
});

test("text is tidied, and refused if it cannot be stored", () => {
  const order = field(tire, "po_number");
  order.reads("PO 88213", "  PO \n 88213 ");
  order.reads("88213", 88213);
  order.refuses(/unreadable character/, "PO\0", "PO\ud800");
  order.refuses(/80 characters/, "x".repeat(81));
});
