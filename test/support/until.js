import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE = 20_000;

/** Resolves to the first truthy result of `check`. */
export async function until(check) {
  const deadline = Date.now() + PATIENCE;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`It never came true: ${check}`);
}
