// The continuous light of a source element.
import { RADIANS_PER_DEGREE } from "../../basics/index.js";
import { startOnSource } from "../../engine/index.js";
import { isExtendedSource } from "../../kinds/index.js";
import { evenPlaces, Family } from "../tubes/Family.js";

const WIDEST_TUBE_DEG = 45;
// An extended source that is wider than its spread at this distance is sliced by direction.
const BENCH_MM = 100;

export const isWide = (element) =>
  isExtendedSource(element) && element.props.beamWidthMm * element.props.spreadDeg > 0;

export function startOf(element, wavelengthNm, across, turn, isLoneRay) {
  const { x, y, dx, dy, s1, s2, s3 } = startOnSource(element, across - 0.5, turn - 0.5);
  return { x, y, dx, dy, s1, s2, s3, wavelengthNm, isLoneRay };
}

/**
 * The one `family` of any other source, the `places` of its first rays, and its middle `start`. If
 * it `mayUseEdges`, a parallel beam among flat surfaces starts as only two rays.
 */
export function familyOf(layout, element, wavelengthNm, intervals, mayUseEdges = false) {
  const { beamWidthMm, spreadDeg } = element.props;
  const isLoneRay = beamWidthMm === 0 && spreadDeg === 0;
  const spread = spreadDeg * RADIANS_PER_DEGREE;
  const startAt = (t) => startOf(element, wavelengthNm, t, t, isLoneRay);
  // Rays that lean outward from a straight line cross its wavefronts, which are curved.
  const pathAt = (t) =>
    (family.legsAt(0.5)[0].segment.index * beamWidthMm * (1 - Math.cos((t - 0.5) * spread))) /
    spread;
  const startsAsEdges = mayUseEdges && spreadDeg === 0 && layout.isFlat;
  const family = Family.ofStarts(
    layout,
    startAt,
    beamWidthMm * spread > 0 ? { pathAt } : { startsAsEdges },
  );
  const places = isLoneRay
    ? [0, 1].map((share) => ({ t: 0.5, share }))
    : evenPlaces(startsAsEdges ? 1 : Math.max(intervals, Math.ceil(spreadDeg / WIDEST_TUBE_DEG)));
  return { family, places, start: startAt(0.5) };
}

/** An extended source as a WideLight's `startsAt` and `leadAt`: points of a lamp, or beams of the Sun. */
export function slicesOf(element, wavelengthNm) {
  const { beamWidthMm, spreadDeg } = element.props;
  const spread = spreadDeg * RADIANS_PER_DEGREE;
  const start = (across, turn) => startOf(element, wavelengthNm, across, turn, false);
  if (beamWidthMm < spread * BENCH_MM || spreadDeg > WIDEST_TUBE_DEG) {
    return { startsAt: (a) => (t) => start(a, t) };
  }
  return {
    startsAt: (a) => (t) => start(t, a),
    leadAt: (a, t) => (t - 0.5) * beamWidthMm * Math.sin((a - 0.5) * spread),
  };
}

/** A Jones matrix whose columns, which do not interfere, add up to a Start's polarization. */
export function fieldOfStart({ s1, s2, s3 }) {
  const mixed = Math.sqrt(Math.max(0, 1 - s1 * s1 - s2 * s2 - s3 * s3));
  const scale = 1 / (2 * Math.sqrt(1 + mixed));
  const re = s2 * scale;
  const im = s3 * scale;
  return [(1 + s1 + mixed) * scale, 0, re, -im, re, im, (1 - s1 + mixed) * scale, 0];
}
