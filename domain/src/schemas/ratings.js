import * as z from "zod";

import { COMMENT_LENGTH, STARS } from "../limits.js";
import { optionalText, wholeNumber } from "./fields.js";

export const ratingSchema = z.object({
  stars: wholeNumber(STARS, `Pick ${STARS.min} to ${STARS.max} stars.`),
  comment: optionalText(COMMENT_LENGTH),
});
