import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useFigureFrame } from "../../hooks/measure/useFigureFrame.js";
import Shapes from "../board/Shapes.jsx";
import useStyles from "./measure.styles.js";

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

/** `draw(data, frame)` from modules/drawing, at one of the sizes "plot", "full", "tall", "low" and "dial". */
export default function Figure({ draw, data, ...window }) {
  const { frame, onLayout } = useFigureFrame();
  const shapes = useMemo(() => frame && draw(data, frame), [draw, data, frame]);
  return (
    <FigureWindow frame={frame} onLayout={onLayout} {...window}>
      <Shapes shapes={shapes} />
    </FigureWindow>
  );
}
