import { colors, gradients, tint } from "@fourways/mobile/design/tokens";
import Color from "color";

const MIN_CONTRAST = 4.5;
const TEXT_TONES = ["text", "soft", "muted", "accent", "violet", "amber", "success", "danger"];
// The strongest tint behind a pill, chip, notice or tab.
const MAX_TINT_OPACITY = 0.16;

/** Alpha-composites `layers`, bottom first, into one opaque color. */
const compositeLayers = (layers) =>
  layers
    .map((layer) => Color(layer))
    .reduce((lower, upper) => lower.mix(upper.alpha(1), upper.alpha()));

const getContrast = (tone, layers) => Color(colors[tone]).contrast(compositeLayers(layers));

// A panel on a sheet is the lightest surface.
const PANEL_LAYERS = [colors.sheet, gradients.panel[0]];

test.each(TEXT_TONES)("%s text has enough contrast on a control", (tone) => {
  expect(getContrast(tone, [...PANEL_LAYERS, colors.control])).toBeGreaterThan(MIN_CONTRAST);
});

test.each(TEXT_TONES)("%s text has enough contrast on its own tint", (tone) => {
  const layers = [...PANEL_LAYERS, tint(tone, MAX_TINT_OPACITY)];
  expect(getContrast(tone, layers)).toBeGreaterThan(MIN_CONTRAST);
});

test.each([...gradients.accent, colors.amber, colors.violet])(
  "ink text has enough contrast on the fill %s",
  (fill) => {
    expect(getContrast("ink", [fill])).toBeGreaterThan(MIN_CONTRAST);
  },
);
