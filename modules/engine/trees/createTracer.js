import { Scene } from "../scene/Scene.js";
import { BandRun } from "./BandRun.js";
import { growTree } from "./growTree.js";
import { TreeRun } from "./TreeRun.js";

// Below this, light is only the rounding error of none.
const DARK = 1e-14;

function describeSurface(surface) {
  const { x, y, cos, sin, index, role, props, curves, surfaces, isGraded } = surface.part;
  const { from, to } = curves[surfaces.indexOf(surface)];
  const onBoard = (u, v) => [x + u * cos - v * sin, y + u * sin + v * cos];
  return {
    element: index,
    role,
    props,
    isRim: surface.isRim,
    isFlat: surface.isFlat && !isGraded,
    ends: [onBoard(from[0], from[1]), onBoard(to[0], to[1])],
  };
}

/**
 * A ray to launch, with a power of 1.
 * @typedef {object} Start
 * @property {number} x  with `y`, the unit direction (`dx`, `dy`) and `wavelengthNm`
 * @property {number} [s1]  with `s2` and `s3`; unpolarized without them
 * @property {number} [medium]  the index of the body that it starts in, where that is known
 * @property {import("./segment.js").TreeSegment} [after]  it leaves the surface where this ended
 * @property {boolean} [isLoneRay]  it stands for a source of one ray, which a grating cannot miss
 */

/**
 * Prepares elements once, to launch any number of single rays among them. Its segments are
 * TreeSegments (see segment.js), which have no `route` unless it `hasRoutes`.
 *   elements                with their defaults
 *   sources                 `{id, index, element}` of each one that shines
 *   surfaces                `{element, role, props, isRim, isFlat, ends}`, by a segment's `surface`
 *   first(start, hasPhase)  a Start's first segment, in a list; two in a crystal
 *   next(segment, cutOff)   those that leave its end, the brightest first
 *   nextBy(segment, branch, cutOff)  only the one that leaves a face by a branch, or null
 *   bands({element, corners})  a BandRun, which tells how much spread light lands
 *   launch(start, {cutOff, bounces, mostSegments, hasPhase, stopsAt}) → {segments, power}
 *   indexOn(segment, {x, y}) the refractive index at a point of a curved segment
 */
export function createTracer(elements, { hasRoutes = true } = {}) {
  const scene = new Scene(elements);
  const run = new TreeRun(scene, hasRoutes);
  return {
    elements: scene.wholeElements,
    sources: scene.sources,
    surfaces: scene.surfaces.map(describeSurface),
    first: (start, hasPhase = true) => run.first(start, hasPhase, DARK),
    next: (segment, cutOff = DARK) => run.next(segment, cutOff),
    nextBy: (segment, branch, cutOff = DARK) => run.nextBy(segment, branch, cutOff),
    bands: (options) => new BandRun(scene, options),
    launch: (start, options) => growTree(run, start, options),
    indexOn: ({ medium, wavelengthNm }, point) =>
      scene.mediumOf(medium).indexAtPoint(point, wavelengthNm),
  };
}
