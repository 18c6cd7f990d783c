import assert from "node:assert/strict";
import { test } from "node:test";

import { getPermissions } from "../permissions.js";

const OPEN = { status: "open", trucker_id: "requester", payer_id: null, provider_id: null };
const JOB = { ...OPEN, status: "assigned", payer_id: "payer", provider_id: "winner" };

const listPermissions = (...args) => [...getPermissions(...args)];

test("an unknown kind of actor has no permission, even with a party's id", () => {
  for (const id of ["requester", "payer", "winner", null]) {
    assert.deepEqual(listPermissions({ kind: "auditor", id }, JOB, { isMatch: true }), []);
  }
});

test("a payer who is not the requester can pay, but not cancel, chat or rate", () => {
  const expected = [
    ...["view", "view_all_quotes", "book", "answer_extra", "pay"],
    ...["view_position", "dispute", "edit_billing"],
  ];
  assert.deepEqual(listPermissions({ kind: "payer", id: "payer" }, JOB), expected);
});

test("a matching provider can quote on an open request", () => {
  const permissions = listPermissions({ kind: "provider", id: "loser" }, OPEN, { isMatch: true });
  assert.deepEqual(permissions, ["view_lead", "quote"]);
});

test("a matching provider has no permission on another's job", () => {
  assert.deepEqual(listPermissions({ kind: "provider", id: "loser" }, JOB, { isMatch: true }), []);
});
