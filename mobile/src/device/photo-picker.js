import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

const TARGET_BYTES = 330 * 1024;
// At the last level, even random noise is far below the server's 2 MB limit.
const COMPRESSION_LEVELS = [
  { maxSide: 1600, compress: 0.7 },
  { maxSide: 1600, compress: 0.5 },
  { maxSide: 1280, compress: 0.5 },
  { maxSide: 1024, compress: 0.4 },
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

/**
 * Converts the image at `uri` to a small upright JPEG, and resolves to `{ base64, width, height }`.
 * Each encoding also writes a temporary file, whose URI is passed to `deleteTemporaryFile`.
 */
export async function compressToJpeg(uri, deleteTemporaryFile) {
  const context = ImageManipulator.manipulate(uri);
  // A full-size bitmap holds tens of megabytes of native memory, so each is released explicitly.
  const nativeObjects = [context];
  async function renderImage() {
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    let image = await renderImage();
    let jpeg;
    for (const { maxSide, compress } of COMPRESSION_LEVELS) {
      if (Math.max(image.width, image.height) > maxSide) {
        context.resize(image.width > image.height ? { width: maxSide } : { height: maxSide });
        image = await renderImage();
      }
      jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      deleteTemporaryFile(jpeg.uri);
      if (jpeg.base64.length * 0.75 <= TARGET_BYTES) break;
    }
    return { base64: jpeg.base64, width: jpeg.width, height: jpeg.height };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
