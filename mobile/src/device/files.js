import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * The files port. `share({ url, token, name, mimeType })` downloads a file from our server and
 * offers it, under `name`, to other apps. It rejects if the download fails.
 */
export const files = {
  async share({ url, token, name, mimeType }) {
    // Another app may read the file long after the share sheet closes, so it stays until the next.
    const folder = new Directory(Paths.cache, "shared");
    if (folder.exists) folder.delete();
    folder.create();

    const file = await File.downloadFileAsync(url, new File(folder, name), {
      headers: { Authorization: `Bearer ${token}` },
    });
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
