import Slider from "@react-native-community/slider";
import { useState } from "react";
import { Platform } from "react-native";

import useStyles from "./fields.styles.js";
import { TICK_PITCH } from "./RulerTicks.jsx";

// The slider reaches far past the ruler's ends, so that a scrub may run on beyond them.
const TRAVEL_TICKS = 400;
// iOS follows only a touch that lands on the thumb, so there the thumb covers the whole ruler.
const THUMB_SIZE = Platform.select({ ios: 480 });
const TRACK = {
  width: TRAVEL_TICKS * TICK_PITCH + (THUMB_SIZE ?? 0),
  // Android's slider is only as tall as its thumb whatever its style says, and ripples when held.
  ...Platform.select({ android: { transform: [{ scaleY: 3 }], opacity: 0 } }),
};

/**
 * Lies unseen over a ruler and follows a finger. `onSlide` gets its place in ticks, from no zero in
 * particular: only its travel counts, so a touch never makes the value jump.
 */
export default function RulerTrack({ disabled, onStart, onSlide, onEnd, onCancel }) {
  const styles = useStyles();
  const [scrubCount, setScrubCount] = useState(0);
  const finish = (tell) => () => {
    // Only a new slider has its thumb over the ruler again.
    if (THUMB_SIZE) setScrubCount((count) => count + 1);
    tell();
  };
  return (
    <Slider
      key={scrubCount}
      testID="ruler-track"
      disabled={disabled}
      maximumValue={TRAVEL_TICKS}
      value={TRAVEL_TICKS / 2}
      step={1}
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      thumbTintColor="transparent"
      thumbSize={THUMB_SIZE}
      onSlidingStart={onStart}
      onValueChange={onSlide}
      onSlidingComplete={finish(onEnd)}
      onResponderTerminate={finish(onCancel)}
      style={[styles.track, TRACK]}
    />
  );
}
