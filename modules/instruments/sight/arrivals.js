// The ways by which light reaches one screen, detector or eye, however small that is.
import { cosDeg, distance, minus, nearest, originOf, times } from "../../basics/index.js";
import { ENDED, halfWidthOf, lightOf, tipOf } from "../../engine/index.js";
import { eyeballOf, isEye, isGraded, isObject } from "../../kinds/index.js";
import { createBench } from "../paraxial/bench.js";
import { findRoutes } from "../paraxial/routes.js";

/** An eye sees nothing further than 70° from its axis. */
const IN_SIGHT_ABOVE = cosDeg(70);

/** A bench on which light may also be diffracted by a grating, or curve in a graded medium. */
export function createArrivalBench(elements) {
  const bench = createBench(elements, { takesEveryWay: true });
  // One curved segment is hundreds of steps.
  return {
    ...bench,
    mostSegments: bench.mostSegments / (1 + bench.elements.filter(isGraded).length),
  };
}

/**
 * The plain source that shines as one point of an Object does, from its foot (`part` 0) to its tip
 * (1). It can be seen from all round, though it sends its rays only to the optic that it faces.
 */
export function lightFrom(source, part, target, elements) {
  if (!isObject(source)) return source;
  const { heightMm, angularSizeDeg, atInfinity } = source.props;
  const props = { ...source.props, heightMm: part * heightMm };
  const point = { ...source, props: { ...props, angularSizeDeg: part * angularSizeDeg } };
  if (atInfinity || !isEye(target)) return lightOf(point, elements);
  const [x, y] = tipOf(point);
  return { ...source, x, y, props: { ...props, mode: "beam", spreadDeg: 360, beamWidthMm: 0 } };
}

export const landsOn = ({ elements }, target, { last }) =>
  last.ended === ENDED.DETECTED && elements[last.element] === target;

/** A segment, or of a curved one the straight piece that comes nearest to the target. */
function pieceNear(target, segment) {
  if (!(segment.bends?.length > 1)) return segment;
  const { bends } = segment;
  const end = nearest(bends.slice(1), (bend) => distance(bend, originOf(target)), Infinity);
  const start = bends[bends.indexOf(end) - 1];
  const [dx, dy] = times(minus(end, start), 1 / distance(start, end));
  return { x2: end[0], y2: end[1], dx, dy };
}

/** For each leg of a route, the side on which it has the target, and whether it gets that far. */
function passesOf(bench, target, route) {
  const { crossings, last } = route;
  const [first] = segmentsOf(route);
  const sizeMm = isEye(target) ? 2 * eyeballOf(target.props).radius : halfWidthOf(target);
  const legs = [{ leg: null, next: first }, ...crossings].map(({ leg, next }, i) => {
    const { x2, y2, dx, dy } = pieceNear(target, crossings[i]?.segment ?? last);
    const [x, y] = [target.x - x2, target.y - y2];
    const isAhead = (target.x - next.x1) * dx + (target.y - next.y1) * dy > 0;
    return { leg, isAhead, isLeft: y * dx > x * dy, reaches: x * dx + y * dy < sizeMm };
  });
  return legs.slice(0, landsOn(bench, target, route) ? -1 : undefined).filter((it) => it.isAhead);
}

/** @returns {import("../paraxial/routes.js").Route[]} those of a plain source that end on the target */
export function findArrivals(bench, light, target, mostSegments) {
  const passes = (pilot) => pilot.flatMap((route) => passesOf(bench, target, route));
  function flank(low, high) {
    const others = passes(high);
    return passes(low).some((a) =>
      others.some((b) => a.leg === b.leg && a.isLeft !== b.isLeft && (a.reaches || b.reaches)),
    );
  }
  return findRoutes(bench, light, mostSegments, flank).filter(
    (route) => landsOn(bench, target, route) && (!isEye(target) || route.last.cos > IN_SIGHT_ABOVE),
  );
}

/** A route's segments, from its source on. */
export function segmentsOf({ last }) {
  const segments = [];
  for (let segment = last; segment; segment = segment.parent) segments.unshift(segment);
  return segments;
}
