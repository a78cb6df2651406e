import { memo, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { MOTION } from "../../theme.js";
import { Drawn } from "./Drawn.jsx";
import Shapes from "./Shapes.jsx";
import { Layer } from "./Stage.jsx";

const Rays = ({ picture, testID }) => (
  <Layer frame={picture.frame} isCostly={Boolean(picture.rays)} testID={testID}>
    <Shapes shapes={picture.shapes} />
  </Layer>
);

/** The full picture of a heavy scene dissolves in over its sketch. */
function RefinedRays({ picture }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION.dissolveMs })), [progress]);
  const coming = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const going = useAnimatedStyle(() => ({ opacity: 1 - progress.get() ** 2 }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, going]}>
        {picture.sketch && <Rays picture={picture.sketch} />}
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, coming]}>
        <Rays picture={picture} testID="board-rays" />
      </Animated.View>
    </>
  );
}

const raysIn = ({ rays }) => rays;

/** Those of the signal `light`, from useMovingLight. */
export const MovingRays = ({ light, frame }) => (
  <Layer frame={frame} testID="board-rays">
    <Drawn draw={raysIn} live={light} />
  </Layer>
);

/** A `picture` from useRayPicture. */
export const StillRays = memo(function StillRays({ picture }) {
  return picture.rays ? (
    <RefinedRays picture={picture} />
  ) : (
    <Rays picture={picture} testID="board-rays" />
  );
});
