import { File } from "expo-file-system";

/** Creates an empty file in expo-file-system's in-memory Jest mock. */
export function createFile(directory, relativePath) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
