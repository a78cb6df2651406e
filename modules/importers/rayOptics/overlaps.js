// Where glasses overlap, the other program multiplies their indices. Here the smallest body owns an
// overlap, so each overlap becomes a body, and each body takes the product of the glasses around it.
import {
  clamp,
  distance,
  dot,
  memoized,
  minus,
  nearest,
  plus,
  roundToDigits,
  sumOf,
  times,
} from "../../basics/index.js";
import { JOINT_MM } from "../../engine/index.js";
import { circleOf, encloses } from "../../kinds/index.js";
import { cauchyIndex, LINE_NM } from "../../materials/index.js";
import { freeBody } from "./bodies.js";
import { areaOf, boxOf, closed, curvesOf, cutAt, partNearest, pointAlong } from "./edges.js";

const BESIDE_MM = 2 * JOINT_MM;
const WHOLE_PART = 1 - 1e-5;

const curvesIn = memoized(curvesOf);
const areaIn = memoized(areaOf);

const boxOfEdge = memoized((edge) => {
  const bulge =
    BESIDE_MM +
    distance(edge.from, edge.to) * Math.abs(Math.tan((edge.turnDeg * Math.PI) / 720) / 2);
  const { low, high } = boxOf([edge.from, edge.to]);
  return { low: minus(low, [bulge, bulge]), high: plus(high, [bulge, bulge]) };
});
const boxOfAll = memoized((edges) =>
  boxOf(edges.map(boxOfEdge).flatMap(({ low, high }) => [low, high])),
);
const meet = (a, b) =>
  a.low[0] <= b.high[0] && b.low[0] <= a.high[0] && a.low[1] <= b.high[1] && b.low[1] <= a.high[1];

function lineMeetsCircle(point, along, { centre, radius }) {
  const unit = times(along, 1 / Math.hypot(...along));
  const foot = plus(point, times(unit, dot(minus(centre, point), unit)));
  const half = Math.sqrt(radius ** 2 - distance(foot, centre) ** 2);
  return [-half, half].map((mm) => plus(foot, times(unit, mm)));
}

/** Where the whole lines or circles of two edges cross. Where they do not, a point is NaN. */
function meetingPoints(a, b) {
  const [first, second] = [circleOf(a), circleOf(b)];
  if (first && !second) return meetingPoints(b, a);
  if (first) {
    const apart = minus(second.centre, first.centre);
    const part = 0.5 + (first.radius ** 2 - second.radius ** 2) / (2 * dot(apart, apart));
    return lineMeetsCircle(plus(first.centre, times(apart, part)), [-apart[1], apart[0]], first);
  }
  const along = minus(a.to, a.from);
  if (second) return lineMeetsCircle(a.from, along, second);
  const normal = [b.from[1] - b.to[1], b.to[0] - b.from[0]];
  return [plus(a.from, times(along, dot(minus(b.from, a.from), normal) / dot(along, normal)))];
}

function isOn(edge, point) {
  const part = clamp(partNearest(edge, point), 0, 1);
  return distance(pointAlong(edge, part), point) < BESIDE_MM;
}

/** The pieces of one outline that have the other on all of the given sides: 1 is their left. */
function piecesWithin(edges, others, sides) {
  return edges.flatMap((edge) => {
    const cuts = others
      .filter((other) => meet(boxOfEdge(edge), boxOfEdge(other)))
      .flatMap((other) =>
        [other.from, ...meetingPoints(edge, other)].filter(
          (point) => isOn(edge, point) && isOn(other, point),
        ),
      )
      .map((point) => partNearest(edge, point))
      .filter((part) => part > 0 && part < 1)
      .sort((a, b) => a - b);
    return cutAt(edge, cuts).filter((piece) => {
      const [middle, lengthMm] = [pointAlong(piece, 0.5), distance(piece.from, piece.to)];
      const left = times(
        [piece.from[1] - piece.to[1], piece.to[0] - piece.from[0]],
        BESIDE_MM / lengthMm,
      );
      return (
        lengthMm > BESIDE_MM &&
        sides.every((side) => encloses(curvesIn(others), ...plus(middle, times(left, side))))
      );
    });
  });
}

/** The outlines of what two counter-clockwise outlines have in common, less any mere slivers. */
export function commonParts(first, second) {
  if (!meet(boxOfAll(first), boxOfAll(second))) return [];
  // An edge that they share is taken from the first alone.
  const pieces = new Set([
    ...piecesWithin(first, second, [1]),
    ...piecesWithin(second, first, [1, -1]),
  ]);
  const loops = [];
  for (const start of pieces) {
    const loop = [];
    for (let piece = start; piece;) {
      pieces.delete(piece);
      loop.push(piece);
      const { to } = piece;
      piece = nearest(pieces, ({ from }) => distance(to, from), distance(to, start.from) - 1e-9);
    }
    loops.push(closed(loop));
  }
  return loops.filter(
    (loop) => areaIn(loop) > BESIDE_MM * sumOf(loop, ({ from, to }) => distance(from, to)),
  );
}

const fills = (parts, edges) => sumOf(parts, areaIn) > WHOLE_PART * areaIn(edges);

/** Cauchy's terms for a product of indices. They are exact at the F and C lines. */
function productOf(glasses) {
  if (glasses.length === 1) return glasses[0];
  const [blue, red] = [LINE_NM.F, LINE_NM.C].map((nm) => ({
    index: glasses.reduce((product, glass) => product * cauchyIndex(glass, nm), 1),
    perB: cauchyIndex({ A: 0, B: 1 }, nm),
  }));
  const B = (blue.index - red.index) / (blue.perB - red.perB);
  const A = roundToDigits(red.index - B * red.perB, 10);
  // A bubble of 0.75 in water of 1.333 is meant to be air.
  return { A: A > 0.995 ? Math.max(1, A) : A, B: roundToDigits(B, 10) };
}

/**
 * The bodies and their overlaps, each with its whole index, and with the given bodies that lie
 * `around` it, itself included. It stops adding overlaps once there are `most` bodies.
 */
export function* withOverlaps(given, most) {
  const bodies = [];
  for (const body of given) {
    const added = { ...body, around: new Set([body]) };
    for (const other of [...bodies]) {
      if (bodies.length > most) break;
      const parts = commonParts(other.edges, body.edges);
      const [isInside, holds] = [fills(parts, body.edges), fills(parts, other.edges)];
      if (isInside) other.around.forEach((each) => added.around.add(each));
      if (holds) other.around.add(body);
      if (isInside || holds) continue;
      for (const edges of parts) {
        const around = [...other.around, body];
        const isSame = (known) =>
          Math.abs(areaIn(known.edges) / areaIn(edges) - 1) < 1 - WHOLE_PART &&
          fills(commonParts(known.edges, edges), edges);
        const same = bodies.find(isSame);
        if (same) around.forEach((each) => same.around.add(each));
        else
          bodies.push({
            ...body,
            ...freeBody(edges, { coated: around.every(({ element }) => element.props.coated) }),
            around: new Set(around),
          });
      }
    }
    bodies.push(added);
    yield;
  }
  return bodies.map(({ element, around: listed, ...body }) => {
    const around = [...listed];
    const glass = productOf(around.map((each) => each.element.props.glass));
    return { ...body, around, element: { ...element, props: { ...element.props, glass } } };
  });
}
