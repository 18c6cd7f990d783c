import { readFileSync } from "node:fs";

import anyAscii from "any-ascii";
import { create as parseFont } from "fontkit";

// Noto Sans has the accented, Greek and Cyrillic letters that the app's own typeface lacks.
const readNotoSans = (weight) =>
  readFileSync(
    new URL(import.meta.resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`)),
  );
export const FONTS = { regular: readNotoSans("400Regular"), bold: readNotoSans("600SemiBold") };

// Both weights cover the same code points.
const regularFont = parseFont(FONTS.regular);

const EMOJI = /(?![©®™])\p{Extended_Pictographic}|(?![#*\d])\p{Emoji_Component}/gu;

const transliterateIfMissing = (character) =>
  regularFont.hasGlyphForCodePoint(character.codePointAt(0)) ? character : anyAscii(character);

/** A character with no glyph would print as a box: emoji are dropped, and others transliterated. */
export const toPrintableText = (text) =>
  text
    .normalize()
    .replace(EMOJI, "")
    .replace(/\P{ASCII}/gu, transliterateIfMissing)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
