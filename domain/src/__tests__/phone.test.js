import assert from "node:assert/strict";
import { test } from "node:test";

import { canBeTexted, formatContact, normalizePhone } from "../phone.js";

test("every usual way to type or paste a number gives the same one", () => {
  for (const typed of [
    "5635550142",
    "(563) 555-0142",
    "563.555.0142",
    "563/555-0142",
    "1-563-555-0142",
    "+1 563 555 0142",
    "  +1 (563) 555–0142\n",
    "\u202a+1\u00a0(563)\u00a0555\u20110142\u202c",
  ]) {
    assert.equal(normalizePhone(typed), "+15635550142", typed);
  }
});

test("what is not exactly one whole number is refused, never trimmed to fit", () => {
  for (const typed of [
    "",
    "555-0142",
    "310-1234",
    "563555014",
    "56355501422",
    "563-555-0142 ext. 12",
    "563-555-0142 or 563-555-0143",
    "5635550142\0",
    "5".repeat(60_000),
  ]) {
    assert.equal(normalizePhone(typed), null, typed.slice(0, 40));
  }
});

test("ten digits that no phone can have are refused", () => {
  for (const typed of ["000-000-0000", "111-111-1111", "563-000-0000"]) {
    assert.equal(normalizePhone(typed), null, typed);
  }
});

test("texts go to the US and Canada, and not to the rest of +1 or to premium lines", () => {
  const iowaOntarioSanJuan = ["+15635550142", "+14165550142", "+17875550142"];
  const others = ["+18765550142", "+18095550142", "+19005550142", "+15555550142", "+525555550142"];
  assert.deepEqual([...iowaOntarioSanJuan, ...others].filter(canBeTexted), iowaOntarioSanJuan);
});

test("a contact reads as people write it", () => {
  assert.equal(formatContact("+15635550142"), "(563) 555-0142");
  assert.equal(formatContact("+525555550142"), "+52 55 5555 0142");
  assert.equal(formatContact("+dana@example.com"), "+dana@example.com");
});
