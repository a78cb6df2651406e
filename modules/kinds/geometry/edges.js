// Outlines of any shape: points joined by straight lines or circular arcs. An arc is given by the
// angle through which it turns, counter-clockwise.
import { distance, midpoint, minus, plus, RADIANS_PER_DEGREE, times } from "../../basics/index.js";
import { line } from "./curves.js";

// A flatter arc has its centre too far away to place it exactly.
const STRAIGHT_BELOW_DEG = 0.005;
const SHORTEST_PIECE = 1e-6;

/** An arc's `centre` and `radius`, and in radians its `start` and `turn`; null for a straight edge. */
export function circleOf({ from, to, turnDeg }) {
  if (!(Math.abs(turnDeg) >= STRAIGHT_BELOW_DEG)) return null;
  const turn = turnDeg * RADIANS_PER_DEGREE;
  const [du, dv] = minus(to, from);
  const centre = plus(midpoint(from, to), times([-dv, du], 0.5 / Math.tan(turn / 2)));
  const start = Math.atan2(from[1] - centre[1], from[0] - centre[0]);
  return { centre, radius: distance(centre, from), start, turn };
}

/** A curve has one u for each v, so an arc is cut at the top and the bottom of its circle. */
export function curvesOfEdge(role, edge) {
  const circle = circleOf(edge);
  if (!circle) return [line(role, edge.from, edge.to)];
  const { centre, radius, start, turn } = circle;
  const way = Math.sign(turn);
  const cuts = [-0.5, 0.5, 1.5, 2.5]
    .map((part) => part * Math.PI - way * start)
    .filter((gone) => gone > SHORTEST_PIECE && gone < Math.abs(turn) - SHORTEST_PIECE)
    .map((gone) => start + way * gone);
  const angles = [start, ...cuts, start + turn];
  const poles = cuts.map((angle) => [centre[0], centre[1] + Math.sign(Math.sin(angle)) * radius]);
  const points = [edge.from, ...poles, edge.to];
  return points.slice(1).map((to, i) => {
    const side = Math.sign(Math.cos((angles[i] + angles[i + 1]) / 2));
    const vertex = { vertexU: centre[0] + side * radius, vertexV: centre[1] };
    return Object.assign(line(role, points[i], to), { curvature: -side / radius }, vertex);
  });
}

/** The edges `{from, to, turnDeg}` from each point to the next, less any of no length. */
export const edgesThrough = (points, arcsDeg) =>
  points
    .slice(1)
    .map((to, i) => ({ from: points[i], to, turnDeg: arcsDeg?.[i] ?? 0 }))
    .filter(({ from, to }) => from[0] !== to[0] || from[1] !== to[1]);

export const reversedEdges = (edges) =>
  edges.map(({ from, to, turnDeg }) => ({ from: to, to: from, turnDeg: 0 - turnDeg })).reverse();

/** The arcs of a closed outline whose corners are listed the other way round, each still to its side. */
export const arcsBackward = ({ vertices: { length }, arcsDeg }) =>
  arcsDeg && Array.from({ length }, (_, i) => arcsDeg[(2 * length - 2 - i) % length] ?? 0);
