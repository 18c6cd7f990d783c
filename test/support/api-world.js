import { after, afterEach } from "node:test";

import { startWorld } from "./world.js";

/** One world for a node:test file. Each test in it starts with an empty market. */
export async function worldForFile(options) {
  const world = await startWorld(options);
  afterEach(() => world.clearMarket());
  after(() => world.close());
  return world;
}
