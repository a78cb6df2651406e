import { headingDeg, roundToDecimals, sumOf } from "../basics/index.js";
import { ENDED, traceInSlices } from "../engine/index.js";
import { isSource } from "../kinds/index.js";
import { findProblem, sendsBundle, takesReadings } from "../scheme/index.js";
import { findBundles, waistOf } from "./bundles.js";
import { firstSource } from "./foci.js";
import { lensReport } from "./lensReport.js";
import { across, along, axisOf, pointOn } from "./axes.js";

/** A focus that gathers less than this part of what the best one does is made by stray rays. */
const STRAY_BELOW = 0.2;
const FACING_ABOVE = Math.SQRT1_2;
const DECIMALS = 4;
const SEGMENTS_PER_SLICE = 64;

function* lastWaist(elements, source) {
  const optics = elements
    .filter((element) => !isSource(element) && !takesReadings(element))
    .map((element) => ({ ...element, props: { ...element.props, coated: true } }));
  const rays = yield* traceInSlices([source, ...optics], SEGMENTS_PER_SLICE);
  const foci = findBundles(rays, () => true).flatMap(({ parent, segments }) => {
    const waist = parent && waistOf(rays, segments);
    const runsOn = segments.every((i) => rays.ended[i] === ENDED.ESCAPED);
    if (!waist || waist.fromStartMm <= 0 || (waist.toEndMm < 0 && !runsOn)) return [];
    return [{ ...waist, share: sumOf(segments, (i) => rays.share[i]) }];
  });
  const most = Math.max(...foci.map(({ share }) => share));
  return foci.filter(({ share }) => share >= STRAY_BELOW * most).at(-1) ?? null;
}

/** A single ray has no focus of its own, so the lenses' focal point stands in. */
function focalPoint(elements) {
  const { bflMm, foci, axis } = lensReport(elements);
  return bflMm > 0 && bflMm < Infinity ? { point: foci[1], axis } : null;
}

/**
 * A screen or detector moved to where the first source's light makes its smallest spot, or null if
 * that light has no real focus. It slides along its own axis if that catches the light, and is
 * otherwise set square across the beam. It yields as it works.
 */
export function* findBestFocus(elements, screen) {
  const source = firstSource(elements);
  if (!source) return null;
  const focus = sendsBundle(source) ? yield* lastWaist(elements, source) : focalPoint(elements);
  if (!focus) return null;

  const own = axisOf(screen);
  const catches =
    Math.abs(own.cos * focus.axis.cos + own.sin * focus.axis.sin) > FACING_ABOVE &&
    Math.abs(across(own, ...focus.point)) < screen.props.lengthMm / 2;
  const [x, y] = catches ? pointOn(own, along(own, ...focus.point)) : focus.point;
  const heading = roundToDecimals(headingDeg([0, 0], [focus.axis.cos, focus.axis.sin]), DECIMALS);
  const moved = {
    ...screen,
    x: roundToDecimals(x, DECIMALS),
    y: roundToDecimals(y, DECIMALS),
    angleDeg: catches ? screen.angleDeg : heading,
  };
  return findProblem(moved) ? null : moved;
}
