import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { clamp, roundTo } from "../../../modules/basics/index.js";
import { PALETTES } from "../../../modules/drawing/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { COLORS, COLORS_ON_WHITE, withTextScale } from "../../theme.js";

const GROUNDS = {
  black: { palette: "dark", colors: { ...COLORS, page: PALETTES.dark.ground } },
  white: { palette: "light", colors: COLORS_ON_WHITE },
};

// Whatever its pixels, a wall is seen from the back of a room as a window of this size is at a desk.
const SEEN_SIZE = { width: 600, height: 400 };
const MOST_ENLARGEMENT = 6;
const LABEL_SCALE = 1.15;
const RAY_WEIGHT = 1.6;
// Symbols grow more slowly than words, and so do whole paragraphs, or they would crowd out the light.
const GROWTH = { symbols: 0.55, prose: 0.65 };
const PROSE_PART_OF_WIDTH = 0.38;

/** The themes of a presentation: `near` for the teacher's controls, and `far` for all that the room reads. */
export function useRoomThemes(ground, hasProse) {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  return useMemo(() => {
    const { palette, colors } = GROUNDS[ground];
    const size = Math.min(width / SEEN_SIZE.width, height / SEEN_SIZE.height);
    const enlargement = roundTo(
      clamp(size, 1, MOST_ENLARGEMENT) ** (hasProse ? GROWTH.prose : 1),
      0.05,
    );
    const near = { ...theme, colors };
    const { widths, ...enlarged } = withTextScale(near, Math.max(theme.textScale, enlargement));
    const board = {
      palette,
      textScale: LABEL_SCALE * enlarged.textScale,
      weight: enlargement ** GROWTH.symbols,
      rayWeight: RAY_WEIGHT,
    };
    const lessonPanel = Math.min(widths.lessonPanel, PROSE_PART_OF_WIDTH * width);
    return { near, far: { ...enlarged, widths: { ...widths, lessonPanel }, board } };
  }, [theme, ground, hasProse, width, height]);
}
