import { stateNamed, statesStarting } from "./states.js";
import { isStreetType } from "./streets.js";
import { townKey, wordsOf } from "./words.js";

const MAX_TOWN_WORDS = 4;
const MAX_STATE_WORDS = 3;

const COUNTRY = /[ ,]+(?:usa?|u\.s\.(?:a\.?)?|united states(?: of america)?)$/i;
const ZIP = /(?:^|[ ,]+)(\d{5})(?:[- ]?\d{4})?[ ,.]*$/;
const WORD = /[\p{L}\p{N}\p{M}'‘’`&]+/gu;

/** Each word, with the typed text that comes `before` it. */
const tokensOf = (text) =>
  [...text.matchAll(WORD)]
    .map(({ 0: typed, index }) => ({ word: wordsOf(typed).join(""), before: text.slice(0, index) }))
    .filter(({ word }) => word);

const wordsIn = (tokens) => tokens.map(({ word }) => word);
const followsComma = ({ before }) => /, ?$/.test(before);
const headBefore = ({ before }) =>
  before.replace(/(?:^| )(?:in|near|at) $/i, "").replace(/^[ ,]+|[ ,]+$/g, "");

/** The ways to take a state off the end: a whole one, a half-typed one, or none. */
function stateEndings(tokens) {
  const stateless = { tokens, states: null };
  if (stateNamed(wordsIn(tokens))) return [stateless];

  const endings = [];
  for (let count = Math.min(MAX_STATE_WORDS, tokens.length - 1); count > 0; count--) {
    const words = wordsIn(tokens.slice(-count));
    const state = stateNamed(words);
    const isSetOff = followsComma(tokens.at(-count));
    const ending = {
      tokens: tokens.slice(0, -count),
      states: state ? [state] : statesStarting(words),
      isGuess: !state && !isSetOff,
    };
    if (ending.states.length === 0) continue;
    if (isSetOff && state) return [ending];
    endings.push(ending);
  }
  return [...endings, stateless];
}

/** The ways to split what is left into a `head`, such as a street address, and a town's `key`. */
function townSplits({ tokens, states, isGuess = false }) {
  const lastComma = tokens.findLastIndex(followsComma);
  const couldStartTown = (index) =>
    index > lastComma &&
    tokens.length - index <= MAX_TOWN_WORDS &&
    /[a-z]/i.test(tokens[index].before) &&
    ((states && !isGuess) || wordsIn(tokens.slice(0, index)).some(isStreetType));

  return tokens.flatMap((token, index) => {
    if (index !== 0 && index !== lastComma && !couldStartTown(index)) return [];
    const words = wordsIn(tokens.slice(index));
    const followsText = !states && index > 0;
    // "MO" is never the start of Modesto. "Washington" is a town only straight after the street.
    const isOnlyState = followsText && Boolean(stateNamed(words));
    if (isOnlyState && index !== lastComma && !isStreetType(tokens[index - 1].word)) return [];

    return {
      head: index === 0 ? "" : headBefore(token),
      key: townKey(words),
      states,
      isGuess: isGuess || isOnlyState,
      isSetOff: index === lastComma,
      // "Lincoln Rd" is not a typo for Lincoln, nor "Park MO" for Parkman.
      isLiteral:
        !states &&
        (isStreetType(words.at(-1)) || (followsText && Boolean(stateNamed(words.slice(-1))))),
    };
  });
}

/**
 * Reads the end of typed text. Only the data can tell where a street stops and a town starts, so
 * `readings` lists every way, the longest town first. `townless` is the text before state and ZIP.
 */
export function readLocality(text) {
  const domestic = text.replace(COUNTRY, "");
  const withoutZip = domestic.replace(ZIP, "");
  const tokens = tokensOf(withoutZip);
  const endings = stateEndings(tokens);
  const loneState = stateNamed(wordsIn(tokens));
  const stated = endings.find(({ states, isGuess }) => states && !isGuess);

  return {
    zip: domestic.match(ZIP)?.[1],
    states: loneState ? [loneState] : stated?.states,
    townless: loneState
      ? ""
      : stated
        ? headBefore(tokens[stated.tokens.length])
        : withoutZip.trim(),
    readings: endings.flatMap(townSplits),
  };
}
