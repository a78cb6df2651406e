// Runs of edges `{from, to, turnDeg}` on the board, as in modules/kinds.
import {
  between,
  cornerDeg,
  distance,
  dot,
  headingDeg,
  meanPoint,
  minus,
  plus,
  remainder,
  roundToDecimals,
  times,
  turnDeg,
} from "../../basics/index.js";
import { circleOf, curvesOfEdge, ELEMENT_LIMITS, enclosedArea } from "../../kinds/index.js";

export const MOST_EDGES = ELEMENT_LIMITS.vertices - 1;

// As parts of a curve's size. The finest that fits in one element is used.
const TOLERANCES = [2e-7, 2e-6, 2e-5, 1e-4];
const CORNER_DEG = 45;
// Any three points lie on a circle, so so few prove nothing.
const FEWEST_ON_ARC = 5;

export const straightEdge = (from, to) => ({ from, to, turnDeg: 0 });

export function arcThrough(from, via, to) {
  if (distance(from, via) === 0 || distance(via, to) === 0) return straightEdge(from, to);
  const half = turnDeg(headingDeg(from, via), headingDeg(via, to));
  return { from, to, turnDeg: Math.abs(half) > 179.999 ? 0 : 2 * half };
}

export function circleEdges([x, y], radius) {
  const [top, bottom] = [[x, y + radius], [x, y - radius]]; // prettier-ignore
  return [
    { from: top, to: bottom, turnDeg: 180 },
    { from: bottom, to: top, turnDeg: 180 },
  ];
}

/** The point at a part, from 0 to 1, of an edge's length. */
export function pointAlong(edge, part) {
  const circle = circleOf(edge);
  if (!circle || part === 0 || part === 1) return between(edge.from, edge.to, part);
  const angle = circle.start + part * circle.turn;
  return plus(circle.centre, times([Math.cos(angle), Math.sin(angle)], circle.radius));
}

/** The part at which an edge, if it ran on, would pass nearest a point. */
export function partNearest(edge, point) {
  const circle = circleOf(edge);
  const along = minus(edge.to, edge.from);
  if (!circle) return dot(minus(point, edge.from), along) / dot(along, along);
  const [x, y] = minus(point, circle.centre);
  return (
    0.5 + remainder(Math.atan2(y, x) - circle.start - circle.turn / 2, 2 * Math.PI) / circle.turn
  );
}

/** An edge cut at some parts of its length, which are in order. */
export function cutAt(edge, parts) {
  const all = [0, ...parts, 1];
  const points = [edge.from, ...parts.map((part) => pointAlong(edge, part)), edge.to];
  return points
    .slice(1)
    .map((to, i) => ({ from: points[i], to, turnDeg: edge.turnDeg * (all[i + 1] - all[i]) }));
}

export const curvesOf = (edges) => edges.flatMap((edge) => curvesOfEdge("face", edge));

export const areaOf = (edges) => enclosedArea(curvesOf(edges));

export function boxOf(points) {
  const box = { low: [Infinity, Infinity], high: [-Infinity, -Infinity] };
  for (const point of points) {
    for (const axis of [0, 1]) {
      box.low[axis] = Math.min(box.low[axis], point[axis]);
      box.high[axis] = Math.max(box.high[axis], point[axis]);
    }
  }
  return box;
}

/** One edge that passes all the points from `first` to `last`, or null. */
function edgeOver(points, first, last, toleranceMm) {
  const [from, to] = [points[first], points[last]];
  const passes = (gapTo) => {
    for (let i = first + 1; i < last; i++)
      if (!(Math.abs(gapTo(points[i])) <= toleranceMm)) return false;
    return true;
  };
  const normal = times([from[1] - to[1], to[0] - from[0]], 1 / distance(from, to));
  const arc = arcThrough(from, points[(first + last) >> 1], to);
  const circle = last - first + 1 >= FEWEST_ON_ARC && Math.abs(arc.turnDeg) <= 180 && circleOf(arc);
  if (circle && passes((point) => distance(point, circle.centre) - circle.radius)) return arc;
  return passes((point) => dot(minus(point, from), normal)) ? straightEdge(from, to) : null;
}

function edgesWithin(points, corners, toleranceMm) {
  const edges = [];
  let first = 0;
  for (const corner of corners) {
    while (first < corner) {
      let [good, bad] = [first + 1, corner + 1];
      for (let tried = corner; bad - good > 1; tried = (good + bad) >> 1) {
        if (edgeOver(points, first, tried, toleranceMm)) good = tried;
        else bad = tried;
      }
      edges.push(edgeOver(points, first, good, toleranceMm));
      first = good;
    }
  }
  return edges;
}

/** Arcs that follow closely spaced points: at most `most`, if so few can do it well. */
export function fitEdges(samples, most = MOST_EDGES) {
  const points = samples.filter((point, i) => i === 0 || distance(point, samples[i - 1]) > 1e-9);
  const isCorner = (i) => 180 - Math.abs(cornerDeg(points.slice(i - 1, i + 2))) > CORNER_DEG;
  const corners = [...points.keys()].filter(
    (i) => i > 0 && (i === points.length - 1 || isCorner(i)),
  );
  const { low, high } = boxOf(points);
  let edges;
  for (const part of TOLERANCES) {
    edges = edgesWithin(points, corners, part * distance(low, high));
    if (edges.length <= most) break;
  }
  return edges;
}

/** Edges with a straight one added wherever one does not end at the start of the next, all round. */
export const closed = (edges) =>
  edges.flatMap((edge, i) => {
    const { from } = edges[(i + 1) % edges.length];
    return distance(edge.to, from) > 1e-7
      ? [edge, straightEdge(edge.to, from)]
      : { ...edge, to: from };
  });

/** A run of edges as an element holds it: a `frame` at its middle, its `points` and its `arcsDeg`. */
export function localRun(given) {
  const edges = given.flatMap((edge) => (Math.abs(edge.turnDeg) > 270 ? cutAt(edge, [0.5]) : edge));
  const corners = [edges[0].from, ...edges.map(({ to }) => to)];
  const [x, y] = meanPoint(edges.map((edge) => pointAlong(edge, 0.5))).map((mm) =>
    roundToDecimals(mm, 3),
  );
  const tidy = (value) => roundToDecimals(value, 7);
  return {
    frame: { x, y, angleDeg: 0 },
    points: corners.map((corner) => minus(corner, [x, y]).map(tidy)),
    arcsDeg: edges.some(circleOf) ? edges.map((edge) => tidy(edge.turnDeg)) : null,
  };
}
