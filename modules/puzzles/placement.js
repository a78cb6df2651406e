import { encloses, gapToRun, memoized, originOf, segmentsCross, toWorld } from "../basics/index.js";
import { isSource, shapeOf, worldOutlineOf } from "../kinds/index.js";
import { cornersOfBox, isInBox } from "./geometry.js";
import { toolkitPieces } from "./toolkit.js";

/** Coarse enough that a finger which slips by 3 pt on a small phone still lands on the same step. */
export const SNAPPING = Object.freeze({ gridMm: 5, angleStepDeg: 7.5 });
export const FINE_TURN_DEG = 0.25;

const SOURCE_CLEARANCE_MM = 7;
const HOUSING_LENGTH_MM = 6;
// Wider than a cemented joint, so that two pieces never share a face or lie on one another.
const LEAST_GAP_MM = 0.05;

const filled = (corners) => ({ isFilled: true, runs: [[...corners, corners[0]]] });

/** The room that an element takes up: polylines, and whether they enclose material. */
const footprintOf = memoized((element) => {
  const runs = worldOutlineOf(element);
  if (shapeOf(element).isBody) return filled(runs[0]);
  if (!isSource(element)) return { runs };
  return { runs: [...runs, [originOf(element), toWorld(element, [-HOUSING_LENGTH_MM, 0])]] };
});

function areFarApart(a, b, gapMm) {
  const isBeyond = (axis, low, high) =>
    Math.min(...high.map((point) => point[axis])) - Math.max(...low.map((point) => point[axis])) >
    gapMm;
  return [0, 1].some((axis) => isBeyond(axis, a, b) || isBeyond(axis, b, a));
}

const runsCross = (a, b) =>
  a.some((p, i) => i > 0 && b.some((q, j) => j > 0 && segmentsCross(a[i - 1], p, b[j - 1], q)));

const reachesInto = (run, other, { isFilled }, gapMm) =>
  (isFilled && encloses(other, run[0])) || run.some((point) => gapToRun(point, other) < gapMm);

/** Whether two footprints overlap, or come nearer than `gapMm`. */
const meet = (first, second, gapMm = LEAST_GAP_MM) =>
  first.runs.some((a) =>
    second.runs.some(
      (b) =>
        !areFarApart(a, b, gapMm) &&
        (runsCross(a, b) || reachesInto(a, b, second, gapMm) || reachesInto(b, a, first, gapMm)),
    ),
  );

export function placementProblem(puzzle, pieces, piece) {
  const { bounds, board, closed, targets, liquidIds } = puzzle;
  const footprint = footprintOf(piece);
  const isSolid = ({ id }) => !liquidIds.includes(id);
  const blocks = (other) =>
    other.id !== piece.id &&
    isSolid(piece) &&
    isSolid(other) &&
    meet(footprint, footprintOf(other));
  const source = board.find(isSource);

  if (!footprint.runs.flat().every((point) => isInBox(bounds, point))) {
    return "offBoard";
  }
  if (closed.some((box) => meet(footprint, filled(cornersOfBox(box))))) {
    return "closedArea";
  }
  if (meet(footprint, footprintOf(source), SOURCE_CLEARANCE_MM)) {
    return "nearSource";
  }
  if (targets.some((target) => meet(footprint, { runs: [[originOf(target)]] }, target.radiusMm))) {
    return "onTarget";
  }
  return board.some(blocks) || pieces.some(blocks) ? "occupied" : null;
}

export const posesOf = (pieces) => pieces.map(({ id, x, y, angleDeg }) => ({ id, x, y, angleDeg }));

/** A stored placement may be older than its puzzle, so whatever no longer fits is left out. */
export function piecesFrom(puzzle, poses) {
  const kit = toolkitPieces(puzzle).flat();
  return kit.reduce((pieces, spare) => {
    const pose = poses.find(({ id }) => id === spare.id);
    const piece = pose && { ...spare, ...pose };
    return piece && !placementProblem(puzzle, pieces, piece) ? [...pieces, piece] : pieces;
  }, []);
}
