import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { flightOf } from "../../../modules/puzzles/index.js";
import { MOTION } from "../../theme.js";

/** Sends a shot's light along its path: `{rays, landed}`, with no rays while there is no shot. */
export function useLightFlight(shot) {
  const isInstant = useReducedMotion();
  const [moment, setMoment] = useState(null);

  useEffect(() => {
    if (!shot || isInstant) return undefined;
    const raysAt = flightOf(shot.rays);
    const firedAt = Date.now();
    let request = requestAnimationFrame(function advance() {
      const progress = (Date.now() - firedAt) / MOTION.flightMs;
      setMoment({ shot, rays: raysAt(progress), landed: progress >= 1 });
      if (progress < 1) request = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(request);
  }, [shot, isInstant]);

  if (shot && isInstant) return { rays: shot.rays, landed: true };
  return shot && moment?.shot === shot ? moment : { rays: null, landed: false };
}
