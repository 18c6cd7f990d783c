/** Text as lower-case words, without accents or punctuation. */
export const wordsOf = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'‘’ʻ`]/gu, "")
    .replaceAll("&", " and ")
    .match(/[a-z0-9]+/g) ?? [];

const IN_FULL = new Map(
  Object.entries({
    ...{ st: "saint", ste: "sainte", ft: "fort", mt: "mount" },
    ...{ n: "north", s: "south", e: "east", w: "west" },
  }),
);

/**
 * One spelling for "St. Louis" and "Saint Louis", or "De Witt" and "DeWitt". The last word stays as
 * it is, since it may be half typed.
 */
export const townKey = (words) =>
  words.map((word, index) => (index < words.length - 1 && IN_FULL.get(word)) || word).join("");
