import { memoized } from "../basics/index.js";
import { createFrame, drawScheme, fitView } from "../drawing/index.js";
import { traceRays } from "../engine/index.js";
import { aimLines } from "./aim.js";
import { aimMarks, boardMarks, refusedMarks } from "./marks.js";
import { pieceLabels } from "./pieceLabels.js";
import { placementProblem } from "./placement.js";
import { boardCorners, playScheme } from "./schemes.js";

function heldMarks(puzzle, pieces, held) {
  if (!held) return () => [];
  if (placementProblem(puzzle, pieces, held)) return (frame) => refusedMarks(held, frame);
  const lines = aimLines(puzzle, pieces, held.id);
  return (frame) => aimMarks(lines, frame);
}

/** The board's `marks` in a route puzzle. The held piece's aim is traced once for each layout. */
export function routeMarks({ puzzle, heldId, shares }) {
  const piecesAmong = (elements) => elements.slice(puzzle.board.length);
  const boardIn = memoized((frame) => boardMarks(puzzle, shares, frame));
  const heldAmong = memoized((elements) =>
    heldMarks(
      puzzle,
      piecesAmong(elements),
      elements.find(({ id }) => id === heldId),
    ),
  );
  return ({ elements }, frame) => [
    ...boardIn(frame),
    ...heldAmong(elements)(frame),
    ...pieceLabels(puzzle, piecesAmong(elements), boardIn(frame), frame),
  ];
}

/** A thumbnail of the bare board. It is unlit, so that it gives nothing away. */
export function puzzlePicture(puzzle, size) {
  const scheme = playScheme(puzzle, []);
  const options = { ...size, view: fitView(scheme, { ...size, points: boardCorners(puzzle) }) };
  return [
    ...drawScheme(scheme, { ...options, rays: traceRays([]), labels: false }),
    ...boardMarks(puzzle, null, createFrame(options)),
  ];
}
