import { plainly } from "../words.js";

const FRACTION_SIGNS = {
  "¼": "1/4",
  "½": "1/2",
  "¾": "3/4",
  "⅛": "1/8",
  "⅜": "3/8",
  "⅝": "5/8",
  "⅞": "7/8",
};
const APPROXIMATION_WORDS = ["about", "approx", "approximately", "around", "roughly", "ish", "~"];

const FIGURE_AMONG_WORDS = /^((?:[a-z]\.?|[ #~])*)(-?\.?\d(?:[\d,./ -]*\d)?(?: ?k\b)?)(\D*)$/;
const DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(\.\d+)?( ?k)?$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+)\/(2|4|8|10|16|32|64)$/;
const DASH_SIZE = /^(?:-|dash[ -]*)(\d{1,2})$/;
const SMALLEST_DASH_SIZE = 2;

function parseFigure(figure) {
  const [isFraction, units = 0, numerator, denominator] = FRACTION.exec(figure) ?? [];
  // "11/2" is more likely 1 1/2 without its space than five and a half.
  if (isFraction)
    return numerator / denominator < 1 ? Number(units) + numerator / denominator : NaN;

  const [isDecimal, whole, decimals = "", thousands] = DECIMAL.exec(figure) ?? [];
  if (!isDecimal) return NaN;
  return Number(whole.replace(/\D/g, "") + decimals + (thousands ? "e3" : ""));
}

const splitWords = (text) => plainly(text).split(/[ .]+/).filter(Boolean);

/** What to multiply a figure by, given the `words` around it. Nothing if any of them is unknown. */
function getUnitFactor(words, { unit = "", spellings = [], conversions = [] }) {
  const ownWords = [unit, ...spellings, ...APPROXIMATION_WORDS].flatMap(splitWords);
  if (words.every((word) => ownWords.includes(word))) return 1;

  // A conversion takes no other qualifier: "gross tons" and "metric tons" are different units.
  const otherUnit = words.filter((word) => !APPROXIMATION_WORDS.includes(word)).join(" ");
  return conversions.find(({ spellings }) => spellings.map(plainly).includes(otherUnit))?.factor;
}

/**
 * Reads "78,000 lbs", "about 38 tons", "MM 284", `1 1/2"` or "-8" in the unit of `question`. Returns
 * NaN for a figure that is ambiguous, and null for text that is not one figure in a known unit.
 */
export function parseNumber(typed, question) {
  const plain = plainly(typed.replace(/[¼-¾⅛-⅞]/g, (sign) => ` ${FRACTION_SIGNS[sign]}`));
  if (question.dash_sizes) {
    const [isDashSize, sixteenths] = DASH_SIZE.exec(plain) ?? [];
    if (isDashSize) return sixteenths / 16;
  }

  const [isMatch, before, figure, after] = FIGURE_AMONG_WORDS.exec(plain) ?? [];
  if (!isMatch) return null;
  const words = splitWords(`${before} ${after}`);
  const factor = getUnitFactor(words, question);
  if (!factor) return null;

  const hasUnit = words.some((word) => !APPROXIMATION_WORDS.includes(word));
  // A bare 6 can be inches, a dash size or millimeters. A fraction is always inches.
  if (question.dash_sizes && !hasUnit && Number(figure) >= SMALLEST_DASH_SIZE) return NaN;
  // The rounding removes only the floating-point error of the multiplication.
  return Number((parseFigure(figure) * factor).toPrecision(15));
}
