import {
  BoxGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  Path,
  PlaneGeometry,
  Shape,
  ShapeGeometry,
  Vector2,
} from "three";
import { toCreasedNormals } from "three/addons/utils/BufferGeometryUtils.js";

import { legsOf } from "../../basics/index.js";

// Geometry in an element's own frame: x is u, y is v, and z is up.

const FULL_TURN = 2 * Math.PI;
const FACETS = 48;
const POST_FACETS = 16;
const CREASE_FROM = 0.3;

const vectors = (points) => points.map(([x, y]) => new Vector2(x, y));

/** A lathe turns about y. Swapping that with another axis is much quicker than rotating. */
function withAxisAlong(axis, form) {
  for (const { array } of [form.attributes.position, form.attributes.normal]) {
    for (let i = 0; i < array.length; i += 3) {
      const y = array[i + 1];
      array[i + 1] = array[i + axis];
      array[i + axis] = y;
    }
  }
  return form;
}

/** A smooth run of [u, v] points, turned about u: all the way round, or through `sweep` at the bottom. */
export function turn(run, sweep = FULL_TURN) {
  const facets = Math.ceil((FACETS * sweep) / FULL_TURN);
  const form = new LatheGeometry(
    vectors(run.map(([u, v]) => [v, u])),
    facets,
    Math.PI - sweep / 2,
    sweep,
  );
  return withAxisAlong(0, form);
}

/** The same with a sharp edge at each of the `corners`. */
export const turnSharp = (corners, sweep) => legsOf(corners).map((side) => turn(side, sweep));

/** A band about u with chamfered edges, which catch the light. */
export function band([front, back], inner, outer, sweep) {
  const chamfer = 0.25 * Math.min(back - front, outer - inner);
  // prettier-ignore
  return turnSharp([
    [front, inner], [front, outer - chamfer], [front + chamfer, outer], [back - chamfer, outer],
    [back, outer - chamfer], [back, inner], [front, inner],
  ], sweep);
}

/** A small round part, from its [radius, z] corners; with `axis` 1 they are [radius, y]. */
export const pillar = (corners, axis = 2) =>
  legsOf(corners).map((side) => withAxisAlong(axis, new LatheGeometry(vectors(side), POST_FACETS)));

/** A box between two values each of u, v and z. */
export function block(...spans) {
  const sizes = spans.map(([from, to]) => Math.abs(to - from));
  return new BoxGeometry(...sizes).translate(...spans.map(([from, to]) => (from + to) / 2));
}

/** An upright rectangle across u. */
export const pane = (u, halfWidth, halfHeight) =>
  new PlaneGeometry(2 * halfHeight, 2 * halfWidth).rotateY(Math.PI / 2).translate(u, 0, 0);

/** The same at u = 0, with a round hole in the middle. */
export function piercedPane(halfWidth, halfHeight, radius) {
  const shape = new Shape(vectors(frameAt(0, halfWidth, halfHeight).map(([, v, z]) => [z, v])));
  shape.holes.push(new Path().absarc(0, 0, radius, 0, FULL_TURN));
  return new ShapeGeometry(shape).rotateY(Math.PI / 2);
}

/** An upright disc across u. */
// prettier-ignore
export const disc = (u, radius) => turn([[u, 0], [u, radius]]);

export function extrude(outline, bottom, top, chamfer = 0) {
  const solid = new ExtrudeGeometry(new Shape(vectors(outline)), {
    depth: top - bottom - 2 * chamfer,
    bevelEnabled: chamfer > 0,
    bevelSize: chamfer,
    bevelThickness: chamfer,
    bevelSegments: 1,
  });
  return toCreasedNormals(solid, CREASE_FROM).translate(0, 0, bottom + chamfer);
}

/** A smooth run of [u, v] points, stood up with no thickness. */
export function wall(run, bottom, top) {
  const form = new PlaneGeometry(1, 1, run.length - 1, 1);
  const corners = [top, bottom].flatMap((z) => run.flatMap((point) => [...point, z]));
  form.attributes.position.set(corners);
  form.computeVertexNormals();
  return form;
}

/** Points on a circle about u. */
export const hoop = (u, radius) =>
  Array.from({ length: FACETS + 1 }, (_, i) => {
    const angle = (FULL_TURN * i) / FACETS;
    return [u, radius * Math.cos(angle), radius * Math.sin(angle)];
  });

/** The closed edge of an upright rectangle across u. */
// prettier-ignore
export const frameAt = (u, v, z) => [[u, -v, -z], [u, v, -z], [u, v, z], [u, -v, z], [u, -v, -z]];

export const around = (half) => [-half, half];

export const scaled = (corners, unit) => corners.map(([a, b]) => [a * unit, b * unit]);
