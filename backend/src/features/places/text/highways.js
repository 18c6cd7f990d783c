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
