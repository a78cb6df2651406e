import { originOf } from "../basics/index.js";
import { moveItems } from "../editing/index.js";
import { isInBox } from "./geometry.js";
import { placementProblem } from "./placement.js";

/** A key's move. It repeats `shift` to hop over what is in the way, as a finger carries a piece. */
export function stepPiece(puzzle, pieces, piece, shift) {
  let moved = piece;
  while (isInBox(puzzle.bounds, originOf(moved))) {
    [moved] = moveItems({ elements: [moved], annotations: [] }, shift).elements;
    if (!placementProblem(puzzle, pieces, moved)) return moved;
  }
  return piece;
}
