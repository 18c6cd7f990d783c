import * as z from "zod";

import { boundsSchema, readMap } from "./read-map.js";

const point = z.array(z.number()).describe("Longitude, then latitude");
const line = z.array(point);

export const map = {
  routes: [
    {
      method: "get",
      path: "/map",
      summary: "The land, roads and towns that a web page's map draws",
      actors: ["operator", "payer", "link"],
      query: z.object({ bounds: boundsSchema }),
      response: z.strictObject({
        areas: z.array(z.looseObject({ rings: z.array(line), shade: z.int() })),
        borders: z.array(line),
        towns: z.array(z.strictObject({ name: z.string(), population: z.int(), point })),
        roads: z.array(z.strictObject({ name: z.string(), kind: z.string(), line })),
        exits: z.array(z.strictObject({ number: z.string(), point })),
      }),
      limit: { points: 60, seconds: 60 },
      handle: ({ db }, { query }) => readMap(db, query.bounds),
    },
  ],
};
