import { positionSchema } from "@fourways/domain/schemas/bookings";
import { latitude, longitude } from "@fourways/domain/schemas/fields";
import * as z from "zod";

import { findTimeZone } from "#src/features/requests/time-zone";
import { numberInQuery } from "#src/platform/validate";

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
  {
    method: "get",
    path: "/time-zone",
    summary: "The time zone that a request at this point would have",
    actors: ["trucker"],
    query: z.object({ lat: numberInQuery(latitude), lng: numberInQuery(longitude) }),
    response: z.strictObject({ time_zone: z.string() }),
    handle: (_context, { query }) => ({ time_zone: findTimeZone(query) }),
  },
];
