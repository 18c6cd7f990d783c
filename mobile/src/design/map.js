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
};

const SERVICE_AREA_STYLE = { stroke: tint("accent", 0.7), fill: tint("accent", 0.07) };
const ROUGH_AREA_STYLE = { stroke: colors.amber, fill: tint("amber", 0.14), dashPattern: [5, 4] };

export const getCircleStyle = ({ isRough }) => (isRough ? ROUGH_AREA_STYLE : SERVICE_AREA_STYLE);

export const MARKER_SIZE = 52;
export const MARKER_CAPTION_SIZE = { width: 180, height: 26 };
