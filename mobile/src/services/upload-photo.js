import { SECOND } from "@fourways/domain/time";

// Enough for 300 KB at 30 kbit/s.
const UPLOAD_TIMEOUT = 90 * SECOND;

/** Posts a multipart form of the `fields` that are set and, if there is one, the photo `file`. */
export async function postPhotoForm({ api, camera }, path, { fields, file, signal }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) form.append(name, value);
  }
  if (file) {
    const part = await camera.read(file);
    if (!part) throw new Error("That photo is no longer on this phone. Take it again.");
    form.append("photo", part);
  }
  return api.post(path, form, { timeout: UPLOAD_TIMEOUT, signal });
}

/**
 * Sends a photo that is kept on the phone as `file`, or has the server copy the one at
 * `storage_key`. Sending it again is harmless. `fields` are the form's others, such as `kind`.
 */
export function uploadPhoto(ports, requestId, { id, file, storage_key }, { signal, ...fields }) {
  return postPhotoForm(ports, `/requests/${requestId}/photos`, {
    fields: { id, ...fields, copy_of: file ? null : storage_key },
    file,
    signal,
  });
}
