import { stateNamed } from "../text/states.js";
import { wordsOf } from "../text/words.js";

// Each reader takes a cell as a spreadsheet may have saved it, and throws a sentence if it cannot.

const LONGEST_NAME = 100;

export function refuse(column, value, advice) {
  const shown = value.length > 40 ? `${value.slice(0, 40)}…` : value;
  throw new Error(`${column} is ${value ? JSON.stringify(shown) : "empty"}. ${advice}`);
}

export function nameIn(column, value) {
  if (/[\0\ufffd]/.test(value)) refuse(column, value, "Save the file as UTF-8.");
  if (!value || value.length > LONGEST_NAME) {
    refuse(column, value, `Give a name of up to ${LONGEST_NAME} characters.`);
  }
  return value.normalize().replace(/\s+/g, " ");
}

export const stateIn = (column, value) =>
  stateNamed(wordsOf(value)) ?? refuse(column, value, "Give a state, like IA.");

/** No degree reaches a thousand, so a comma in one can only be the decimal mark. */
export function degreesIn(column, value) {
  const plain = value.replace(",", ".").replace("−", "-");
  if (!/^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(plain)) {
    refuse(column, value, "Give decimal degrees, like -90.783.");
  }
  return Number(plain);
}

/** Undoes the number format of a cell that is whole, where a mark can only group thousands. */
export function unformatted(column, value) {
  if (/^\d([.,]\d+)?e[-+]\d+$/i.test(value)) {
    refuse(column, value, "Scientific notation drops digits: format the column as text.");
  }
  const [, whole] = value.match(/^(\d+(?:[,.\s'’]\d{3})*)(?:[.,]00?)?$/) ?? [];
  return whole?.replace(/\D/g, "") ?? value;
}

export function houseNumberIn(column, value) {
  const plain = unformatted(column, value);
  if (!/^\d{1,9}$/.test(plain)) refuse(column, value, "Give a whole house number.");
  return Number(plain);
}

/** A spreadsheet drops the zeros that lead a New England ZIP. */
export function zipIn(column, value) {
  const [, zip] = unformatted(column, value).match(/^(\d{3,5})(?:-\d{4})?$/) ?? [];
  return zip?.padStart(5, "0") ?? refuse(column, value, "Give a five-digit ZIP.");
}

/** A [lng, lat] pair, which must lie in the US or its territories. */
export function pairOnTheMap([lng, lat]) {
  const isInReach = lat >= -15 && lat <= 72 && Math.abs(lng) <= 180 && (lng <= -64 || lng >= 144);
  if (isInReach) return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
  throw new Error(
    `latitude ${lat}, longitude ${lng} is not in the US. Give degrees, with west negative.`,
  );
}
