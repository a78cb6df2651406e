import { createContext, useContext, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";

import styles from "./Stage.styles.js";

// A layer is drawn for one view while the finger may already be at another. Each layer is moved
// from its own view to a common one, in the same commit as its drawing, and the stage from that
// view to the live one, by Reanimated. So the two never have to agree on a moment, and nothing jumps.

const CommonView = createContext(null);

function transformBetween(from, to) {
  "worklet";
  return [
    { translateX: (from.cx - to.cx) * to.zoom },
    { translateY: (to.cy - from.cy) * to.zoom },
    { scale: to.zoom / from.zoom },
  ];
}

export function Stage({ frame, liveView, children }) {
  const [common] = useState({ zoom: frame.zoom, cx: frame.cx, cy: frame.cy });
  const following = useAnimatedStyle(() => ({
    transform: transformBetween(common, liveView.get() ?? common),
  }));
  return (
    <Animated.View style={[styles.sheet, { width: frame.width, height: frame.height }, following]}>
      <CommonView value={common}>{children}</CommonView>
    </Animated.View>
  );
}

export function Layer({ frame, isCostly, testID, children }) {
  const { width, height } = frame;
  const transform = transformBetween(frame, useContext(CommonView));
  return (
    <View
      style={[
        styles.layer,
        isCostly && styles.costly,
        { marginLeft: -width / 2, marginTop: -height / 2, width, height, transform },
      ]}
    >
      <Svg width={width} height={height} testID={testID}>
        {children}
      </Svg>
    </View>
  );
}
