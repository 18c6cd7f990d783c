import { positionSchema } from "@fourways/domain/schemas/bookings";

import { reportPosition } from "./report-position.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/position",
    summary: "Share the service truck's position, from En route until On site",
    actors: ["provider"],
    body: positionSchema,
    handle: (context, { actor, params, body }) => reportPosition(context, actor, params.id, body),
  },
];
