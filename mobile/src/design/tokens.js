export const colors = {
  page: "#060A13",
  sheet: "#111A30",
  text: "#F4F7FF",
  soft: "#C5CFE8",
  muted: "#93A0C0",
  ink: "#06101F",
  accent: "#22DDF5",
  blue: "#5B8CFF",
  violet: "#B29AFF",
  amber: "#FFB020",
  success: "#3BE0A4",
  danger: "#FF7590",
  border: "#96B2FF29",
  leadingBorder: "#6A8CFF57",
  control: "#FFFFFF0D",
  track: "#2B3A60",
  scrim: "#02040AB8",
};

/** A color's name, seen through: for fills and outlines that take their meaning from it. */
export const tint = (tone, opacity) =>
  colors[tone] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

export const statusTones = {
  open: "accent",
  assigned: "violet",
  en_route: "accent",
  on_site: "success",
  completed: "amber",
  paid: "success",
  cancelled: "danger",
  expired: "soft",
};

export const gradients = {
  page: [colors.page, "#0A1222", "#11152A"],
  bottomFade: ["#11152A00", "#11152A", "#11152A"],
  panel: ["#17223CDB", "#0C1322C7"],
  accent: ["#9D7BFF", colors.blue, colors.accent],
};

export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 36 };
export const gutter = space.lg;
export const radius = { control: 12, panel: 16, leading: 22, round: 999 };
export const touch = { min: 48, main: 56, hero: 72 };
export const tabBarHeight = 68;

export const weights = {
  medium: "Barlow_500Medium",
  semibold: "Barlow_600SemiBold",
  bold: "Barlow_700Bold",
};

const face = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: weights[weight],
});

export const type = {
  amount: face(40, 48, "bold"),
  title: face(28, 34, "bold"),
  price: face(24, 30, "bold"),
  section: face(19, 24, "bold"),
  heading: face(17, 22, "semibold"),
  body: face(16, 22, "medium"),
  label: face(15, 20, "semibold"),
  caption: face(13, 18, "medium"),
  tiny: face(12, 16, "semibold"),
};
