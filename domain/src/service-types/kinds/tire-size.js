import { plainly } from "../words.js";

const MAX_TYPED_LENGTH = 40;

// What follows the size on a sidewall: "G", "LRH", "16 ply", "144/141L".
const RATING = / ((?:lr ?)?[c-n]|\d{1,2} ?(?:pr|ply)|\d{3}(?:\/\d{3})?[a-z])$/;

const RIM = "([ /x-]*r?[ -]*)(1[4-9]|2[0-5])([., ]?5)?";
const METRIC = new RegExp(`^(lt|st)? ?([1-4]\\d5)[ /x-]*([3-9][05])${RIM}$`);
const TUBE_TYPE = new RegExp(`^([7-9]|1[0-4])[.,]?(00|25|50)${RIM}$`);
const TUBELESS = new RegExp(`^([89]|1[0-3])${RIM}$`);

const rimOf = (inches, half) => inches + (half ? ".5" : "");

// In order: "11225" is a tubeless 11R22.5 before it is anything else.
const SPELLINGS = [
  [METRIC, ([use = "", width, aspect, , ...rim]) => `${use}${width}/${aspect}r${rimOf(...rim)}`],
  [TUBELESS, ([width, , inches, half]) => half && `${width}r${rimOf(inches, half)}`],
  [
    TUBE_TYPE,
    ([width, hundredths, build, ...rim]) =>
      `${width}.${hundredths}${build.includes("r") ? "r" : "-"}${rimOf(...rim)}`,
  ],
];

/** "295 75 22.5" or "11r225" as the sidewall spells it, or nothing. */
function parseTireSize(typed) {
  if (typeof typed !== "string" || typed.length > MAX_TYPED_LENGTH) return undefined;
  const plain = plainly(typed);
  const [rating = ""] = RATING.exec(plain) ?? [];
  const bare = plain.replace(RATING, "");

  const size = SPELLINGS.map(([pattern, spell]) => {
    const match = pattern.exec(bare);
    return match && spell(match.slice(1));
  }).find(Boolean);
  return size && (size + rating).toUpperCase();
}

export const tireSize = {
  read(given) {
    const answer = parseTireSize(given);
    return answer
      ? { answer }
      : { problem: "Copy the size from the sidewall, like 295/75R22.5 or 11R22.5." };
  },

  readBack: (answer) => ({ value: answer }),
};
