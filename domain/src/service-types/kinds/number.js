import { plainly } from "../words.js";

const MAX_TYPED_LENGTH = 40;
const FRACTION_SIGNS = {
  "¼": "1/4",
  "½": "1/2",
  "¾": "3/4",
  "⅛": "1/8",
  "⅜": "3/8",
  "⅝": "5/8",
  "⅞": "7/8",
};

const FIGURE_AMONG_WORDS = /^([a-z #]*)(\.?\d(?:[\d,./ -]*\d)?(?: ?k\b)?)(\D*)$/;
const DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(\.\d+)?( ?k)?$/;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/;

function valueOf(figure) {
  const [isFraction, units = 0, over, under] = FRACTION.exec(figure) ?? [];
  // "11/2" is more likely 1 1/2 without its space than five and a half.
  if (isFraction) return over / under < 1 ? Number(units) + over / under : NaN;

  const [isDecimal, whole, decimals = "", thousands] = DECIMAL.exec(figure) ?? [];
  if (!isDecimal) return NaN;
  return Number(whole.replace(/\D/g, "") + decimals + (thousands ? "e3" : ""));
}

/** "78,000 lbs", "78k", "MM 284" or `1 1/2"`. Any other unit gives NaN, and is never converted. */
function parseNumber(typed, { unit = "", spellings = [] }) {
  if (typeof typed !== "string" || typed.length > MAX_TYPED_LENGTH) return NaN;
  const plain = plainly(typed.replace(/[¼-¾⅛-⅞]/g, (sign) => ` ${FRACTION_SIGNS[sign]}`));
  const [isMatch, before, figure, after] = FIGURE_AMONG_WORDS.exec(plain) ?? [];
  if (!isMatch) return NaN;

  const allowed = ["", unit, ...spellings].map(plainly);
  const isOurUnit = (word) => allowed.includes(word.replace(/\.$/, "").trim());
  return isOurUnit(before) && isOurUnit(after) ? valueOf(figure) : NaN;
}

const grouped = new Intl.NumberFormat("en-US", { maximumFractionDigits: 4 });

/** The figure alone: "78,000", or "1 1/2" for a question that goes by fractions. */
export function formatFigure(number, { fractions }) {
  const part = number % 1;
  const under = fractions && part > 0 && [2, 4, 8, 16].find((n) => Number.isInteger(part * n));
  if (!under) return grouped.format(number);
  return `${Math.floor(number) || ""} ${part * under}/${under}`.trim();
}

const withUnit = (number, question) =>
  [formatFigure(number, question), question.unit].filter(Boolean).join(" ");

export const number = {
  read(given, question) {
    const { min, max, decimals = 0 } = question;
    const refuse = (advice) => ({
      problem: `${advice}, like ${withUnit(question.example, question)}.`,
    });

    const answer = typeof given === "number" ? given : parseNumber(given, question);
    if (Number.isNaN(answer)) return refuse("Enter one number");
    if (answer < min || answer > max) {
      return refuse(`Enter ${formatFigure(min, question)} to ${withUnit(max, question)}`);
    }
    if (Number(answer.toFixed(decimals)) !== answer) return refuse("Round it off");
    return { answer };
  },

  readBack: (answer, question) => ({ value: withUnit(answer, question) }),
};
