import { between, distance } from "../basics/index.js";
import { draftBudget } from "../drawing/index.js";
import { endsOf, startOf } from "../engine/index.js";
import { REQUIRED_SHARE, traceBoard } from "./shot.js";

const ARRIVING_MM = 12;
const LEAVING_MM = 28;
const MOST_LINES = 12;

const toward = (from, to, lengthMm) =>
  between(from, to, Math.min(1, lengthMm / distance(from, to)));

/** From just before the piece, through it, to a short way along segment `leaving`. */
function lineThrough(rays, leaving, held) {
  const [start, end] = endsOf(rays, leaving);
  const points = [start, toward(start, end, LEAVING_MM)];
  let i = rays.parent[leaving];
  for (; rays.medium[i] === held && rays.parent[i] >= 0; i = rays.parent[i]) {
    points.unshift(startOf(rays, i));
  }
  return [toward(points[0], startOf(rays, i), ARRIVING_MM), ...points];
}

/** Enough to aim by, and too short to show whether the shot will land. */
export function aimLines(puzzle, pieces, heldId) {
  const index = pieces.findIndex(({ id }) => id === heldId);
  if (index === -1) return [];
  const held = puzzle.board.length + index;
  const rays = traceBoard(puzzle, pieces, draftBudget(puzzle.board, "phone"));
  const leaving = [];
  for (let i = 0; i < rays.count; i++) {
    const before = rays.parent[i];
    const hasMetIt = before >= 0 && (rays.element[before] === held || rays.medium[before] === held);
    if (hasMetIt && rays.medium[i] !== held && rays.intensity[i] >= REQUIRED_SHARE) leaving.push(i);
  }
  const stride = Math.ceil(leaving.length / MOST_LINES);
  return leaving
    .filter((_, place) => place % stride === 0)
    .map((i) => ({ points: lineThrough(rays, i, held), intensity: rays.intensity[i] }));
}
