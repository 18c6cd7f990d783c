const SIGNED = [
  { kind: "interstate", prefix: "I-", pattern: /^(?:I|Interstate(?: Hwy)?)[- ]*(?=[AH]?-?\d)/i },
  { kind: "us", prefix: "US-", pattern: /^US(?: Hwy| Rte)?[- ]*(?=\d)/i },
  { kind: "state", prefix: "", pattern: /^(?=State \w+ \d)/ },
];

// TIGER's compass letters belong to postal addresses, and would be read as the way of travel.
const COMPASS_LETTERS = /^[NSEW]{1,2} | [NSEW]{1,2}$/g;

/** "I- 80" as `{ kind: "interstate", name: "I-80" }`, or undefined for a road with no route number. */
export function readRouteName(fullName) {
  const bare = fullName.replace(COMPASS_LETTERS, "");
  const signed = SIGNED.find(({ pattern }) => pattern.test(bare));
  if (!signed) return undefined;

  const name = bare.replace(signed.pattern, signed.prefix);
  // A business loop carries an interstate's number down an ordinary main street.
  return { name, kind: signed.kind === "interstate" && name.includes(" ") ? "us" : signed.kind };
}

const TYPED_ROUTE =
  /\b(?:(i|ih|interstate)|u\.?s\.?(?: ?(?:hwy|highway|route|rte))?)[-– ]*(h?\d{1,3})([nsew]b?)?\b/i;
const TYPED_EXIT = /\bexit[ #]*(\d{1,4})(?:-?([a-z])\b)?[\w/-]*/i;
const TYPED_MILE = /\b(?:mm|mp|mile ?(?:marker|post)?)[ #]*(\d{1,3})(?:\.\d+)?\b/i;
const ASIDES = /\b(?:(?:north|south|east|west) ?bound|[nsew]b|(?:near|at|on|off|by|in)(?= ))\b/gi;

/**
 * Finds a route, an exit and a mile marker in text. `highways` are the route's possible names, as
 * "I-35W" is a road and "I-80W" a way of travel. `rest` is what remains, as a rule a town or state.
 */
export function readHighwaySpot(text) {
  const [, interstate, route, letter = ""] = text.match(TYPED_ROUTE) ?? [];
  const [, exit, ramp = ""] = text.match(TYPED_EXIT) ?? [];
  const [, mile] = text.match(TYPED_MILE) ?? [];
  const highway = `${interstate ? "I" : "US"}-${route}`;
  return {
    highways: route && [highway, highway + letter].map((name) => name.toUpperCase()),
    exit: exit && { number: Number(exit), sign: exit + ramp.toUpperCase() },
    mile,
    rest: [TYPED_ROUTE, TYPED_EXIT, TYPED_MILE, ASIDES].reduce(
      (left, part) => left.replace(part, " "),
      text,
    ),
  };
}
