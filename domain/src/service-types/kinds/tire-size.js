import { plainly } from "../words.js";
import { readVerbatim } from "./text.js";

// What follows the size on a sidewall: "G", "LRH", "16 ply", "144/141L", "LP".
const RATINGS = /(?:[ -](?:(?:lr ?)?[c-n]|lp|\d{1,2} ?(?:pr|ply)|\d{3}(?:\/\d{3})?[a-z]))+$/;

const RIM = "(?<separator>[ /x-]*r?[ -]*)(?<inches>1[4-9]|2[0-5])(?<half>[., ]?5)?";
const METRIC = new RegExp(
  `^(?<service>lt|st)? ?(?<width>[1-4]\\d5)[ /x-]*(?<aspect>[3-9][05])${RIM}$`,
);
const TUBELESS = new RegExp(`^(?<width>[89]|1[0-3])${RIM}$`);
const TUBE_TYPE = new RegExp(`^(?<width>[7-9]|1[0-4])[.,]?(?<hundredths>00|25|50)${RIM}$`);

const formatRim = ({ inches, half }) => inches + (half ? ".5" : "");

/** "r" for radial, "-" for bias, or nothing if `separator` states neither. */
function getConstruction({ separator }) {
  if (separator.includes("r")) return "r";
  return separator.trim() === "-" ? "-" : undefined;
}

function formatMetricSize(parts) {
  const { service = "", width, aspect } = parts;
  // Metric sizes for half-inch rims and for light trucks are always radial.
  const canBeBias = !parts.half && service !== "lt";
  if (canBeBias && getConstruction(parts) !== "r") return undefined;
  return `${service}${width}/${aspect}r${formatRim(parts)}`;
}

function formatInchSize(parts) {
  const construction = getConstruction(parts);
  const width = parts.hundredths ? `${parts.width}.${parts.hundredths}` : parts.width;
  return construction && width + construction + formatRim(parts);
}

function formatSize(size) {
  const metric = METRIC.exec(size)?.groups;
  if (metric) return formatMetricSize(metric);
  const tubeless = TUBELESS.exec(size)?.groups;
  if (tubeless?.half) return formatInchSize(tubeless);
  const tubeType = TUBE_TYPE.exec(size)?.groups;
  return tubeType && formatInchSize(tubeType);
}

/** "295 75 22.5" or "11r225" as the sidewall spells it, or nothing if that would be a guess. */
function normalizeTireSize(typed) {
  const plain = plainly(typed);
  const [ratings = ""] = RATINGS.exec(plain) ?? [];
  const size = formatSize(plain.replace(RATINGS, ""));
  return size && (size + ratings.replaceAll("-", " ")).toUpperCase();
}

export const tireSize = {
  read(given) {
    const { answer, problem } = readVerbatim(given);
    return problem ? { problem } : { answer: normalizeTireSize(answer) ?? answer };
  },

  readBack: (answer) => ({ value: answer }),
};
