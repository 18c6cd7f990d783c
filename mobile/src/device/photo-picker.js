import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const SMALL_ENOUGH_BYTES = 330 * 1024;
// At the last of these, even pure noise is far below the server's 2 MB.
const EFFORTS = [
  { side: 1600, compress: 0.7 },
  { side: 1600, compress: 0.5 },
  { side: 1280, compress: 0.5 },
  { side: 1024, compress: 0.4 },
];

const urisOf = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** The half of the camera port that touches no files. */
export const photoPicker = {
  async pick(source, limit) {
    if (source === "camera") {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? urisOf(await launchCameraAsync()) : null;
    }
    const choice = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return urisOf(await launchImageLibraryAsync(choice));
  },
  recover: async () => urisOf(await getPendingResultAsync()),
};

/** Any picture that the phone can draw, as the `base64` of a small upright JPEG, with its size. */
export async function toSmallJpeg(uri) {
  const drawing = ImageManipulator.manipulate(uri);
  // A full-size bitmap is tens of megabytes, too many to leave to the garbage collector.
  const bitmaps = [drawing];
  async function render() {
    bitmaps.push(await drawing.renderAsync());
    return bitmaps.at(-1);
  }

  try {
    let image = await render();
    let jpeg;
    for (const { side, compress } of EFFORTS) {
      if (Math.max(image.width, image.height) > side) {
        drawing.resize(image.width > image.height ? { width: side } : { height: side });
        image = await render();
      }
      jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      if (jpeg.base64.length * 0.75 <= SMALL_ENOUGH_BYTES) break;
    }
    return jpeg;
  } finally {
    for (const bitmap of bitmaps) bitmap.release();
  }
}
