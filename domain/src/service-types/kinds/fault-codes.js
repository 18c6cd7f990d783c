import * as z from "zod";

import { wholeNumber } from "../../schemas/fields.js";
import { isConditionMet } from "../conditions.js";
import { listOf, plainly } from "../words.js";
import { createVerbatimReader } from "./text.js";

const MAX_CODES = 8;
const MAX_BRIEF_LENGTH = 30;
// J1587's PIDs and SIDs end here, so only a larger number is known to be a J1939 SPN.
const MAX_J1587_IDENTIFIER = 511;
const EXAMPLE = "like SPN 3364 FMI 9";
const UNREADABLE = `Enter both numbers of each code, ${EXAMPLE}.`;

const readVerbatim = createVerbatimReader({ max: 300 });

// SAE J1939 gives the suspect parameter 19 bits and the failure mode 5.
const codeList = z
  .array(
    z.object(
      {
        spn: wholeNumber({ min: 0, max: 524_287 }, `An SPN runs from 0 to 524287, ${EXAMPLE}.`),
        fmi: wholeNumber({ min: 0, max: 31 }, `An FMI runs from 0 to 31, ${EXAMPLE}.`),
      },
      UNREADABLE,
    ),
    UNREADABLE,
  )
  .min(1, UNREADABLE)
  .max(MAX_CODES, `List ${MAX_CODES} codes at most.`);

const CODE = /(spn[ :#=-]*)?(\d+)(?:[ ,/-]*fmi[ :#=-]*| ?[/.:-] ?| )(\d+)/g;
const BETWEEN_CODES = /^(?:[ ,;.&+/]|and)*$/;
const CODE_WORD = /\b(?:spn|fmi|[mcps]id|p[ps]id|[pbcu][0-3][\da-f]{3,5})\b/gi;

const formatCode = ({ spn, fmi }) => `SPN ${spn} FMI ${fmi}`;

function readCodeList(codes) {
  const { data, error } = codeList.safeParse(codes);
  if (error) return { problem: error.issues[0].message };
  return { answer: [...new Map(data.map((code) => [formatCode(code), code])).values()] };
}

/** The J1939 codes in `typed`, or nothing unless every word is certainly part of one. */
function parseCodes(typed, { requiresLabel }) {
  const plain = plainly(typed);
  if (!BETWEEN_CODES.test(plain.replace(CODE, ""))) return undefined;

  const matches = [...plain.matchAll(CODE)];
  const isSpn = ([, label, number]) => label || (!requiresLabel && number > MAX_J1587_IDENTIFIER);
  if (!matches.every(isSpn)) return undefined;
  const codes = matches.map(([, , spn, fmi]) => ({ spn: Number(spn), fmi: Number(fmi) }));
  return readCodeList(codes).answer;
}

/** The answer is a list of J1939 `{ spn, fmi }`, or else the typed text. */
export const faultCodes = {
  read(given, { verbatim_when }, _origin, { answers }) {
    if (Array.isArray(given)) return readCodeList(given);
    const { answer: typed, problem } = readVerbatim(given);
    if (problem) return { problem };

    const requiresLabel = verbatim_when && isConditionMet(verbatim_when, answers);
    const codes = parseCodes(typed, { requiresLabel });
    return { answer: codes ?? typed.replace(CODE_WORD, (word) => word.toUpperCase()) };
  },

  readBack(answer, { label }) {
    if (typeof answer === "string") {
      return { value: answer, brief: answer.length > MAX_BRIEF_LENGTH ? label : answer };
    }
    const codes = answer.map(formatCode);
    return {
      value: codes.join(", "),
      words: listOf(codes),
      brief: codes.length > 1 ? `${codes.length} fault codes` : codes[0],
    };
  },
};
