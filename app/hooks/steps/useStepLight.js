import { useMemo } from "react";

import { createScheme } from "../../../modules/scheme/index.js";
import { traceAtOnce, useTrace } from "../board/useTrace.js";
import { useLightFlight } from "../board/useLightFlight.js";

/**
 * The `scheme` and `rays` for a play's Board, and whether it `isLit` in full. When an answer switches
 * the light on or changes the scheme, the light flies along its rays first.
 */
export function useStepLight({ step, status, setup, scheme: played }) {
  const isOn = setup.light === "on";
  const isDone = status === "done";
  const showsRays = (setup.scheme.overlays.light ?? "rays") === "rays";
  const flies = isDone && isOn && showsRays && (step.light !== "on" || "scheme" in step.reveal);
  const shot = useMemo(
    () => (flies ? { rays: traceAtOnce(setup.scheme.elements) } : null),
    [flies, setup],
  );
  const flight = useLightFlight(shot);
  const isFlying = flies && !flight.landed;
  const { rays } = useTrace(played.elements);

  const scheme = useMemo(() => {
    const { axis, brightness, stretch } = played.overlays;
    const { overlays } = isFlying
      ? createScheme({ overlays: { axis, brightness, stretch } })
      : played;
    // A Board fits itself anew for each id.
    return { ...played, overlays, id: `${step.id} ${isDone}` };
  }, [played, isFlying, step, isDone]);

  if (isFlying) return { scheme, rays: flight.rays, isLit: false };
  return { scheme, rays: isOn ? rays : null, isLit: isOn };
}
