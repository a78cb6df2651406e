// The rules of the puzzles, free of React. docs/learning.md has the rules in words.
// Points are [x, y] in millimetres. `pieces` are the whole elements that the player has placed.
//
// A PUZZLE (app/content/puzzles)
//   {id, chapter, type, title, goal, hints, lesson, bounds, closed, board, annotations, toolkit,
//    targets, showsFoci, overlays, predictTolerance}; a toolkit entry is {kind, count, props, label}
//   type "route" adds {minPieces, solution, liquidIds}; "predict" adds {follow, misconception}
//
// THE BOARD
//   playScheme(puzzle, pieces) → the Board's `scheme`;  boardCorners(puzzle) → its `fitTo`
//   studioScheme(puzzle, pieces) → the same, unlocked and with its targets labelled
//   SNAPPING → the Board's `snapping`;  FINE_TURN_DEG → the step of the fine-turn ruler
//
// PLACING
//   toolkitPieces(puzzle) → for each toolkit entry, all its pieces, lying at the origin
//   sparePieces(puzzle, pieces) → the same without those that are placed
//   placementProblem(puzzle, pieces, piece) → the id of a refusal, or null where it may lie
//   nearestFreePlace(puzzle, pieces, piece, point) → the piece at the nearest legal grid point to
//     `point`, or null when it fits nowhere
//   roomyPlace(puzzle, pieces, piece) → the same for a tapped piece, clear of the others' handles
//   pieceName(puzzle, piece) → its toolkit entry's label
//   stepPiece(puzzle, pieces, piece, shift) → the piece at the next legal place that way
//   posesOf(pieces) → [{id, x, y, angleDeg}] to store;  piecesFrom(puzzle, poses) → the legal ones
//
// A SHOT
//   fireBeam(puzzle, pieces) → {rays, shares (one for each target), solved, stars, isCutShort}
//   flightOf(rays) → (progress) → the rays as far as the light has come
//   isLit(share) → whether it reaches REQUIRED_SHARE;  percentOf(share) → its text
//   aimLines(puzzle, pieces, heldId) → [{points, intensity}]: light into and out of a held piece
//
// A PREDICTION
//   predictionOf(puzzle) → a RayTask (see completeLine.js), with its `rays` and `wavelengthNm`.
//     A guess is a list of points that carries on from hidden[0]; the player need not repeat it.
//   addCorner, moveCorner, startStroke   what a tap, a key and a drag do to a guess
//   completeLine(task, guess) → its line, carried on
//   judgeGuess(puzzle, guess, {wasRevealed}?) → {guess (its line), deviationMm, solved, stars, departure}
//
// MARKS, each giving shapes for a frame, for the Board's `marks`
//   boardMarks(puzzle, shares | null, frame)   the edge, closed areas, and targets with their shares
//   routeMarks({puzzle, heldId, shares})(scheme, frame) the same, with the held piece's aim
//   predictionMarks(prediction, guess, verdict | null, frame)
//   puzzlePicture(puzzle, size) → the shapes of a thumbnail of the bare board
//
// PROGRESS. `records` maps a puzzle's id to its PuzzleProgress; only tried puzzles need one.
//   recordAttempt(record | undefined, {puzzleId, solved, stars, deviationMm?, at (ISO)}) → record
//   chapterProgress(chapter, records) → {records (one a puzzle, with its state), solved, stars}
//   nextPuzzle(chapters, records, afterId?) → the next open puzzle that is unsolved, or null
//   puzzleToResume(chapters, records, answers) → the unsolved one that was played last, or null
export { aimLines } from "./aim.js";
export { flightOf } from "./flight.js";
export { nearestFreePlace, roomyPlace, stepPiece } from "./freePlaces.js";
export { completeLine, crossingsOf } from "./completeLine.js";
export { cornersOf, evenSamples, isInBox, lengthOf, untilOutside } from "./geometry.js";
export { addCorner, moveCorner, startStroke } from "./guess.js";
export { boardMarks, percentOf } from "./marks.js";
export { puzzlePicture, routeMarks } from "./picture.js";
export { FINE_TURN_DEG, piecesFrom, placementProblem, posesOf, SNAPPING } from "./placement.js";
export { judgeGuess, predictionOf } from "./prediction.js";
export { lightMarks, predictionMarks } from "./predictionMarks.js";
export {
  chapterProgress,
  MOST_STARS,
  nextPuzzle,
  puzzleToResume,
  recordAttempt,
} from "./progress.js";
export { boardCorners, playScheme, studioScheme } from "./schemes.js";
export { fireBeam, isLit, REQUIRED_SHARE } from "./shot.js";
export { pieceName, sparePieces, toolkitPieces } from "./toolkit.js";
