import { MAX_PHOTO_BYTES } from "@fourways/domain/limits";
import pLimit from "p-limit";
import sharp from "sharp";

import { invalid } from "#src/platform/errors";

const SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_MEGAPIXELS = 25;
const LONGEST_SIDE = 2048;
const THUMBNAIL_SIDE = 400;

// Decoding shares Node's four worker threads with file and DNS calls, which must not starve.
const inTurn = pLimit(2);

const encode = (bytes, side, quality) =>
  inTurn(() =>
    // Some phones write JPEGs that decode well but with a warning.
    sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true }),
  );

function refuse(error) {
  throw invalid({
    photo: error.message.includes("pixel limit")
      ? `Keep the photo to ${MAX_MEGAPIXELS} megapixels.`
      : "That JPEG is damaged or cut short. Send it again.",
  });
}

/** An upload as it is stored: drawn afresh, upright, in sRGB and with no metadata. */
export async function cleanJpeg(bytes, quality = 80) {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!SIGNATURE.equals(bytes.subarray(0, SIGNATURE.length))) {
    throw invalid({ photo: "That file is not a JPEG. Convert it and send it again." });
  }
  const { data, info } = await encode(bytes, LONGEST_SIDE, quality).catch(refuse);
  if (data.length > MAX_PHOTO_BYTES) return cleanJpeg(bytes, quality / 2);
  return { bytes: data, width: info.width, height: info.height };
}

export const thumbnailOf = async (bytes) => (await encode(bytes, THUMBNAIL_SIDE, 65)).data;
