/** The `{ label, url }` of each legal page that is set in the response of `GET /config`. */
export const getLegalLinks = ({ terms_url, privacy_url }) =>
  [
    { label: "Terms of Service", url: terms_url },
    { label: "Privacy Policy", url: privacy_url },
  ].filter(({ url }) => url);
