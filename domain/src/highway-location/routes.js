// Finds the roads that typed text names.

const STATE_CODES =
  "A[KLRZ]|C[AOT]|DE|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]";
const ROUTE_WORD = String.raw`(?:hwy|highway|route|rte?)\.?`;
// The number, and a suffix that is either part of the name (I-35W) or a direction (I-80W).
const NUMBER = String.raw`(\d{1,3})(?:([nsew])(?:/?b)?)?\b(?!\.\d)`;
const DIRECTION = String.raw`(?:(?:north|south|east|west)(?:[ -]?bound)?|[nsew]/?b)\b`;
const LOCATOR = String.raw`(?:exit|ex\b|x ?\d|mm|mp|mile ?(?:marker|post)|mile \d)`;
const NAMED_ROAD =
  "turnpike|tpke?|thruway|tollway|toll road|parkway|pkwy|expressway|expy|freeway|fwy|beltway|skyway|pike";

const createPattern = (source, flags = "gi") => new RegExp(source, flags);

const listStateNames = (number) =>
  ["Hwy", "Rte", "Route", "Rd", "Highway"].map((type) => `State ${type} ${number}`);

const toInterstate = (number, suffix = "") => ({
  // Only these interstates split into lettered branches.
  label: /^(35[EW]|69[EW])$/.test(number + suffix) ? `I-${number}${suffix}` : `I-${number}`,
  names: [`I-${number}`, `I-${number}${suffix}`],
});

const toUnsignedRoute = (label, number) => ({
  label,
  names: [`I-${number}`, `US-${number}`, ...listStateNames(number)],
});

const toStateRoute = (number, _suffix, prefix) => ({
  label: `${prefix}-${number}`,
  names: listStateNames(number),
  state: prefix,
});

/** Each pattern captures a prefix, a number and a suffix. The more specific come first. */
const ROUTE_FORMS = [
  {
    pattern: createPattern(String.raw`\b(i[hsr]?|interstate(?: ${ROUTE_WORD})?)[-– ]*${NUMBER}`),
    toRoute: toInterstate,
  },
  {
    pattern: createPattern(String.raw`\b(i[- ]?)?h-?([123]|201)()\b`),
    toRoute: (number) => toInterstate(`H${number}`),
  },
  {
    pattern: createPattern(String.raw`\b(u\.?s\.?(?: ?${ROUTE_WORD})?)[-– ]*${NUMBER}`),
    toRoute: (number) => ({ label: `US-${number}`, names: [`US-${number}`] }),
  },
  {
    pattern: createPattern(String.raw`\b(s[rh]|state (?:${ROUTE_WORD}|road|rd))[-– ]*${NUMBER}`),
    toRoute: (number) => ({ label: `State Route ${number}`, names: listStateNames(number) }),
  },
  { pattern: createPattern(String.raw`\b(${STATE_CODES})-${NUMBER}`), toRoute: toStateRoute },
  // In lower case, "in 5" and "or 2" are ordinary words.
  {
    pattern: createPattern(
      String.raw`\b(${STATE_CODES}) ?(\d{1,3})([NSEW])?B?\b(?! ?MI\b|\.\d)`,
      "g",
    ),
    toRoute: toStateRoute,
  },
  {
    pattern: createPattern(
      String.raw`\b(fm|rm|cr|county (?:road|rd)|loop|spur|beltway|[mk](?=-))[- ]*(\d{1,4})()\b`,
    ),
    toRoute: (number, _suffix, prefix) => ({ label: `${prefix} ${number}`, names: [] }),
  },
  {
    pattern: createPattern(String.raw`\b(${ROUTE_WORD})[-– ]*${NUMBER}`),
    toRoute: (number) => toUnsignedRoute(`Highway ${number}`, number),
  },
];

// A bare number is a road only beside a direction or a locator: "80 west mm 283", "on the 405".
const BARE_NUMBER_FORMS = [
  String.raw`(^(?:(?:on )?(?:the )?)|\bon (?:the )?)${NUMBER}(?=[ ,]+(?:${DIRECTION}|[nsew]\b).*\b${LOCATOR}| (?:at |@ ?)?${LOCATOR}\W*\d| (?:[a-z]+bound|[nsew]b)\b)`,
  String.raw`((?<=^${DIRECTION} (?:on )?))${NUMBER}(?=.*\b${LOCATOR})`,
].map((source) => ({
  pattern: createPattern(source),
  toRoute: (number) => toUnsignedRoute(`Highway ${number}`, number),
}));

const NAMED_ROAD_PATTERN = createPattern(
  String.raw`(?:\b(?!(?:on|at|the|near|of|off)\b)[a-z.]+ ){0,3}\b(?:${NAMED_ROAD})\b`,
  "i",
);

function matchForms(text, forms) {
  const routes = [];
  for (const { pattern, toRoute } of forms) {
    for (const { 0: typed, 1: prefix = "", 2: number, 3: suffix = "", index } of text.matchAll(
      pattern,
    )) {
      const span = { start: index, end: index + typed.length };
      if (routes.some(({ start, end }) => start < span.end && span.start < end)) continue;
      const route = toRoute(String(Number(number)), suffix.toUpperCase(), prefix.toUpperCase());
      const isInName = route.label.endsWith(suffix.toUpperCase());
      routes.push({ ...route, ...span, directionLetter: isInName ? "" : suffix });
    }
  }
  return routes.sort((a, b) => a.start - b.start);
}

/**
 * The numbered routes in `text`, in order. Each has a `label`, the `names` that the imported data
 * may give it, its `state` if it is a state's own, a `directionLetter`, and its `start` and `end`.
 */
export function findNumberedRoutes(text) {
  const routes = matchForms(text, ROUTE_FORMS);
  return routes.length > 0 ? routes : matchForms(text, BARE_NUMBER_FORMS);
}

/** A road such as "NJ Turnpike". It numbers its own exits, so no imported name is its own. */
export function findNamedRoad(text) {
  const match = text.match(NAMED_ROAD_PATTERN);
  return (
    match && { label: match[0], names: [], start: match.index, end: match.index + match[0].length }
  );
}
