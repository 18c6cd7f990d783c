import { colors, tint } from "./tokens.js";

export const mapColors = {
  land: "#0D1729",
  water: "#060C19",
  county: "#2A3B63",
  state: "#55608F",
  street: "#26375E",
  highway: "#354C85",
  interstate: "#4F78DE",
  label: colors.muted,
  circleEdge: tint("accent", 0.7),
  circleFill: tint("accent", 0.07),
};

export const MARKER_SIZE = 52;
