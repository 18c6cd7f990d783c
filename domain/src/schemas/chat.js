import * as z from "zod";

import { MESSAGE_LENGTH } from "../limits.js";
import { id, optionalText } from "./fields.js";

export const messageText = optionalText(MESSAGE_LENGTH);

export const messageSchema = z
  .object({
    id: id.optional(),
    request_id: id,
    text: messageText,
    image_key: optionalText({ max: 200 }),
  })
  .refine(({ text, image_key }) => Boolean(text) !== Boolean(image_key), {
    path: ["text"],
    error: "Send either some text or an image.",
  });
