import "@fontsource/barlow/500.css";
import "@fontsource/barlow/600.css";
import "@fontsource/barlow/700.css";
import "./styles/base.css";
import "./styles/controls.css";
import "./styles/surfaces.css";

import { colors, gradients, radius, space, touch, type } from "@fourways/mobile/design/tokens";

/** A CSS font for one of the phone's text styles, whose `fontFamily` names the weight. */
export const toCssFont = ({ fontFamily, fontSize, lineHeight = fontSize }) =>
  `${fontFamily.match(/\d+/)[0]} ${fontSize / 16}rem/${lineHeight / fontSize} Barlow, system-ui, sans-serif`;

const toPixels = (points) => `${points}px`;

const TOKEN_GROUPS = [
  ["color", colors, String],
  ["gradient", gradients, (stops) => stops.join(", ")],
  ["space", space, toPixels],
  ["radius", radius, toPixels],
  ["touch", touch, toPixels],
  ["type", type, toCssFont],
];

/** Defines each of the phone's tokens as a CSS custom property, such as `--color-accent`. */
export function applyTheme() {
  for (const [prefix, tokens, toCss] of TOKEN_GROUPS) {
    for (const [name, value] of Object.entries(tokens)) {
      document.documentElement.style.setProperty(`--${prefix}-${name}`, toCss(value));
    }
  }
}
