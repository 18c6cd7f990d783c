import * as fc from "fast-check";

import { SMALL_JPEG } from "#test/support/photos";

const ABSENT_ID = "0b9e1c52-7a43-4d6f-9c18-5e2f8a7d3b60";

/** PostgreSQL can store neither of these. */
export const UNSTORABLE = ["\0", "\ud83d"];

const wrongType = fc.constantFrom(
  ...[undefined, null, true, 7, "7", "", [], [null], [[]], ["a", "b"], {}],
  ...[{ length: 1e9 }, { toString: null }, JSON.parse('{"__proto__":{"role":"provider"}}')],
  JSON.parse("[".repeat(500) + "]".repeat(500)),
);

const oddNumber = fc.constantFrom(
  ...[0, -1, 0.5, 90, -90, 180, -180, 10_000_000, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 2 ** 63],
  ...[1e21, Number.MAX_VALUE, -Number.MAX_VALUE, 1e-170, Number.MIN_VALUE, "NaN", "1e999"],
);

const badId = fc.constantFrom(
  ...[ABSENT_ID, ABSENT_ID.toUpperCase(), ABSENT_ID.slice(1), `{${ABSENT_ID}}`, `${ABSENT_ID}\n`],
  ...[ABSENT_ID.replace(/\w/g, "0"), `${"0".repeat(32)}.jpg`, "undefined", "constructor"],
);

const oddTime = fc.constantFrom(
  ...["0000-01-01T00:00:00Z", "1000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2999-12"],
  ...["2027-02-30T00:00:00Z", `2027-01-01T00:00:00.${"1".repeat(200)}Z`, "2000", "Etc/GMT-14"],
);

const oddText = fc.oneof(
  fc.constantFrom(
    ...UNSTORABLE,
    ...[" \t\r\n", "\u200b".repeat(12), "\u202eright to left", "🛞".repeat(80), "ﷺ".repeat(80)],
    ...['O\'Brien; "Sons" \\ -- 100%_', "$1 ${x} {} $& <b>", "(*[+?", "%E0%A4%A", "__proto__"],
    ...["9".repeat(40), `${"9".repeat(40)} Main St, Walcott, IA`, `I-80 exit ${"9".repeat(40)}`],
    "x".repeat(5000),
  ),
  fc.string({ unit: "binary", minLength: 1, maxLength: 40, size: "max" }),
);

const oddScalar = fc.oneof(wrongType, oddNumber, badId, oddTime, oddText);

// Packed as the server packs its own, so that what is inside gets a hearing.
const oddCursor = fc
  .oneof(
    fc.tuple(oddTime, fc.constant(ABSENT_ID)),
    fc.tuple(fc.constant("emergency"), oddNumber, fc.constant(ABSENT_ID)),
    fc.tuple(fc.constantFrom("after", "before"), oddNumber),
  )
  .map((position) => Buffer.from(JSON.stringify(position)).toString("base64url"));

const oddFile = fc
  .tuple(fc.nat(2 * SMALL_JPEG.length), oddText)
  .map(([length, name]) => new File([SMALL_JPEG.subarray(0, length)], name));

const FOR_FIELD = new Map([
  ["cursor", oddCursor],
  ["photo", oddFile],
]);

function likeOf(value) {
  if (typeof value === "number") return oddNumber;
  if (typeof value === "string") return oddText;
  if (value?.constructor !== Object) return oddScalar;
  return fc.tuple(oddText, oddScalar).map(([key, extra]) => ({ ...value, [key]: extra }));
}

/** Half are of the kind that the field takes, since those are the ones that get past validation. */
export const oddValueFor = (field, validValue) =>
  fc.oneof(oddScalar, FOR_FIELD.get(field) ?? likeOf(validValue));
