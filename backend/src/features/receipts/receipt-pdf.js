import { buffer } from "node:stream/consumers";

import { beside, createDocument, flow, gap, INK, PAGE, rule, stacked, text } from "./pdf-page.js";

const MARK_INKS = { success: "#0B7A53", amber: "#9A6200", violet: "#5B3FC4" };
const CAPTION = { size: 8.5, color: INK.muted };
const AMOUNT_WIDTH = 130;
const FACT_WIDTH = 156;
const GUTTER = 28;
const HALF = (PAGE.width - GUTTER) / 2;

/** Lays out a receipt's description on Letter paper. It runs on a worker thread. */
export function drawReceipt(receipt) {
  const title = `Fourways receipt ${receipt.number}`;
  const doc = createDocument(title);
  const blocks = [
    masthead(doc, receipt),
    headline(doc, receipt),
    ...receipt.lines.map((line) => stacked(rule(doc, PAGE), amountRow(doc, line, { size: 10.5 }))),
    stacked(rule(doc, PAGE, INK.text), amountRow(doc, receipt.total, { size: 14, font: "bold" })),
    ...inTwoColumns(doc, receipt.sections),
  ];
  const { label, value } = receipt.report;
  if (value) blocks.push(stacked(sectionTitle(doc, label, PAGE), gap(3), text(doc, value, PAGE)));
  flow(doc, blocks, (page, count) =>
    beside(
      text(doc, `${title} · Amounts are in US dollars`, { ...PAGE, ...CAPTION }),
      text(doc, `Page ${page} of ${count}`, { ...PAGE, ...CAPTION, align: "right" }),
    ),
  );
  doc.end();
  return buffer(doc);
}

const masthead = (doc, { number, date }) =>
  beside(
    brandMark(doc, 32),
    text(doc, "Fourways", { x: PAGE.x + 42, width: HALF, size: 22, font: "bold" }),
    stacked(
      text(doc, `Receipt ${number}`, { ...PAGE, align: "right", size: 13, font: "bold" }),
      text(doc, date, { ...PAGE, align: "right", color: INK.muted }),
    ),
  );

const brandMark = (doc, size) => ({
  height: size,
  draw(y) {
    doc
      .save()
      .translate(PAGE.x, y)
      .scale(size / 48);
    doc.roundedRect(0, 0, 48, 48, 13).fill(INK.text);
    doc.path("M24 11 L38 35 H10 Z").lineWidth(3).lineJoin("round").stroke("white");
    doc.path("M24 21.5 L29 30 H19 Z").fill("white");
    doc.restore();
  },
});

function headline(doc, { service, business_name, mark }) {
  const column = { x: PAGE.x, width: PAGE.width - AMOUNT_WIDTH };
  const names = stacked(
    text(doc, service, { ...column, size: 16, font: "bold" }),
    text(doc, business_name, { ...column, size: 10.5, color: INK.muted }),
  );
  return stacked(gap(22), beside(names, stacked(gap(5), stamp(doc, mark))), gap(12));
}

function stamp(doc, { label, tone }) {
  const words = label.toUpperCase();
  const look = { font: "bold", size: 12, color: MARK_INKS[tone], align: "center" };
  const width = doc.font(look.font).fontSize(look.size).widthOfString(words) + 28;
  const x = PAGE.x + PAGE.width - width;
  const frame = {
    height: 26,
    draw: (y) => doc.roundedRect(x, y, width, 26, 6).lineWidth(1.5).stroke(look.color),
  };
  return beside(frame, stacked(gap(4.5), text(doc, words, { x, width, ...look })));
}

/** A column cut in two: a label's side, and a value's that ends at the right edge. */
const split = ({ x, width }, valueWidth) => [
  { x, width: width - valueWidth },
  { x: x + width - valueWidth, width: valueWidth, align: "right" },
];

function amountRow(doc, { label, caption, value }, look) {
  const [left, right] = split(PAGE, AMOUNT_WIDTH);
  const words = stacked(
    text(doc, label, { ...left, ...look }),
    text(doc, caption, { ...left, ...CAPTION }),
  );
  return stacked(gap(5), beside(words, text(doc, value, { ...right, ...look })), gap(5));
}

const sectionTitle = (doc, title, column) =>
  stacked(
    gap(14),
    text(doc, title, { ...column, size: 10.5, font: "bold" }),
    gap(3),
    rule(doc, column),
  );

function section(doc, { title, rows }, column) {
  const [left, right] = split(column, FACT_WIDTH);
  const facts = rows.flatMap(({ label, value }) => [
    gap(3),
    beside(text(doc, label, { ...left, color: INK.muted }), text(doc, value, right)),
  ]);
  return stacked(sectionTitle(doc, title, column), ...facts);
}

function inTwoColumns(doc, sections) {
  const blocks = sections.map((each, index) =>
    section(doc, each, { x: PAGE.x + (index % 2) * (HALF + GUTTER), width: HALF }),
  );
  return blocks.flatMap((_, index) => (index % 2 ? [] : beside(...blocks.slice(index, index + 2))));
}
