import { promisify } from "node:util";

import { MAX_PHOTO_BYTES, MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";
import { id } from "@fourways/domain/schemas/fields";
import multer from "multer";
import * as z from "zod";

import { invalid } from "#src/platform/errors";
import { validate } from "#src/platform/validate";

import { photoKind } from "./responses.js";

const ONE_JPEG = 'Send one JPEG as multipart form data, in a file part named "photo".';
const TOO_LARGE = `Keep the photo to ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`;

const readParts = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 } }).single(
    "photo",
  ),
);

export const uploadForm = z
  .object({
    photo: z
      .instanceof(Buffer, { error: ONE_JPEG })
      .meta({ type: "string", format: "binary" })
      .optional(),
    copy_of: z
      .string("Send one storage key.")
      .optional()
      .describe("In place of `photo`: the storage key of a photo to use again"),
    id: id.optional(),
    kind: photoKind
      .optional()
      .describe("Defaults to `request` for a trucker and `completion` for a provider"),
    draft_photo_ids: z
      .string("Separate the ids with commas.")
      .transform((list) => list.split(/\s*,\s*/))
      .pipe(z.array(id).max(MAX_REQUEST_PHOTOS, `List ${MAX_REQUEST_PHOTOS} photos at most.`))
      .optional()
      .describe("The draft's photos, separated by commas. Others staged for it are dropped"),
  })
  .refine(({ photo, copy_of }) => !photo !== !copy_of, { path: ["photo"], error: ONE_JPEG });

export async function readUpload(req, res, schema = uploadForm) {
  try {
    await readParts(req, res);
  } catch (error) {
    throw invalid({ photo: error.code === "LIMIT_FILE_SIZE" ? TOO_LARGE : ONE_JPEG });
  }
  return validate(schema, { ...req.body, photo: req.file?.buffer });
}
