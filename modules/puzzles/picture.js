import { createFrame, drawScheme, fitView } from "../drawing/index.js";
import { traceRays } from "../engine/index.js";
import { aimLines } from "./aim.js";
import { aimMarks, boardMarks, refusedMarks } from "./marks.js";
import { placementProblem } from "./placement.js";
import { boardCorners, playScheme } from "./schemes.js";

function heldMarks(puzzle, pieces, held, frame) {
  if (placementProblem(puzzle, pieces, held)) return refusedMarks(held, frame);
  return aimMarks(aimLines(puzzle, pieces, held.id), frame);
}

export const routeMarks = ({ puzzle, pieces, held, shares }, frame) => [
  ...boardMarks(puzzle, shares, frame),
  ...(held ? heldMarks(puzzle, pieces, held, frame) : []),
];

/** A thumbnail of the bare board. It is unlit, so that it gives nothing away. */
export function puzzlePicture(puzzle, size) {
  const scheme = playScheme(puzzle, []);
  const options = { ...size, view: fitView(scheme, { ...size, points: boardCorners(puzzle) }) };
  return [
    ...drawScheme(scheme, { ...options, rays: traceRays([]), labels: false }),
    ...boardMarks(puzzle, null, createFrame(options)),
  ];
}
