import sharp from "sharp";

/** A drawing of an insurance certificate, as a JPEG. `fields` maps each label to its value. */
export function drawCertificate(fields) {
  const rows = Object.entries(fields).map(
    ([label, value], index) => `<g transform="translate(130 ${130 + index * 82})">
      <rect width="540" height="82" fill="none" stroke="#8a93a3" stroke-width="2"/>
      <text x="16" y="28" font-size="17" fill="#5b6474">${label}</text>
      <text x="16" y="62" font-size="26" fill="#1d2433">${value}</text>
    </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="500" font-family="sans-serif">
    <rect width="800" height="500" fill="#3b3f4a"/>
    <g transform="rotate(-1.5 400 250)">
      <rect x="100" y="30" width="600" height="520" fill="#e3e6ec"/>
      <text x="400" y="94" font-size="25" font-weight="bold" text-anchor="middle" fill="#1d2433">Certificate of Liability Insurance</text>
      ${rows.join("")}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
