import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { deleteIfExists } from "./delete-if-exists.js";

const SHARE_DIRECTORY = "shared";
// expo-image-picker and expo-image-manipulator write their output to the last two.
const CACHE_DIRECTORIES = [SHARE_DIRECTORY, "ImagePicker", "ImageManipulator"];

/**
 * The files port.
 *
 *   share({ url, token, name, mimeType })   downloads `url` as `name` and opens the share sheet;
 *                                           rejects if the download fails
 *   clearCache()   deletes downloaded documents, temporary photos and cached images
 */
export const files = {
  async share({ url, token, name, mimeType }) {
    // The receiving app may read the file after the share sheet closes, so it is deleted later.
    const directory = new Directory(Paths.cache, SHARE_DIRECTORY);
    deleteIfExists(directory);
    directory.create();

    const file = await File.downloadFileAsync(url, new File(directory, name), {
      headers: { Authorization: `Bearer ${token}` },
    });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const name of CACHE_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
