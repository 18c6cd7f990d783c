import * as z from "zod";

import { wholeNumber } from "../../schemas/fields.js";
import { listOf, plainly } from "../words.js";

const MAX_CODES = 8;
const MAX_TYPED_LENGTH = 300;
const EXAMPLE = "like SPN 3364 FMI 9 or 3364-9";
const UNREADABLE = `Enter both numbers of each code, ${EXAMPLE}.`;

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

const CODE = /(?:spn[ :#=-]*)?(\d+)(?:[ ,/-]*fmi[ :#=-]*| ?[/.:-] ?| )(\d+)/g;
const BETWEEN_CODES = /^(?:[ ,;.&+/]|and)*$/;

/** Null unless every word is part of a code, so that none is dropped unnoticed. */
function parseCodes(typed) {
  if (typed.length > MAX_TYPED_LENGTH) return null;
  const plain = plainly(typed);
  if (!BETWEEN_CODES.test(plain.replace(CODE, ""))) return null;
  return [...plain.matchAll(CODE)].map(([, spn, fmi]) => ({ spn: Number(spn), fmi: Number(fmi) }));
}

const spell = ({ spn, fmi }) => `SPN ${spn} FMI ${fmi}`;

export const faultCodes = {
  read(given) {
    const { data, error } = codeList.safeParse(
      typeof given === "string" ? parseCodes(given) : given,
    );
    if (error) return { problem: error.issues[0].message };
    return { answer: [...new Map(data.map((code) => [spell(code), code])).values()] };
  },

  readBack(answer) {
    const codes = answer.map(spell);
    return {
      value: codes.join(", "),
      words: listOf(codes),
      brief: codes.length > 1 ? `${codes.length} fault codes` : codes[0],
    };
  },
};
