// Typed questions and answers are free text, so these patterns err toward withholding.

const joinPatterns = (...patterns) =>
  new RegExp(`\\b(?:${patterns.map((each) => each.source).join("|")})\\b`, "i");

const PLACE_QUESTION = joinPatterns(
  /where(?:abouts| exactly| at| to|(?=\W*$))/,
  /where\b.*\b(?:you|u|ya|parked|stopped|stuck|going|headed|towed|taken?|drop|go)/,
  /where(?:['’]?s| is) (?:the |your |ur )?(?:truck|rig|tractor|trailer|load|unit)/,
  /location|address|coordinates|coords|gps|drop a pin|destination|drop[- ]?off|your 20|10-20|wya/,
  /(?:what|which|cross) (?:street|road|mile|mm|lot|yard|business|store)/,
  /landmarks?|near(?:by|est| you)|closest|(?:your|ur|phone|cell) number/,
  /d[oó]nde|ubicaci[oó]n|direcci[oó]n/,
);

const PLACE_DETAIL = joinPatterns(
  /exit\d*|salida|milla|mile ?(?:marker|post)|(?:mm|mp|mile|marker) ?#?\d+/,
  /(?:on|off)[- ]?ramp|intersection|junction|(?:over|under)pass|toll plaza/,
  /truck ?stop|rest (?:area|stop)|weigh station|travel (?:center|plaza)|gas station|parking lot/,
  /(?:the|at|a) (?:pilot|ta)|love['’]?s|flying j|petro|sapp bros|walmart|buc-?ee['’]?s/,
  /\d+ (?:\w+\.? ){1,3}(?:st|street|rd|ave|avenue|blvd|dr|ln|pkwy|hwy)/,
  /\d{2}\.\d{3,}\W+\d{2,3}\.\d{3,}|https?|goo\.gl/,
  // A phone number identifies the trucker, who can then be asked directly.
  /\d{3}\W{0,2}\d{3}\W?\d{4}/,
);

// A smaller number is more often a count of tires or axles.
const MIN_PLACE_NUMBER = 10;
const PLACE_NUMBER_TOLERANCE = 2;

/** The request's mile marker, exit number and house number. */
function listPlaceNumbers({ address, answers }) {
  const inAddress = [...address.matchAll(/(?:^|\b(?:exit|mm|mile|marker) )(\d+)/gi)];
  return [answers.mile_marker, ...inAddress.map((match) => match[1])]
    .map(Number)
    .filter((number) => number >= MIN_PLACE_NUMBER);
}

function hasPlaceNumber(answer, request) {
  const typedNumbers = answer.match(/\d+(?:[.,/a-z]+\d+)*/gi) ?? [];
  return listPlaceNumbers(request).some((number) =>
    typedNumbers.some((typed) => Math.abs(Number(typed) - number) <= PLACE_NUMBER_TOLERANCE),
  );
}

/** Whether a typed question and its `answer` could locate the truck of the exact `request`. */
export const mentionsPlace = ({ text, answer }, request) =>
  PLACE_QUESTION.test(text) ||
  PLACE_DETAIL.test(text) ||
  PLACE_DETAIL.test(answer) ||
  hasPlaceNumber(answer, request);
