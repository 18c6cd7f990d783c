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
const queuesByUploader = new Map();

// A cached progressive JPEG keeps its decoder's buffers, which the cache's memory limit misses.
sharp.cache(false);
// Each further thread would add its own buffers, and take a core from other calls.
sharp.concurrency(1);

const encode = (bytes, side, quality) =>
  inTurn(() =>
    // Some phones write JPEGs that decode well but with a warning.
    sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      // Optimized coding buffers the whole output, and each thread's allocator keeps that memory.
      .jpeg({ quality, optimizeCoding: side === THUMBNAIL_SIDE })
      .toBuffer({ resolveWithObject: true }),
  );

function refuse(error) {
  throw invalid({
    photo: error.message.includes("pixel limit")
      ? `Keep the photo to ${MAX_MEGAPIXELS} megapixels.`
      : "That JPEG is damaged or cut short. Send it again.",
  });
}

/** Runs one uploader's `work` one at a time, which leaves a decoder free for everyone else. */
async function queueForUploader(uploaderId, work) {
  const queue = queuesByUploader.get(uploaderId) ?? { run: pLimit(1), size: 0 };
  queuesByUploader.set(uploaderId, queue);
  queue.size += 1;
  try {
    return await queue.run(work);
  } finally {
    queue.size -= 1;
    if (queue.size === 0) queuesByUploader.delete(uploaderId);
  }
}

async function encodeWithinLimit(bytes, quality = 80) {
  const { data, info } = await encode(bytes, LONGEST_SIDE, quality).catch(refuse);
  if (data.length > MAX_PHOTO_BYTES) return encodeWithinLimit(bytes, quality / 2);
  return { bytes: data, width: info.width, height: info.height };
}

/** An upload as it is stored: drawn afresh, upright, in sRGB and with no metadata. */
export function cleanJpeg(bytes, uploaderId) {
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!SIGNATURE.equals(bytes.subarray(0, SIGNATURE.length))) {
    throw invalid({ photo: "That file is not a JPEG. Convert it and send it again." });
  }
  return queueForUploader(uploaderId, () => encodeWithinLimit(bytes));
}

export const thumbnailOf = async (bytes) => (await encode(bytes, THUMBNAIL_SIDE, 65)).data;
