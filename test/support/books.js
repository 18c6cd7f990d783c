import assert from "node:assert/strict";

import { commands } from "@fourways/backend/features/index";
import { sql } from "@fourways/backend/platform/database";

/** The processor's charges for a request, oldest first, each as in "captured 25000". */
export async function chargesOf({ db, processor }, request) {
  const payments = await db.all(sql`select id from payments where request_id = ${request.id}`);
  return (await processor.books.charges())
    .filter(({ ref }) => payments.some(({ id }) => id === ref))
    .map((charge) => `${charge.state} ${charge.captured_cents || charge.amount_cents}`);
}

/** A request's earnings entries, as in "job 25000 = 2500 + 22500": gross, fee and net. */
export async function entriesOf({ db }, request) {
  const entries = await db.all(sql`
    select kind, gross_cents, fee_cents, net_cents from earning_entries
    where request_id = ${request.id} order by gross_cents desc`);
  return entries.map((e) => `${e.kind} ${e.gross_cents} = ${e.fee_cents} + ${e.net_cents}`);
}

/** The titles of what a person was told about a request after its quotes, oldest first. */
export async function newsFor(person, request) {
  const { items } = await person.get("/notifications?limit=100");
  return items
    .filter((item) => item.request_id === request.id)
    .filter((item) => ["quote_accepted", "status_changed"].includes(item.type))
    .map((item) => item.title)
    .reverse();
}

export async function sweepAfter(world, milliseconds) {
  world.clock.advance(milliseconds);
  await world.sweep();
}

/** Runs one of the operator's commands on the world's own clock and processor. */
export async function operator({ context }, line, options = {}) {
  const [group, name, ...args] = line.split(" ");
  const { run } = commands.find((it) => it.group === group && it.usage.split(" ")[0] === name);
  const lines = [];
  const exitCode = await run(context, { args, options, print: (text) => lines.push(text) });
  return { exitCode: exitCode ?? 0, output: lines.join("\n") };
}

export async function assertCleanAudit(world) {
  const { exitCode, output } = await operator(world, "payments audit");
  assert.equal(exitCode, 0, output);
}
