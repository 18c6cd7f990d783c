import { DESCRIPTION_LENGTH } from "../limits.js";
import { characterCount } from "../schemas/fields.js";
import { listSentences } from "./read-back.js";

// A description holds sentences that were generated from the answers, the driver's own words, or
// both. Everything here takes clean answers.

/** `text` without `sentence`, where that stands as a whole sentence. */
function removeSentence(text, sentence) {
  const [first, ...rest] = text.split(sentence);
  return rest.reduce((before, after) => {
    const isWhole = /(?:^|[.!?\n])\s*$/.test(before);
    return isWhole ? before + after.trimStart() : before + sentence + after;
  }, first);
}

/** What `description` says beyond the answers. It is empty if they generated all of it. */
export const getOwnWords = (type, answers, description) =>
  listSentences(type, answers).reduce(removeSentence, description).trim();

/** The driver's `ownWords`, after the answers' sentences if they are too short to be sent alone. */
export function composeDescription(type, answers, ownWords) {
  if (characterCount(ownWords.trim()) >= DESCRIPTION_LENGTH.min) return ownWords;

  const sentences = listSentences(type, answers);
  const joinText = () => [...sentences, ownWords.trim()].join(" ").trim();
  while (characterCount(joinText()) > DESCRIPTION_LENGTH.max) sentences.pop();
  return joinText();
}
