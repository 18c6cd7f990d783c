import * as z from "zod";

import { latitude, longitude, text } from "./fields.js";

export const PLACE_QUERY_LENGTH = { min: 1, max: 200 };

export const geocodeSchema = z.object({
  query: text(PLACE_QUERY_LENGTH, "Type an address, a town or an exit."),
  near: z.object({ lat: latitude, lng: longitude }, "Give a lat and a lng.").nullish(),
});
