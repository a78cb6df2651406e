import { TRACE_LIMITS } from "../constants.js";
import { findNextStep, finishStep } from "../optics/curving.js";

/**
 * Takes the run's hit to the end of its ray's whole curve in a graded medium. The ray stays at its
 * start, with the direction that it has at the end. Returns `{bends, lengthMm, pathMm}`.
 */
export function followCurve(run) {
  const { ray, hit, curveStep } = run;
  const { x, y, surface } = ray;
  const curve = { bends: [], lengthMm: 0, pathMm: 0 };
  for (;;) {
    findNextStep(run, ray, hit);
    finishStep(run, ray, hit);
    curve.lengthMm += curveStep.chordMm;
    curve.pathMm += curveStep.pathMm;
    const goesOn = hit.surface === null && ray.medium.isGraded;
    if (!goesOn || curve.bends.length === TRACE_LIMITS.curveSteps) break;
    curve.bends.push([hit.x, hit.y]);
  }
  Object.assign(ray, { x, y, surface });
  return curve;
}
