// A scheme as a route puzzle: some of its parts go into the toolkit, and a target marks where its ray went.
import { between, distance, originOf, roundTo, spreadOf } from "../../basics/index.js";
import { endsOf } from "../../engine/index.js";
import { boxCornersOf, faceCountOf, isBlock, isLens, isMirror } from "../../kinds/index.js";
import { FINE_TURN_DEG, fireBeam, posesOf, SNAPPING } from "../../puzzles/index.js";
import { rayOf } from "../../quantities/index.js";
import { phrase } from "../../text/index.js";
import { PUZZLE_RULES, ROUTE_LIMITS } from "../puzzles.js";
import { elementsMetBy } from "./topics.js";

const FREE_FLIGHT_MM = 60;
const MARGIN_MM = 25;
const LEAST_RADIUS_MM = 6;
const RADII_TO_A_SPAN = 30;
// A puzzle is traced whole at each shot, on the thread that draws.
const MOST_FACES = 200;

/** As near to its place as a finger can put it. */
const snapped = ({ x, y, angleDeg, ...piece }) => ({
  ...piece,
  x: roundTo(x, SNAPPING.gridMm),
  y: roundTo(y, SNAPPING.gridMm),
  angleDeg: roundTo(angleDeg, FINE_TURN_DEG),
});

function endOfRay({ rays, path }) {
  const [from, to] = endsOf(rays, path.at(-1));
  return rays.element[path.at(-1)] >= 0
    ? to
    : between(from, to, FREE_FLIGHT_MM / distance(from, to));
}

/** Its pieces are the optics that are `movable`, or if none is, all that the ray meets. */
export function routeProposal({ source, elements, ray }, movable) {
  const optics = elements.filter((it) => isMirror(it) || isLens(it) || isBlock(it));
  const met = ray ? elementsMetBy(ray).map(({ id }) => id) : [];
  const pieces = [movable, met]
    .map((ids) => optics.filter(({ id }) => ids.includes(id)))
    .find(({ length }) => length > 0);
  if (!pieces || pieces.length > ROUTE_LIMITS.pieces || faceCountOf(elements) > MOST_FACES)
    return null;
  const solved = rayOf(
    source,
    elements.map((it) => (pieces.includes(it) ? snapped(it) : it)),
    {},
  );
  if (!solved) return null;

  const [x, y] = endOfRay(solved).map((mm) => roundTo(mm, 0.1));
  const points = [[x, y], ...elements.flatMap((it) => [originOf(it), ...boxCornersOf(it)])];
  const [[left, right], [bottom, top]] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    return [Math.min(...values) - MARGIN_MM, Math.max(...values) + MARGIN_MM].map((mm) =>
      roundTo(mm, SNAPPING.gridMm),
    );
  });
  const spanMm = Math.max(spreadOf([left, right]), spreadOf([bottom, top]));
  return {
    question: {
      id: "route",
      kind: "route",
      prompt: phrase("tasks:ask.route"),
      pieces: pieces.map(({ id }) => id),
      targets: [
        { x, y, radiusMm: Math.max(LEAST_RADIUS_MM, Math.round(spanMm / RADII_TO_A_SPAN)) },
      ],
      bounds: { left, right, bottom, top },
    },
    isFair: ({ puzzle }) =>
      !fireBeam(puzzle, []).solved &&
      PUZZLE_RULES.route.isSolved(puzzle, { poses: posesOf(puzzle.solution.map(snapped)) }),
  };
}
