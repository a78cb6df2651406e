import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";

import { withoutNoise } from "../../../modules/basics/index.js";
import { formatNumber } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";

export const TICK_PITCH = 5;
const TICK_HEIGHTS = { minor: 7, middle: 11, major: 15, needle: 23 };
const TOP = 3;
const DIGIT_WIDTH = 0.62;

/** The scale, slid so that `value` lies under the needle. Both numbers are in the shown unit. */
export default function RulerTicks({ value, step, min, max, suffix }) {
  const { colors, sizes, type } = useTheme();
  const [width, setWidth] = useState(0);
  const { fontFamily, fontSize } = type.caption;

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

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(e) => setWidth(e.nativeEvent.layout.width)}>
      <Svg width={width} height={sizes.touch}>
        <Path
          d={ticks.map((tick) => line(tick, tick % 5 === 0 ? "middle" : "minor")).join("")}
          stroke={colors.faint}
          strokeOpacity={0.55}
        />
        <Path d={majors.map((tick) => line(tick, "major")).join("")} stroke={colors.muted} />
        {labels.map(({ tick, text }) => (
          <Text
            key={tick}
            x={xOf(tick)}
            y={sizes.touch - 5}
            textAnchor="middle"
            fill={colors.faint}
            fontFamily={fontFamily}
            fontSize={fontSize}
          >
            {text}
          </Text>
        ))}
        <Path d={line(place, "needle")} stroke={colors.accent} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
