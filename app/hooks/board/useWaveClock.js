import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useFrameCallback, useReducedMotion } from "react-native-reanimated";

import { steppedPhase, WAVE_PERIOD_MS } from "../../../modules/drawing/index.js";

/** Moves `phase` on while the waves play and their screen is in front. Under reduced motion they start paused. */
export function useWaveClock(phase) {
  const [isPlaying, setPlaying] = useState(!useReducedMotion());
  const isRunning = useIsFocused() && isPlaying;
  const frames = useFrameCallback(({ timeSincePreviousFrame }) => {
    phase.set(phase.get() + (timeSincePreviousFrame ?? 0) / WAVE_PERIOD_MS);
  }, false);
  useEffect(() => frames.setActive(isRunning), [frames, isRunning]);

  function step() {
    frames.setActive(false);
    setPlaying(false);
    phase.set(steppedPhase(phase.get()));
  }
  return { isPlaying, toggle: () => setPlaying(!isPlaying), step };
}
