import { distance, memoized, midpoint, sumOf, toLocal } from "../../basics/index.js";
import { createTracer, endsOf } from "../../engine/index.js";
import { gradedIndex, isBirefringent, isGraded } from "../../kinds/index.js";
import { indexAt } from "../../materials/index.js";
import { pathFrom, pathTo } from "../paths.js";
import { focusingPathMm } from "./focusing.js";

const LIGHT_SPEED_M_PER_S = 299_792_458;

const tracerOf = memoized(({ elements }) => createTracer(elements));

/** The optical path for each millimetre of a segment. In a crystal it depends on the ray. */
function indexAlong(rays, i) {
  const body = rays.elements[rays.medium[i]];
  if (!body) return 1;
  const [from, to] = endsOf(rays, i);
  const [x, y] = midpoint(from, to);
  const wavelengthNm = rays.wavelengthNm[i];
  if (isBirefringent(body)) {
    const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
    const ray = {
      x,
      y,
      dx: Math.cos(heading),
      dy: Math.sin(heading),
      wavelengthNm,
      s1: rays.s1[i],
    };
    return tracerOf(rays).first({ ...ray, medium: rays.medium[i] }, false)[0].index;
  }
  const index = indexAt(body.props, wavelengthNm);
  if (!isGraded(body)) return index;
  const [u, v] = toLocal(body, [x, y]);
  return gradedIndex(body.props, index, body.props.shape === "disc" ? Math.hypot(u, v) : v);
}

/**
 * A segment's light as a wave: its `speedMPerS`, `frequencyHz` and `wavelengthNm` in its medium, and
 * the `opticalPathMm` from the source to `pathEnd`. That is the element which the ray meets next, or
 * the one that it met last if it leaves the bench, or null if it meets none.
 */
export function describeWave(rays, i) {
  const index = indexAlong(rays, i);
  const endsOnElement = (k) => rays.element[k] >= 0;
  const last = pathFrom(rays, i).find(endsOnElement) ?? pathTo(rays, i).findLast(endsOnElement);
  return {
    speedMPerS: LIGHT_SPEED_M_PER_S / index,
    frequencyHz: LIGHT_SPEED_M_PER_S / (rays.wavelengthNm[i] * 1e-9),
    wavelengthNm: rays.wavelengthNm[i] / index,
    opticalPathMm: sumOf(
      pathTo(rays, last),
      (k) => indexAlong(rays, k) * (focusingPathMm(rays, k) + distance(...endsOf(rays, k))),
    ),
    pathEnd: rays.elements[rays.element[last]] ?? null,
  };
}
