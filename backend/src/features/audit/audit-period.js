import { wholeNumber } from "@fourways/domain/schemas/fields";
import { after, DAY } from "@fourways/domain/time";
import * as z from "zod";

import { numberInQuery, validate } from "#src/platform/validate";

export const DAYS_OPTION = ["--days <days>", "leave out payments that were settled longer ago"];

const optionsSchema = z.object({
  days: numberInQuery(
    wholeNumber({ min: 1, max: 36_500 }, "--days takes a number of days."),
  ).optional(),
});

export function getAuditStart(options, now) {
  const { days } = validate(optionsSchema, options);
  return days ? after(now, -days * DAY) : new Date(0);
}
