import { selectOpenFindings } from "@fourways/backend/features/payments/finding-sql";

import { operator } from "./books.js";

/** Takes optional `methods` off the world's processor until test `t` ends. */
export function omitMethods(t, { processor }, methods) {
  const original = { ...processor };
  for (const method of methods) delete processor[method];
  t.after(() => Object.assign(processor, original));
}

/** Switches one of the stand-in's quirks on until test `t` ends. */
export function enableQuirk(t, { processor }, quirk) {
  processor.quirks.add(quirk);
  t.after(() => processor.quirks.delete(quirk));
}

/** The operator's open findings, as in "chargeback 25000". */
export const listFindings = async ({ db }) =>
  (await selectOpenFindings(db)).map(({ kind, amount_cents }) => `${kind} ${amount_cents}`);

/** Runs `payments record` on every open finding. Resolves to what it printed. */
export async function recordFindings(world, options) {
  let output = "";
  for (const { id } of await selectOpenFindings(world.db)) {
    output += (await operator(world, `payments record ${id}`, options)).output;
  }
  return output;
}
