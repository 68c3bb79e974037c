const light = {
  background: "#FCF8FB",
  foreground: "#12020F",
  card: "#FFFFFF",
  muted: "#EDE6EF",
  onMuted: "#68596E",
  border: "#E6DFE5",
  shadow: "#12020F1A",
  inputBorder: "#93808F",
  primary: "#FE7BE2",
  onPrimary: "#470038",
  secondary: "#D97BFE",
  onSecondary: "#330047",
  accent: "#FE7BA0",
  onAccent: "#470014",
  link: "#B7018F",
  destructive: "#B41708",
  onDestructive: "#FEF2F0",
  scrim: "#000000B3",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: "#040103",
  foreground: "#F8F6F8",
  card: "#130A11",
  muted: "#231925",
  onMuted: "#A091A6",
  border: "#30262D",
  shadow: "#00000000",
  inputBorder: "#746370",
  link: "#FE7BE2",
  destructive: "#F64C3C",
  onDestructive: "#310602",
};

/** White on black in either scheme, so the whole kit works on the stage too. */
const stage: Colors = {
  background: "#000000",
  foreground: "#FFFFFF",
  card: "#000000",
  muted: "#262626",
  onMuted: "#B3B3B3",
  border: "#737373",
  shadow: "#00000000",
  inputBorder: "#8C8C8C",
  primary: "#FFFFFF",
  onPrimary: "#000000",
  secondary: "#262626",
  onSecondary: "#FFFFFF",
  accent: "#595959",
  onAccent: "#FFFFFF",
  link: "#FFFFFF",
  destructive: "#FFFFFF",
  onDestructive: "#000000",
  scrim: "#000000D9",
};

export const PALETTES = { light, dark, stage };

export const OVERRUN_COLOR = "#FFB000";
export const BREAK_COLOR = "#7FD4FF";
export const PAUSED_COLOR = "#808080";

export const FONT_NAMES = {
  regular: "DMSans-Regular",
  strong: "DMSans-SemiBold",
  mono: "IBMPlexMono-Medium",
};

/** A phone finds a sans-serif for other scripts by itself. A browser needs telling. */
const FALLBACK = process.env.EXPO_OS === "web" ? ", system-ui, sans-serif" : "";

export const FONTS = {
  regular: FONT_NAMES.regular + FALLBACK,
  strong: FONT_NAMES.strong + FALLBACK,
  mono: FONT_NAMES.mono + FALLBACK,
};

export const RADII = { small: 6, medium: 8, large: 12, pill: 999 };

export const TOUCH_SIZE = 48;
export const GUTTER = 16;
export const COLUMN_WIDTH = 672;
