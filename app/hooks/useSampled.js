import { useEffect, useState } from "react";

import { MOTION } from "../theme.js";
import { useLatest } from "./useLatest.js";

/** `value`, but while `isRushing` only as it stood a few times a second. */
export function useSampled(value, isRushing) {
  const getValue = useLatest(value);
  const [sample, setSample] = useState(null);

  useEffect(() => {
    if (!isRushing) return undefined;
    const timer = setInterval(() => setSample(getValue()), MOTION.digitsMs);
    return () => {
      clearInterval(timer);
      setSample(null);
    };
  }, [isRushing, getValue]);

  return (isRushing && sample) || value;
}
