import * as z from "zod";

import {
  ADDRESS_LENGTH,
  DESCRIPTION_LENGTH,
  MAX_REQUEST_PHOTOS,
  MAX_SCHEDULE_AHEAD,
} from "../limits.js";
import { after, DAY, hasPassed } from "../time.js";
import { anyAnswers } from "./answers.js";
import { code, id, instant, latitude, longitude, optionalText, text } from "./fields.js";

export const urgency = z.enum(["emergency", "scheduled"], "Choose emergency or scheduled.");

export const newRequestSchema = z.object({
  id: id.optional(),
  service_type: code("Pick a service."),
  description: text(DESCRIPTION_LENGTH, "Say what you need."),
  urgency,
  scheduled_for: instant.nullable().default(null),
  lat: latitude,
  lng: longitude,
  address: optionalText(ADDRESS_LENGTH),
  location_approximate: z
    .boolean("Use true or false.")
    .optional()
    .describe("True if the truck can be miles from `lat` and `lng`, as from a town's center"),
  // Checked against the service type's own questions once the type is known.
  answers: anyAnswers.default({}),
  repost_of: id.optional().describe("The first request of the series, when posting one again"),
  photo_ids: z
    .array(id, "Send a list of photo ids.")
    .max(MAX_REQUEST_PHOTOS, `Attach ${MAX_REQUEST_PHOTOS} photos at most.`)
    .optional(),
});

export const requestEditSchema = z
  .object({
    answers: anyAnswers.describe("Merged into the request's. A null removes one"),
    photo_ids: newRequestSchema.shape.photo_ids,
    lat: latitude,
    lng: longitude,
    address: optionalText(ADDRESS_LENGTH),
    location_approximate: newRequestSchema.shape.location_approximate,
    keep_quotes: z
      .boolean("Use true or false.")
      .describe("If true, an edit that would withdraw pending quotes is refused with their count"),
  })
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lat"],
    error: "Give both lat and lng, or neither.",
  });

/** Why a request cannot be booked for `scheduledFor`, or null if it can. */
export function scheduleProblem(scheduledFor, now) {
  if (!scheduledFor) return null;
  if (hasPassed(scheduledFor, now)) return "Pick a time in the future.";
  if (hasPassed(scheduledFor, after(now, MAX_SCHEDULE_AHEAD))) return null;
  return `Pick a time within ${MAX_SCHEDULE_AHEAD / DAY} days.`;
}
