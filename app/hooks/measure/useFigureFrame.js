import { useMemo, useState } from "react";
import { PixelRatio } from "react-native";
import { createFrame } from "../../../modules/drawing/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";

const UNSCALED = { zoom: 1, cx: 0, cy: 0 };

/** The drawing frame of a view that is given `onLayout`; null until it has a size. */
export function useFigureFrame() {
  const {
    textScale,
    board: { palette },
  } = useTheme();
  const [size, setSize] = useState(null);
  const frame = useMemo(
    () =>
      size?.width > 0
        ? createFrame({ ...size, view: UNSCALED, palette, textScale, pixelRatio: PixelRatio.get() })
        : null,
    [size, palette, textScale],
  );
  return { frame, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
