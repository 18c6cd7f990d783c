import { choice, choices, yesNo } from "./kinds/choices.js";
import { faultCodes } from "./kinds/fault-codes.js";
import { number } from "./kinds/number.js";
import { place } from "./kinds/place.js";
import { freeText } from "./kinds/text.js";
import { tireSize } from "./kinds/tire-size.js";
import { wheels } from "./kinds/wheels.js";

/**
 * Every kind of question has two functions:
 *
 *   read(given, question, origin, context)   `{ answer }` as it is stored, or `{ problem }` as a
 *       sentence. It takes its own answers too, so a stored request can become a draft again.
 *       `context` has the earlier `answers`, and whether this one `isCalculated` with.
 *   readBack(answer, question)   `{ value }` for a list of facts and, where they differ from it,
 *       `brief` for a lead card, and `words` for the `{}` of the question's `says` or a whole
 *       `sentence` in its place.
 */
export const KINDS = {
  choice,
  choices,
  yes_no: yesNo,
  number,
  text: freeText,
  place,
  wheels,
  tire_size: tireSize,
  fault_codes: faultCodes,
};
