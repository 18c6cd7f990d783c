import { Directory, File, Paths } from "expo-file-system";

import { photoPicker, toSmallJpeg } from "./photo-picker.js";

// Not the cache, which the system may empty. Names are relative, since iOS moves the folder.
const FOLDER = "unsent-photos";
const fileAt = (file) => new File(Paths.document, FOLDER, file);

function remove(entry) {
  if (entry.exists) entry.delete();
}

/**
 * The camera port. A `file` is a name like "account/photo.jpg".
 *
 *   pick(source, limit)   from "camera" or "library": the pictures' addresses, or null if not allowed
 *   recover()             the same, for a pick during which the system killed the app
 *   keep(uri, file)       saves a picture as a JPEG of about 300 KB; resolves to `{ width, height }`
 *   uriOf(file)           an address to show it by
 *   read(file)            resolves to a part for a FormData, or to null if it is gone
 *   discard(file), discardAll(accountId)
 */
export const camera = {
  ...photoPicker,
  async keep(uri, file) {
    const { base64, width, height } = await toSmallJpeg(uri);
    fileAt(file).create({ intermediates: true });
    fileAt(file).write(base64, { encoding: "base64" });
    return { width, height };
  },
  uriOf: (file) => fileAt(file).uri,
  read: async (file) => (fileAt(file).exists ? fileAt(file) : null),
  discard: (file) => remove(fileAt(file)),
  discardAll: (accountId) => remove(new Directory(Paths.document, FOLDER, accountId)),
};
