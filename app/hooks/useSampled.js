import { useEffect, useState } from "react";

import { useLatest } from "./useLatest.js";

// About as fast as changing digits can be read.
const SAMPLE_MS = 120;

/** `value`, but while `isRushing` only as it stood a few times a second. */
export function useSampled(value, isRushing) {
  const getValue = useLatest(value);
  const [sample, setSample] = useState(null);

  useEffect(() => {
    if (!isRushing) return undefined;
    const timer = setInterval(() => setSample(getValue()), SAMPLE_MS);
    return () => {
      clearInterval(timer);
      setSample(null);
    };
  }, [isRushing, getValue]);

  return (isRushing && sample) || value;
}
