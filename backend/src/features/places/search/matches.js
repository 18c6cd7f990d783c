import { townLabel } from "@fourways/domain/address";
import { ADDRESS_LENGTH } from "@fourways/domain/limits";

export const MAX_MATCHES = 6;

const rounded = (degrees) => Number(degrees.toFixed(6));

/** One answer of a search. It is `approximate` unless it is a house, an exit or coordinates. */
export const matchAt = ({ lat, lng }, address, precision) => ({
  address,
  lat: rounded(lat),
  lng: rounded(lng),
  precision,
  approximate: !["address", "exit"].includes(precision),
});

/** Adds the address that was asked for to a match that falls short of it. */
export const fallingShortOf = (typed, match) =>
  typed.length <= ADDRESS_LENGTH.max ? { ...match, as_typed: typed } : match;

export function townMatch(town) {
  const address = [townLabel(town), town.zip].filter(Boolean).join(" ");
  const match = matchAt(town, address, town.isZip ? "zip" : "town");
  return town.head ? fallingShortOf(`${town.head}, ${address}`, match) : match;
}
