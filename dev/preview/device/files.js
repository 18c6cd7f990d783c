/** A browser has no share sheet, so the file goes to its downloads. */
export const files = {
  async share({ url, token, name }) {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`The download answered ${response.status}.`);

    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // The browser manages its own downloads and HTTP cache.
  clearCache: async () => {},
};
