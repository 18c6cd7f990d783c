import { SECOND } from "@fourways/domain/time";

// Enough for 300 KB at 30 kbit/s.
const UPLOAD_TIMEOUT = 90 * SECOND;

/**
 * Sends a photo that is kept on the phone as `file`, or has the server copy the one at
 * `storage_key`. Sending it again is harmless. `fields` are the form's others, such as `kind`.
 */
export async function uploadPhoto({ api, camera }, requestId, photo, { signal, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: photo.id, ...fields })) form.append(name, value);

  if (photo.file) {
    const part = await camera.read(photo.file);
    if (!part) throw new Error("That photo is no longer on this phone. Take it again.");
    form.append("photo", part);
  } else {
    form.append("copy_of", photo.storage_key);
  }
  return api.post(`/requests/${requestId}/photos`, form, { timeout: UPLOAD_TIMEOUT, signal });
}
