import { Directory, File, Paths } from "expo-file-system";

import { deleteIfExists } from "./delete-if-exists.js";
import { compressToJpeg, photoPicker } from "./photo-picker.js";

// Not in the cache, which the system may purge. Paths are relative, since iOS moves the container.
const PHOTO_DIRECTORY = "unsent-photos";
const resolveFile = (file) => new File(Paths.document, PHOTO_DIRECTORY, file);
const deleteTemporaryFile = (uri) => deleteIfExists(new File(uri));

/**
 * The camera port. A `file` is a relative path such as "<account id>/<photo id>.jpg".
 *
 *   pick(source, limit)   resolves to image URIs from "camera" or "library", or null if denied
 *   recover()             the same, for a pick during which Android killed the process
 *   keep(uri, file)       moves a picked image to `file` as a JPEG of about 300 KB; resolves to
 *                         `{ width, height }`
 *   uriOf(file)           the URI for displaying it
 *   read(file)            resolves to a FormData part, or to null if the file is missing
 *   discard(file), discardAll(accountId)
 */
export const camera = {
  ...photoPicker,
  async keep(uri, file) {
    try {
      const { base64, width, height } = await compressToJpeg(uri, deleteTemporaryFile);
      resolveFile(file).create({ intermediates: true });
      resolveFile(file).write(base64, { encoding: "base64" });
      return { width, height };
    } finally {
      // `uri` is the picker's full-size copy in the cache, with its GPS tags.
      deleteTemporaryFile(uri);
    }
  },
  uriOf: (file) => resolveFile(file).uri,
  read: async (file) => (resolveFile(file).exists ? resolveFile(file) : null),
  discard: (file) => deleteIfExists(resolveFile(file)),
  discardAll: (accountId) =>
    deleteIfExists(new Directory(Paths.document, PHOTO_DIRECTORY, accountId)),
};
