import { readdir } from "node:fs/promises";

import { sql } from "@fourways/backend/platform/database";
import sharp from "sharp";

/** A blue picture with a red top left quarter, so that any turn or flip of it shows. */
export const picture = (width = 120, height = 80) =>
  sharp({
    create: { width: width / 2, height: height / 2, channels: 3, background: "red" },
  }).extend({ right: width / 2, bottom: height / 2, background: "blue" });

export const SMALL_JPEG = await picture().jpeg().toBuffer();

// How a camera stores an upright scene under each EXIF orientation: mirrored or not, then turned.
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

/** The picture as a phone saves it: sideways under an `orientation` of 1 to 8, with GPS tags. */
export async function cameraJpeg(orientation) {
  const [isMirrored, turn] = STORED_AS[orientation - 1];
  return sharp(await sharp(SMALL_JPEG).flop(isMirrored).toBuffer())
    .rotate(turn)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 36/1 59/1" } })
    .withMetadata({ orientation })
    .toBuffer();
}

export async function isUpright(jpeg) {
  const { width, height } = await sharp(jpeg).metadata();
  const [red, , blue] = await sharp(jpeg).raw().toBuffer();
  return width > height && red > 200 && blue < 50;
}

export function addPhoto(person, request, { photo = SMALL_JPEG, ...fields } = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  if (photo) form.append("photo", new Blob([photo], { type: "image/jpeg" }), "photo.jpg");
  return person.post(`/requests/${request.id}/photos`, form);
}

/** The keys of the world's photo `rows`, and of the `files` on its volume. */
export async function storedPhotos({ db, photoDir }) {
  const rows = await db.all(sql`select storage_key from request_photos`);
  const entries = await readdir(photoDir, { recursive: true, withFileTypes: true });
  return {
    rows: rows.map((row) => row.storage_key).sort(),
    files: entries
      .filter((entry) => entry.isFile())
      .map((entry) => entry.name)
      .sort(),
  };
}
