import { readFileSync } from "node:fs";

import anyAscii from "any-ascii";
import { create as parseFont } from "fontkit";

// Noto Sans has the accented, Greek and Cyrillic letters that the app's own typeface lacks.
function loadNotoSans(weight) {
  const url = import.meta.resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);
  return parseFont(readFileSync(new URL(url)));
}

// Parsed once for all documents, because decoding a font's tables takes longer than the layout.
export const FONTS = { regular: loadNotoSans("400Regular"), bold: loadNotoSans("600SemiBold") };

const EMOJI = /(?![©®™])\p{Extended_Pictographic}|(?![#*\d])\p{Emoji_Component}/gu;

// Both weights cover the same code points.
const transliterateIfMissing = (character) =>
  FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0)) ? character : anyAscii(character);

/** A character with no glyph would print as a box: emoji are dropped, and others transliterated. */
export const toPrintableText = (text) =>
  text
    .normalize()
    .replace(EMOJI, "")
    .replace(/\P{ASCII}/gu, transliterateIfMissing)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
