// Draws the app's icons from its mark. Run `node dev/draw-icons.js` after changing either.
import sharp from "sharp";

import { inRepo } from "./expo.js";

const SIZE = 1024;
const INK = "#06101F";

const tile = (cornerRadius) => `
  <linearGradient id="accent">
    <stop stop-color="#9D7BFF"/>
    <stop stop-color="#5B8CFF" offset="0.5"/>
    <stop stop-color="#22DDF5" offset="1"/>
  </linearGradient>
  <rect width="48" height="48" rx="${cornerRadius}" fill="url(#accent)"/>`;

const triangles = (color, scale = 1) => `
  <g stroke="${color}" stroke-linejoin="round" transform="translate(24 24) scale(${scale}) translate(-24 -24)">
    <path d="M24 11 38 35H10Z" fill="none" stroke-width="3"/>
    <path d="m24 21.5 5 8.5H19Z" fill="${color}"/>
  </g>`;

const draw = (shapes, size = SIZE) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">${shapes}</svg>`,
    ),
  );

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  icon: draw(tile(0) + triangles(INK)).removeAlpha(),
  "icon-background": draw(tile(0)),
  // Android's launchers can crop all but a circle of 61% of the width.
  "icon-foreground": draw(triangles(INK, 0.64)),
  "notification-icon": draw(triangles("white", 1.4), 96),
  splash: draw(tile(13.5) + triangles(INK), SIZE / 2),
};

for (const [name, picture] of Object.entries(pictures)) {
  await picture.png({ compressionLevel: 9 }).toFile(inRepo(`mobile/assets/${name}.png`));
}
