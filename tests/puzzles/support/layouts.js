// Ways of laying pieces on a board: by an unsteady finger, slightly off, and at random.
import {
  directionOf,
  memoized,
  minus,
  originOf,
  plus,
  roundTo,
  times,
  toLocal,
  toWorld,
} from "../../../modules/basics/index.js";
import { createFrame, fitView } from "../../../modules/drawing/index.js";
import { handlesOf, startDrag } from "../../../modules/editing/index.js";
import {
  boardCorners,
  placementProblem,
  playScheme,
  SNAPPING,
  sparePieces,
} from "../../../modules/puzzles/index.js";

/** The board's frame on a 360-point phone. */
export const phoneFrame = memoized((puzzle) => {
  const size = { width: 340, height: 380 };
  const view = fitView(playScheme(puzzle, []), { ...size, points: boardCorners(puzzle) });
  return createFrame({ view, ...size });
});

const TOUCH_ERROR_PT = 3;
// By then the board has no room left for a large piece.
const MOST_PLACES_TRIED = 2000;
const SLACK = { mm: 0.5, deg: 0.25 };

const withinDisc = (radius, random) =>
  times(directionOf(random.between(0, 360)), radius * Math.sqrt(random.between(0, 1)));

/** Drags a handle toward `goalOf(its place)`. The finger misses both as it lands and as it lifts. */
function drag(puzzle, pieces, piece, handleType, goalOf, random) {
  const scheme = playScheme(puzzle, [...pieces, piece]);
  const frame = phoneFrame(puzzle);
  const selection = [piece.id];
  const handles = handlesOf(scheme, selection, frame, "move-turn");
  const handle = handles.find(({ type }) => type === handleType);
  const touch = (point) => plus(point, withinDisc(TOUCH_ERROR_PT / frame.zoom, random));
  const move = startDrag({ scheme, selection, handle, zoom: frame.zoom, snapping: SNAPPING });
  return move(minus(touch(goalOf(handle.point)), touch(handle.point))).changes.elements[0];
}

/** The stored solution, each piece brought in unturned and set with the board's own handles. */
export const solutionByFinger = (puzzle, random) =>
  puzzle.solution.reduce((pieces, wanted) => {
    const { cx, cy } = phoneFrame(puzzle);
    const fresh = { ...wanted, x: cx, y: cy, angleDeg: 0 };
    const moved = drag(puzzle, pieces, fresh, "move", () => originOf(wanted), random);
    const swung = (point) =>
      toWorld({ ...moved, angleDeg: wanted.angleDeg }, toLocal(moved, point));
    return [...pieces, drag(puzzle, pieces, moved, "rotate", swung, random)];
  }, []);

export const solutionSlightlyOff = (puzzle, random) =>
  puzzle.solution.map((piece) => {
    const [x, y] = plus(originOf(piece), withinDisc(SLACK.mm, random));
    return { ...piece, x, y, angleDeg: piece.angleDeg + random.between(-SLACK.deg, SLACK.deg) };
  });

/** At least as many pieces as a win needs, each at a legal place and any snapped angle. */
export function randomLayout(puzzle, random) {
  const { left, right, bottom, top } = puzzle.bounds;
  const pieces = [];
  for (;;) {
    const spare = random.pick(sparePieces(puzzle, pieces).flat());
    if (!spare || (pieces.length >= puzzle.minPieces && random.chance(0.5))) return pieces;
    let piece;
    let tried = 0;
    do {
      if (tried++ === MOST_PLACES_TRIED) return pieces;
      piece = {
        ...spare,
        x: roundTo(random.between(left, right), SNAPPING.gridMm),
        y: roundTo(random.between(bottom, top), SNAPPING.gridMm),
        angleDeg: roundTo(random.between(-180, 180), SNAPPING.angleStepDeg),
      };
    } while (placementProblem(puzzle, pieces, piece));
    pieces.push(piece);
  }
}
