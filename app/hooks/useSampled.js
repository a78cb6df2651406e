import { useEffect, useState } from "react";

import { useLatest } from "./useLatest.js";

// At 60 frames a second, about as fast as changing digits can be read.
const FRAMES_PER_SAMPLE = 8;

/**
 * `value`, but while `isRushing` only as it stood every few frames, so that a slow device spends no
 * greater part of its time on it. Two users keep out of each other's frames by their `turn`, 0 or 1.
 */
export function useSampled(value, isRushing, turn) {
  const getValue = useLatest(value);
  const [sample, setSample] = useState(null);

  useEffect(() => {
    if (!isRushing) return undefined;
    let frames = (turn * FRAMES_PER_SAMPLE) / 2;
    let request = requestAnimationFrame(function onFrame() {
      if (++frames % FRAMES_PER_SAMPLE === 0) setSample(getValue());
      request = requestAnimationFrame(onFrame);
    });
    return () => cancelAnimationFrame(request);
  }, [isRushing, getValue, turn]);

  if (isRushing !== (sample !== null)) setSample(isRushing ? value : null);
  return sample ?? value;
}
