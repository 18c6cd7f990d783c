export const capitalize = (words) => words.charAt(0).toUpperCase() + words.slice(1);

/** "oil", "oil and fuel", "oil, fuel and air" */
export const listOf = (items) =>
  items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;

/** Undoes what a phone's keyboard does unasked: capitals, curled quotes and long dashes. */
export const plainly = (typed) =>
  typed
    .toLowerCase()
    .replace(/[“”″]/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(/[‐‑–—−]/g, "-")
    .replace(/\s+/g, " ")
    .trim();
