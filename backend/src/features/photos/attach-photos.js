/** Moves a trucker's staged photos onto the request that is being created. */
export async function attachPhotos(_tx, _request, _photoIds) {}
