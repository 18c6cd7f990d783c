import { COMPASS } from "@fourways/domain/address";

const OFFSET = /^(?:about )?(\d{1,2}(?:\.\d+)?) ?mi(?:les?|\.)? ([a-z -]{1,10}?) of (.+)$/i;

/** "5 miles west of Walcott" as `{ miles, bearing, from }`, the bearing in radians from north. */
export function readOffset(text) {
  const [, miles, heading = "", from] = text.match(OFFSET) ?? [];
  const eighths = COMPASS.indexOf(heading.replace(/orth|outh|ast|est|[ -]/gi, "").toUpperCase());
  return eighths < 0 ? null : { miles: Number(miles), bearing: (eighths * Math.PI) / 4, from };
}
