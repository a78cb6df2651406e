import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { withoutNoise } from "../../../modules/basics/index.js";
import { formatNumber } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { Drawn } from "../board/Drawn.jsx";

export const TICK_PITCH = 5;
const TICK_HEIGHTS = { minor: 7, middle: 11, major: 15, needle: 23 };
const TOP = 3;
const FOOT = 3;
const DIGIT_WIDTH = 0.62;

function scaleShapes(value, { step, min, max, suffix, width, theme }) {
  const { colors, sizes, type } = theme;
  const { fontSize } = type.caption;
  const place = (value ?? 0) / step;
  const reach = width / 2 / TICK_PITCH;
  const first = Math.ceil(
    Math.max(place - reach, value === null ? -reach : withoutNoise(min / step)),
  );
  const last = Math.floor(
    Math.min(place + reach, value === null ? reach : withoutNoise(max / step)),
  );
  const ticks = Array.from({ length: last - first + 1 }, (_, i) => first + i);
  const majors = ticks.filter((tick) => tick % 10 === 0);

  const xOf = (tick) => width / 2 + (tick - place) * TICK_PITCH;
  const line = (tick, size) => `M${xOf(tick).toFixed(1)} ${TOP}v${TICK_HEIGHTS[size]}`;
  const labels = majors
    .map((tick) => ({
      tick,
      text: value === null ? "∞" : formatNumber(tick * step) + suffix,
    }))
    .filter(({ tick, text }) => {
      const textWidth = text.length * fontSize * DIGIT_WIDTH;
      const isCrowded = textWidth > 9 * TICK_PITCH && tick % 20 !== 0;
      const isCut = Math.abs(xOf(tick) - width / 2) + textWidth / 2 > width / 2;
      return value === null ? tick === 0 : !isCrowded && !isCut;
    });

  const lines = (d, stroke, style) => ({
    type: "path",
    d: d.join(""),
    stroke,
    cap: "butt",
    ...style,
  });
  const small = ticks.map((tick) => line(tick, tick % 5 === 0 ? "middle" : "minor"));
  const y = sizes.touch - FOOT - fontSize / 2;
  const lettering = { type: "text", y, fontSize, anchor: "middle", fill: colors.faint };
  return [
    lines(small, colors.faint, { strokeOpacity: 0.55 }),
    lines(
      majors.map((tick) => line(tick, "major")),
      colors.muted,
    ),
    lines([line(place, "needle")], colors.accent, { strokeWidth: 2.5 }),
    ...labels.map(({ tick, text }) => ({ ...lettering, x: xOf(tick), text })),
  ];
}

/** The scale, slid so that `value`, or the signal `live`, lies under the needle. All in the shown unit. */
export default function RulerTicks({ value, live, step, min, max, suffix }) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const scale = useMemo(
    () => ({ step, min, max, suffix, width, theme }),
    [step, min, max, suffix, width, theme],
  );
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(e) => setWidth(e.nativeEvent.layout.width)}>
      <Svg width={width} height={theme.sizes.touch}>
        <Drawn draw={scaleShapes} item={value} live={live} frame={scale} />
      </Svg>
    </View>
  );
}
