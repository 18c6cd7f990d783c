import { PRECISIONS } from "@fourways/domain/address";
import { getRoadAnswers } from "@fourways/domain/highway-location/parse";
import { latitude, longitude } from "@fourways/domain/schemas/fields";
import { geocodeSchema } from "@fourways/domain/schemas/places";
import * as z from "zod";

import { notFound } from "#src/platform/errors";
import { pageOf } from "#src/platform/paging";
import { numberInQuery } from "#src/platform/validate";

import { reverse } from "./reverse.js";
import { geocode } from "./search/geocode.js";

const placeResponse = z.strictObject({ address: z.string(), precision: z.enum(PRECISIONS) });

const matchResponse = placeResponse.extend({
  lat: latitude,
  lng: longitude,
  approximate: z.boolean().describe("True unless the point is a house, an exit or coordinates"),
  as_typed: z.string().optional().describe("The typed words, when `address` leaves some out"),
});

export const routes = [
  {
    method: "post",
    path: "/geocode",
    summary: "The places that typed text may mean, best first",
    actors: ["newcomer", "trucker", "provider"],
    body: geocodeSchema,
    response: pageOf(matchResponse).extend({
      road_answers: z
        .strictObject({ highway: z.string(), direction: z.string(), mile_marker: z.number() })
        .partial()
        .describe("What the text gives of a request's answers, whether or not it was found"),
    }),
    handle: async (context, { body }) => ({
      items: await geocode(context, body),
      next: null,
      road_answers: getRoadAnswers(body.query),
    }),
  },
  {
    method: "get",
    path: "/reverse",
    summary: "A point in a trucker's words",
    actors: ["newcomer", "trucker", "provider"],
    query: z.object({ lat: numberInQuery(latitude), lng: numberInQuery(longitude) }),
    response: placeResponse,
    async handle(context, { query }) {
      const place = await reverse(context, query);
      if (!place) throw notFound("place");
      return place;
    },
  },
];
