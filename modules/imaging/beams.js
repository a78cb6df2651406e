// A source as a round beam: its width and its spread are turned about its heading.
import { axisOf, RADIANS_PER_DEGREE } from "../basics/index.js";
import { isExtendedSource } from "../kinds/index.js";
import { findPupil, Pupil } from "./rays/Pupil.js";
import { sunflower } from "./rays/starts.js";

const { asin, hypot, min, sin, cos } = Math;

/** An extended source that is wider than its spread at this distance is cut into parallel beams. */
const BENCH_MM = 100;
/** A stop is aimed at only if it passes less than this part of the source's light. */
const WORTH_AIMING = 0.1;
const SLACK = 1.15;

export const isLoneRay = ({ props }) => props.beamWidthMm === 0 && props.spreadDeg === 0;

/** A single ray is shown as a beam 1 mm wide. */
export const widened = (light) =>
  isLoneRay(light) ? { ...light, props: { ...light.props, beamWidthMm: 1 } } : light;

/** Equal areas of the unit disc are equal solid angles. */
const angleAt = (radius, spread) => 2 * asin(min(1, radius * sin(spread / 4)));

/** `(ray, v, z, a, b)` sets a ray going from a point of the width's disc, toward one of the spread's. */
function emitterOf(light) {
  const place = axisOf(light);
  const [halfMm, spread] = [
    light.props.beamWidthMm / 2,
    light.props.spreadDeg * RADIANS_PER_DEGREE,
  ];
  return (ray, v, z, a, b) => {
    const radius = Math.sqrt(a * a + b * b);
    const angle = angleAt(radius, spread);
    const [onward, aside] = [cos(angle), radius > 0 ? sin(angle) / radius : 0];
    ray.set(
      place.x - v * halfMm * place.sin,
      place.y + v * halfMm * place.cos,
      z * halfMm,
      onward * place.cos - aside * a * place.sin,
      onward * place.sin + aside * a * place.cos,
      aside * b,
    );
  };
}

/** Starts that share a plain source's power equally, each evenly over its unit disc. */
function startsOf(light, slices) {
  const emit = emitterOf(light);
  const { beamWidthMm, spreadDeg } = light.props;
  if (!isExtendedSource(light) || beamWidthMm * spreadDeg === 0) {
    return [(ray, a, b) => emit(ray, a, b, a, b)];
  }
  const points = sunflower(slices);
  const isLamp = beamWidthMm < spreadDeg * RADIANS_PER_DEGREE * BENCH_MM;
  return Array.from({ length: slices }, (_, i) => {
    const [p, q] = points.subarray(2 * i);
    return isLamp ? (ray, a, b) => emit(ray, p, q, a, b) : (ray, a, b) => emit(ray, a, b, p, q);
  });
}

/**
 * The part of a source's light that may get along a path.
 * @typedef {object} Beam
 * @property {Pupil} pupil
 * @property {number} share  of the source's power, if every ray of the pupil were the source's
 */

/** @returns {Beam[]} one, or several `slices` of an extended source. `place` is a pilot's that passes */
export function beamsOf(light, place, path, tuning, { slices = 1, mayStop } = {}) {
  const spread = light.props.spreadDeg * RADIANS_PER_DEGREE;
  const known = spread > 0 ? sin((place * spread) / 2) / sin(spread / 4) : 2 * place;
  const starts = startsOf(light, slices);
  return starts.map((start) => {
    const aimed = isLoneRay(light) ? null : findPupil(path, tuning, start, known, mayStop);
    const isNarrow = aimed?.area < WORTH_AIMING * Math.PI;
    const pupil = isNarrow ? aimed : new Pupil(path, start);
    if (isNarrow) for (const axis of ["ax", "ay", "bx", "by"]) pupil[axis] *= SLACK;
    return { pupil, share: pupil.area / Math.PI / starts.length };
  });
}

/** Whether the ray at a point of a Beam's pupil is one that its source sends. */
export const isSent = ({ a, b, ax, ay, bx, by }, x, y) =>
  hypot(a + ax * x + ay * y, b + bx * x + by * y) <= 1;
