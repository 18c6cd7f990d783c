/** Deletes an expo-file-system File or Directory, whose own `delete` throws if it is missing. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}
