import sharp from "sharp";

const lugs = Array.from(
  { length: 10 },
  (_, lug) => `<circle cy="-42" r="5" fill="#555c66" transform="rotate(${lug * 36})"/>`,
);
const rim = (x, y) => `<g transform="translate(${x} ${y})">
  <circle r="72" fill="#d5d9de"/><circle r="58" fill="#aab0b8"/>${lugs.join("")}<circle r="24" fill="#3b4048"/>
</g>`;

const SCENE = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 800 600">
  <rect width="800" height="600" fill="#7f9468"/>
  <rect y="400" width="800" height="200" fill="#5c6068"/>
  <rect y="556" width="800" height="14" fill="#e8e8e0"/>
  <ellipse cx="400" cy="500" rx="380" ry="22" fill="#34373d"/>
  <rect width="760" height="210" fill="#e9edf1"/>
  <path d="M0 50h760M0 100h760M0 150h760" stroke="#c9d0d8" stroke-width="4"/>
  <path d="M0 194h760" stroke="#d2342b" stroke-width="14" stroke-dasharray="60 60"/>
  <path d="M0 210h740v190h-16V270H0Z" fill="#23262b"/>
  <circle cx="255" cy="375" r="125" fill="#17181b"/>${rim(255, 375)}
  <path d="M410 400a125 125 0 0 1 170-116l22 30 34-14-6 40 44 10-30 30 26 36 40 74-70-8-24 20H420l-34-10 30-34Z" fill="#17181b"/>${rim(535, 408)}
  <path d="m590 528 70-12 60 14-52 16ZM330 530l46-8 14 14-44 8Z" fill="#17181b"/>
</svg>`;

/** A drawing of a trailer's shredded tire, as a JPEG. */
export const drawBlowout = () => sharp(Buffer.from(SCENE)).jpeg().toBuffer();
