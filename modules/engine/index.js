// The ray tracer.
// Millimetres and degrees; docs/reference/physics.md has the model.
//
// TRACING
//   trace(elements) → {segments, hits, power, pruned, thinned}, with one object per segment
//   traceRays(elements, {budget}) → rays, the same light in flat buffers, in at most `budget` segments
//   traceInSlices(elements, segmentsPerSlice, {budget}) → a generator that pauses, then returns rays
//
//   `rays` holds `count`, and one read-only typed array of that length for each of:
//     x1, y1, x2, y2   the segment; an escaping one ends a finite way beyond the scene
//     wavelengthNm
//     intensity        at its start; a ray is launched at 1
//     share, endShare  the power that it carries at its start and at its end
//     truncated        the share that could not go on from it, for the bounce limit or the budget
//     s1, s2, s3       Stokes parameters over intensity: s1 = 1 lies in the board, −1 stands out of it
//     parent           the segment that it came from, always an earlier one; −1 from a source
//     source           index in `elements` of the source of its light
//     medium           index in `elements` of the body that it runs through; −1 in air
//     element          index in `elements` of what it ends on; −1 when it escapes
//     surface          which face it ends on, as a number for this trace only; −1 when it escapes
//     began            a BEGAN value: EMITTED, TRANSMITTED, REFLECTED, DIFFRACTED, FLUORESCED,
//                      SCATTERED (by a haze), DIFFUSED (by a rough mirror)
//     ended            an ENDED value: ESCAPED, FACE, SHEET (mirror, filter…), ABSORBED, DETECTED,
//                      BENT (one step of a curve in a graded medium, which ends on nothing)
//     wave             a WAVE value: ORDINARY, EXTRAORDINARY, or ISOTROPIC for both as one ray
//   and beside them:
//     hits             [{elementId, intensity}] for each screen and detector, in the unit of sources' `power`
//     power            {emitted, absorbed, escaped, dropped, truncated}
//     pruned, thinned  whether the budget cost it dim branches, or rays of its sources and fans
//     elements         the list that was traced
//   A ray of a glow or of fringes has its whole fan's intensity, so weigh those by `share`.
//
//   startOf(rays, i), endOf(rays, i) → [x, y];  endsOf(rays, i) → both
//   startsFringes(rays, i) → whether it leaves a slit as a ray of fringes, and not as a grating's order
//   startsGlow(rays, i) → whether a dye, a haze or a rough mirror sends it, as one of many directions
//   describeFace(rays, i) → what segment i meets at its end, or null when that is nothing:
//     {x, y, normal: [x, y] toward the light, isInterface, incidenceDeg, refractionDeg (null when
//      nothing refracts), n1, n2, Rs, Rp (null unless it is an interface), stokes as it arrives}
//     Into a crystal it describes the p wave of light that is mostly p, and else the s wave.
//   polarizationOf(s1, s2, s3) → {angleDeg, ellipticityDeg, degree}
//
// SINGLE RAYS, with phase, for instruments that choose their own
//   createTracer(elements) → {sources, surfaces, first, next, launch}; trees/createTracer.js has each
//   startOnSource(element, across, turn) → one of a source's rays, which still needs a `wavelengthNm`
//
// OBJECTS aim their own rays; docs/reference/definitions.md says how. A tracer's `sources` hold their light.
//   lightOf(source, elements), footLightOf(…) → the plain source that shines as its tip or foot does
//
// GEOMETRY of whole elements, for scripts that draw a trace: shapeOf, outlineOf, worldOutlineOf and
// the others that come from modules/kinds, which describes them.
//
// LAWS: everything in laws/ is a function of plain values, for any tracer to use.
export {
  BEGAN,
  ENDED,
  JOINT_MM,
  ONE_RAY,
  SEGMENTS_PER_SLICE,
  TRACE_LIMITS,
  WAVE,
} from "./constants.js";
export {
  diffracts,
  enclosedArea,
  FEWEST_GRATING_OPENINGS,
  outlineOf,
  sag,
  sampleCurve,
  shapeOf,
  worldOutlineOf,
} from "../kinds/index.js";
export { startOnSource } from "./emitters/Lamp.js";
export * from "./laws/faces.js";
export * from "./laws/films.js";
export * from "./laws/jones.js";
export * from "./laws/matter.js";
export * from "./laws/sheets.js";
export * from "./laws/waves.js";
export { distantHeadingDeg, footLightOf, lightOf } from "./objects/light.js";
export { halfWidthOf, isOptic, opticsFrom, targetOf, tipOf } from "./objects/targets.js";
export { polarizationOf } from "./optics/polarization.js";
export { isGrating, openPartOf } from "./optics/slits.js";
export { describeFace } from "./tracing/describeFace.js";
export {
  endOf,
  endsOf,
  lieTogether,
  startOf,
  startsFringes,
  startsGlow,
} from "./tracing/segments.js";
export { trace, traceInSlices, traceRays } from "./tracing/tracer.js";
export { createTracer } from "./trees/createTracer.js";
