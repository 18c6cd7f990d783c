// The truck stop chains, and the words for a place where a truck stops.
const BUSINESS =
  /\b(?:pilot|flying j|love['’]?s|t\/?a|petro|sapp bros\.?|kwik (?:trip|star)|casey['’]?s|speedway|road ranger|sheetz|maverik|quiktrip|walmart|speedco|blue beacon|truck ?(?:stop|plaza|wash)|travel (?:centers?|plaza|stop)|rest (?:area|stop)|service (?:area|plaza)|weigh station|scales?(?: house)?)\b/gi;

/** "Love's Davenport" as its `business` and the `rest` of the text, or null if it names none. */
export function splitBusiness(text) {
  const matches = [...text.matchAll(BUSINESS)];
  if (matches.length === 0) return null;

  const end = matches.at(-1).index + matches.at(-1)[0].length;
  const after = text.slice(end).replace(/^(?: ?#\d+)?[ ,]*(?:(?:in|near|at|of) )?/i, "");
  if (after)
    return {
      business: text
        .slice(0, text.length - after.length)
        .replace(/[ ,]+(?:in|near|at|of)? ?$/i, ""),
      rest: after,
    };
  return { business: text.slice(matches[0].index), rest: text.slice(0, matches[0].index).trim() };
}
