import { createReadStream } from "node:fs";
import { pipeline } from "node:stream";

import { parse } from "csv-parse";

import { wordsOf } from "../text/words.js";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_LINES = 20;
const MAX_ROW_BYTES = 1024 * 1024;

// A failure of either stream reaches the reader, through the parser.
const rowsOf = (file, options) =>
  pipeline(
    createReadStream(file),
    parse({
      bom: true,
      info: true,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      relax_quotes: true,
      max_record_size: MAX_ROW_BYTES,
      ...options,
    }),
    () => {},
  );

/** The header is the first row that names every needed column, under whichever delimiter it does. */
async function findHeader(file, { columns, optional }) {
  const needed = Object.keys(columns).filter((column) => !optional.includes(column));
  let fewestMissing = needed;

  for (const delimiter of DELIMITERS) {
    const options = { delimiter, to_line: HEADER_WITHIN_LINES, quote: false };
    for await (const { record, info } of rowsOf(file, options)) {
      const titles = record.map((title) => wordsOf(title).join("_"));
      const placeOf = (column) => titles.findIndex((title) => columns[column].includes(title));
      const missing = needed.filter((column) => placeOf(column) < 0);
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;

      const places = Object.keys(columns).map((column) => [column, placeOf(column)]);
      const [twice] = places.find(([, at]) => titles.lastIndexOf(titles[at]) !== at) ?? [];
      if (twice) throw new Error(`the header has two columns named ${twice}. Remove one.`);
      return { delimiter, line: info.lines, width: titles.length, places };
    }
  }
  const wanted = fewestMissing.map((column) => columns[column].join(" or "));
  throw new Error(`no header row has these columns: ${wanted.join("; ")}.`);
}

/** Streams a CSV file as `{ at, read }`: where each row is, and its cells by column for `toRows`. */
export async function* readCsv(file, layout, toRows) {
  const { delimiter, line, width, places } = await findHeader(file, layout);

  for await (const { record, info } of rowsOf(file, { delimiter, from_line: line + 1 })) {
    const cells = record.map((cell) => cell.trim());
    if (!cells.some(Boolean)) continue;
    yield {
      at: `line ${info.lines}`,
      read() {
        if (cells.slice(width).some(Boolean)) {
          throw new Error(`it has more cells than the header. Quote any that hold "${delimiter}".`);
        }
        return toRows(Object.fromEntries(places.map(([column, at]) => [column, cells[at] ?? ""])));
      },
    };
  }
}
