import assert from "node:assert/strict";
import { test } from "node:test";

import { alertText, unwrapAlertText } from "../alert-text.js";
import { composeAlert } from "../compose-alert.js";

const PHONE = { channel: "phone" };

test("alertText refuses a string value", () => {
  assert.throws(() => alertText`From ${"a user's name"}`, TypeError);
});

test("a plain string is refused as an alert", () => {
  assert.throws(() => unwrapAlertText("From a user's name"), TypeError);
});

test("a time is in the job's zone, which is named", () => {
  const { text } = alertText`Due ${{ time: "2027-01-09T20:30:00Z", zone: "America/Denver" }}.`;
  assert.equal(text, "Due Jan 9, 1:30 PM MST.");
});

test("a text is transliterated into GSM-7", () => {
  const recipient = { ...PHONE, has_consent_notice: true };
  const { text } = composeAlert(recipient, { text: "Reefer [cold] — near Doña Ana, Hawai‘i" });
  assert.equal(text, "Fourways: Reefer cold - near Dona Ana, Hawai'i");
});

test("a long text is cut to two segments, and keeps its link and consent wording", () => {
  const link = `https://fourways.example/pay#${"t".repeat(43)}`;
  const { text } = composeAlert(PHONE, { text: "Long service. ".repeat(30), link });
  assert.equal(text.length, 306);
  assert.ok(text.includes(`... ${link}\n`));
  assert.match(text, /STOP.*HELP/);
});
