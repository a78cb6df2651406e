import { useMemo, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { createFrame } from "../../../modules/drawing/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import Shapes from "../board/Shapes.jsx";
import useStyles from "./Figure.styles.js";

const UNSCALED = { zoom: 1, cx: 0, cy: 0 };

/** The drawing frame of a view that is given `onLayout`; null until it has a size. */
export function useFigureFrame() {
  const { textScale } = useTheme();
  const [size, setSize] = useState(null);
  const frame = useMemo(
    () =>
      size?.width > 0
        ? createFrame({ ...size, view: UNSCALED, textScale, pixelRatio: PixelRatio.get() })
        : null,
    [size, textScale],
  );
  return { frame, onLayout: (event) => setSize(event.nativeEvent.layout) };
}

/** The dark window in which a plot is drawn. */
export function FigureWindow({ frame, label, size = "plot", children, ...view }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={[styles.window, styles[size]]} {...view}>
      {frame && (
        <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
          {children}
        </Svg>
      )}
    </View>
  );
}

/** `draw(data, frame)` from modules/drawing, at one of the sizes "plot", "low" and "dial". */
export default function Figure({ draw, data, ...window }) {
  const { frame, onLayout } = useFigureFrame();
  const shapes = useMemo(() => frame && draw(data, frame), [draw, data, frame]);
  return (
    <FigureWindow frame={frame} onLayout={onLayout} {...window}>
      <Shapes shapes={shapes} />
    </FigureWindow>
  );
}
