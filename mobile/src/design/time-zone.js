/** The phone's zone at this moment, which changes as a truck crosses the country. */
export const currentTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;
