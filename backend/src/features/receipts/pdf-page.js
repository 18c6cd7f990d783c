import PDFDocument from "pdfkit";

import { FONTS, toPrintableText } from "./pdf-fonts.js";

const MARGIN = 48;
export const PAGE = { x: MARGIN, width: 612 - 2 * MARGIN };
export const INK = { text: "#0A1222", muted: "#55607A", rule: "#D9DEEA" };

export function createDocument(title) {
  const doc = new PDFDocument({
    size: "LETTER",
    margin: MARGIN,
    font: null,
    lang: "en-US",
    bufferPages: true,
    info: { Title: title, Author: "Fourways" },
  });
  for (const [name, font] of Object.entries(FONTS)) doc.registerFont(name, font);
  return doc;
}

/**
 * A block is `{ height, draw(y) }`: measured first, so that it can be kept whole on one page.
 * This one is wrapped text in a column.
 */
export function text(
  doc,
  words,
  { x, width, align, font = "regular", size = 9.5, color = INK.text },
) {
  const shown = toPrintableText(words ?? "");
  const styled = () => doc.font(font).fontSize(size).fillColor(color);
  return {
    height: shown ? styled().heightOfString(shown, { width }) : 0,
    draw: (y) => styled().text(shown, x, y, { width, align, height: Infinity }),
  };
}

export const gap = (height) => ({ height, draw() {} });

export const rule = (doc, { x, width }, color = INK.rule) => ({
  height: 1,
  draw: (y) => doc.rect(x, y, width, 0.75).fill(color),
});

export const beside = (...blocks) => ({
  height: Math.max(...blocks.map((block) => block.height)),
  draw: (y) => blocks.forEach((block) => block.draw(y)),
});

export const stacked = (...blocks) => ({
  height: blocks.reduce((sum, block) => sum + block.height, 0),
  draw(y) {
    for (const block of blocks) {
      block.draw(y);
      y += block.height;
    }
  },
});

/** Draws blocks down the page, turning it where the next would not fit, then each page's footer. */
export function flow(doc, blocks, footerOf) {
  let y = MARGIN;
  for (const block of blocks) {
    if (y + block.height > doc.page.maxY()) {
      doc.addPage();
      y = MARGIN;
    }
    block.draw(y);
    y += block.height;
  }

  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    footerOf(page + 1, count).draw(doc.page.maxY() + 10);
  }
}
