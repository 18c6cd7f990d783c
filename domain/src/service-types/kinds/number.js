import { parseNumber } from "./parse-number.js";
import { readVerbatim } from "./text.js";

const DENOMINATORS = [2, 4, 8, 16, 32, 64];
const DECIMAL_COMMA = /\d,\d{1,2}(?!\d)/;

const grouped = new Intl.NumberFormat("en-US", { maximumFractionDigits: 4 });

const findDenominator = (number) =>
  DENOMINATORS.find((denominator) => Number.isInteger(number * denominator));

/** The figure alone: "78,000", or "1 1/2" for a question that goes by fractions. */
export function formatFigure(number, { fractions }) {
  const part = number % 1;
  const denominator = fractions && part > 0 && findDenominator(part);
  if (!denominator) return grouped.format(number);
  return `${Math.floor(number) || ""} ${part * denominator}/${denominator}`.trim();
}

const formatWithUnit = (number, question) =>
  [formatFigure(number, question), question.unit].filter(Boolean).join(" ");

/** What to do about a `value` that `question` cannot take, or nothing if it can. */
function getAdvice(value, question, typed = "") {
  const { min, max, decimals = 0, fractions } = question;
  if (Number.isNaN(value)) {
    return DECIMAL_COMMA.test(typed) ? "Use a comma only for thousands" : "Enter one number";
  }
  if (value < min || value > max) {
    return `Enter ${formatFigure(min, question)} to ${formatWithUnit(max, question)}`;
  }
  const isExact =
    Number(value.toFixed(decimals)) === value || (fractions && findDenominator(value));
  return isExact ? undefined : "Round it off";
}

function readValue(value, question, typed) {
  const advice = getAdvice(value, question, typed);
  if (!advice) return { answer: value };
  return { problem: `${advice}, like ${formatWithUnit(question.example, question)}.` };
}

/**
 * The answer is a number in the question's unit, or else the typed text. Only an ambiguous figure
 * that `isCalculated` with, for a price or a position, is refused.
 */
export const number = {
  read(given, question, _origin, { isCalculated }) {
    if (typeof given === "number") return readValue(given, question);
    const verbatim = readVerbatim(given);
    if (verbatim.problem) return verbatim;

    const value = parseNumber(verbatim.answer, question);
    if (value === null) return verbatim;
    const result = readValue(value, question, verbatim.answer);
    return result.problem && !isCalculated ? verbatim : result;
  },

  readBack: (answer, question) =>
    typeof answer === "string"
      ? { value: answer, sentence: `${question.label}: {}` }
      : { value: formatWithUnit(answer, question) },
};
