import { distance, gapToRun, originOf, roundTo } from "../basics/index.js";
import { moveItems } from "../editing/index.js";
import { worldOutlineOf } from "../kinds/index.js";
import { centreOfBox, isInBox } from "./geometry.js";
import { placementProblem, SNAPPING } from "./placement.js";

// On a small phone: a handle's touch square, and how far above or below a piece its turning handle reaches.
const HANDLE_MM = 25;
const TURN_HANDLE_REACH_MM = 70;

/** The piece at every point of the grid, nearest to `point` first. */
function placesAround({ left, right, bottom, top }, piece, point) {
  const { gridMm } = SNAPPING;
  const points = [];
  for (let x = roundTo(left, gridMm); x <= right; x += gridMm) {
    for (let y = roundTo(bottom, gridMm); y <= top; y += gridMm) points.push([x, y]);
  }
  return points
    .sort((a, b) => distance(a, point) - distance(b, point))
    .map(([x, y]) => ({ ...piece, x, y }));
}

const firstLegal = (puzzle, pieces, places) =>
  places.find((place) => !placementProblem(puzzle, pieces, place)) ?? null;

export const nearestFreePlace = (puzzle, pieces, piece, point) =>
  firstLegal(puzzle, pieces, placesAround(puzzle.bounds, piece, point));

const isWithinTouch = (piece, other) =>
  worldOutlineOf(other).some((run) => gapToRun(originOf(piece), run) < HANDLE_MM);

const areApart = (a, b) => !isWithinTouch(a, b) && !isWithinTouch(b, a);

const areInOneColumn = (a, b) =>
  Math.abs(a.x - b.x) < HANDLE_MM && Math.abs(a.y - b.y) < TURN_HANDLE_REACH_MM;

/** Near the middle, and as clear of the other pieces' handles as the board allows. */
export function roomyPlace(puzzle, pieces, piece) {
  const anywhere = placesAround(puzzle.bounds, piece, centreOfBox(puzzle.bounds));
  const beside = anywhere.filter((place) => !pieces.some((other) => areInOneColumn(place, other)));
  const isRoomy = (place) =>
    pieces.every((other) => areApart(place, other)) && !placementProblem(puzzle, pieces, place);
  return beside.find(isRoomy) ?? firstLegal(puzzle, pieces, [...beside, ...anywhere]);
}

/** A key's move. It repeats `shift` to hop over what is in the way, as a finger carries a piece. */
export function stepPiece(puzzle, pieces, piece, shift) {
  let moved = piece;
  while (isInBox(puzzle.bounds, originOf(moved))) {
    [moved] = moveItems({ elements: [moved], annotations: [] }, shift).elements;
    if (!placementProblem(puzzle, pieces, moved)) return moved;
  }
  return piece;
}
