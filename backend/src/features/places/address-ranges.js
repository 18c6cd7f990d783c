import { townLabel } from "@fourways/domain/address";

import { alongLine } from "./lines.js";

// A range is one side of a block, its house numbers spread evenly from the first to the last. Each
// house stands in the middle of its lot, which keeps it off the corner that two streets share.

const housesOn = ({ first_number, last_number, step }) =>
  Math.floor(Math.abs(last_number - first_number) / step) + 1;

export function spotOfNumber(range, number) {
  const lot = Math.abs(number - range.first_number) / range.step;
  return alongLine(range.line, (lot + 0.5) / housesOn(range));
}

export function numberAt(range, share) {
  const lot = Math.min(Math.floor(share * housesOn(range)), housesOn(range) - 1);
  return range.first_number + Math.sign(range.last_number - range.first_number) * lot * range.step;
}

/** "Walcott, IA 52773", as the mail has it, or the nearest `town` where the ZIP is of no use. */
export const localityOf = ({ post_office, state, zip }, town) =>
  post_office ? `${townLabel({ name: post_office, state })} ${zip}` : townLabel(town);

// Ranges are filed in half-degree cells, so that one Main St is found without reading the others.
const CELLS_IN_A_ROW = 1000;

export const cellOf = ({ lat, lng }) => Math.floor(lat * 2) * CELLS_IN_A_ROW + Math.floor(lng * 2);

export const cellsAround = (point) =>
  [-CELLS_IN_A_ROW, 0, CELLS_IN_A_ROW].flatMap((row) =>
    [-1, 0, 1].map((column) => cellOf(point) + row + column),
  );
