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

/** Traces the held piece's aim once, and returns a function that draws the marks in any frame. */
export function routeMarks({ puzzle, pieces, held, shares }) {
  const drawHeld = heldMarks(puzzle, pieces, held);
  return (frame) => {
    const board = boardMarks(puzzle, shares, frame);
    return [...board, ...drawHeld(frame), ...pieceLabels(puzzle, pieces, board, frame)];
  };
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
