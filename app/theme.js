export const COLORS = {
  page: "#000000",
  card: "#111111",
  pressed: "#1a1a1a",
  input: "#222222",
  border: "#252525",
  outline: "#3a3a3a",
  scrim: "rgba(0, 0, 0, 0.72)",
  accent: "#ffaa00",
  onAccent: "#171000",
  accentFill: "rgba(255, 170, 0, 0.11)",
  accentOutline: "rgba(255, 170, 0, 0.48)",
  text: "#f4f4f4",
  prose: "#d0d0d0",
  muted: "#aaaaaa",
  faint: "#909090",
  danger: "#ff6868",
  dangerFill: "#2a1212",
  success: "#63d996",
  successOutline: "rgba(99, 217, 150, 0.48)",
  clear: "transparent",
};

/** For a presentation in a bright room. */
export const COLORS_ON_WHITE = {
  ...COLORS,
  page: "#ffffff",
  card: "#f3f4f6",
  pressed: "#eceef1",
  input: "#e6e8ec",
  border: "#dcdfe4",
  outline: "#bfc4cc",
  accent: "#8a4b00",
  onAccent: "#ffffff",
  accentFill: "rgba(255, 170, 0, 0.16)",
  accentOutline: "rgba(138, 75, 0, 0.48)",
  text: "#14171c",
  prose: "#2b3038",
  muted: "#484f5a",
  faint: "#5a616d",
  danger: "#b3261e",
  dangerFill: "#fdeceb",
  success: "#116b3e",
  successOutline: "rgba(17, 107, 62, 0.48)",
};

export const FONTS = {
  medium: "Inter-Medium",
  italic: "Inter-MediumItalic",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

const INTER_FACES = {
  medium: { fontFamily: FONTS.medium },
  italic: { fontFamily: FONTS.italic },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
};

// Chinese has no italics, and marks its terms in bold.
const SYSTEM_FACES = {
  medium: { fontFamily: "System", fontWeight: "400" },
  italic: { fontFamily: "System", fontWeight: "700" },
  semibold: { fontFamily: "System", fontWeight: "600" },
  bold: { fontFamily: "System", fontWeight: "700" },
};

// Inter lacks these, and the font that stood in for it would have one weight only.
const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;

/** The styles of type that a Language is set in. */
export const facesFor = ({ name }) => (CHINESE_CHARACTER.test(name) ? SYSTEM_FACES : INTER_FACES);

export const MOTION = {
  dissolveMs: 280,
  doubleTapMs: 300,
  flightMs: 700,
  liveNumbersMs: 80,
  noticeMs: 1800,
  readingEveryMs: 100,
  repeatMs: 70,
  // How long each must hold still before the work that waits for it begins.
  pictureRestMs: 60,
  sceneRestMs: 120,
  resizeRestMs: 190,
  viewRestMs: 200,
  fingerRestMs: 400,
  readingRestMs: 700,
};

/** How far, in points, the second tap of a double tap may land from the first. */
export const DOUBLE_TAP_REACH = 28;

/** The corner that the buttons of an iPad's window take, in points. */
export const WINDOW_CONTROLS = { width: 66, height: 44 };

const RADII = {
  dial: 8,
  input: 10,
  tile: 11,
  card: 14,
  frame: 20,
  dialog: 24,
  sheet: 32,
  pill: 999,
};
const SPACE = { hair: 2, xs: 6, sm: 8, md: 10, lg: 12, card: 16, gutter: 18, section: 26 };
const OPACITY = { pressed: 0.82, hovered: 0.9, disabled: 0.4 };

// [size, line height, face]
const TYPE = {
  caption: [12, 16, "medium"],
  detail: [13, 18, "medium"],
  control: [13, 18, "semibold"],
  body: [15, 22, "medium"],
  strong: [15, 20, "semibold"],
  heading: [18, 24, "semibold"],
  title: [26, 32, "bold"],
};

const CONTROL_SIZES = {
  touch: 44,
  button: 50,
  bar: 52,
  row: 58,
  trigger: 76,
  icon: 22,
  smallIcon: 17,
};
const TEXT_WIDTHS = {
  dialog: 360,
  lessonPanel: 360,
  sheet: 460,
  column: 620,
  panel: 280,
  inspector: 304,
  palette: 184,
  tile: 80,
  card: 168,
  sidebar: 168,
  readout: 116,
  tab: 62,
  dial: 76,
  lowPlot: 132,
  plot: 180,
  tallPlot: 220,
};

const SCALES = {
  phone: { text: 1, control: 1 },
  tablet: { text: 1.1, control: 1 },
  desktop: { text: 1.2, control: 1.1 },
};
const LARGE_TEXT = 1.2;

export function formFactorOf({ width, height, hasMouse }) {
  if (width >= (hasMouse ? 1000 : 1400)) return "desktop";
  return Math.min(width, height) >= 600 ? "tablet" : "phone";
}

/** Whether controls stand beside the content rather than under it. */
export const isWide = ({ width, height }) => width >= 740 || (width >= 560 && width > height);

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** A theme whose text, and whatever is as wide as text, has another size. `board` is part of a Board's frame. */
export const withTextScale = (theme, textScale) => ({
  ...theme,
  textScale,
  board: { palette: "dark", textScale, weight: 1 },
  widths: mapValues(TEXT_WIDTHS, (width) => Math.round(width * textScale)),
  type: mapValues(TYPE, ([size, lineHeight, face]) => ({
    ...theme.faces[face],
    fontSize: Math.round(size * textScale),
    lineHeight: Math.round(lineHeight * textScale),
  })),
});

export function createTheme({ formFactor, wide, largeText, faces }) {
  const scale = SCALES[formFactor];
  const theme = {
    formFactor,
    wide,
    colors: COLORS,
    faces,
    radii: RADII,
    space: SPACE,
    opacity: OPACITY,
    sizes: mapValues(CONTROL_SIZES, (size) => Math.round(size * scale.control)),
  };
  return withTextScale(theme, scale.text * (largeText ? LARGE_TEXT : 1));
}
