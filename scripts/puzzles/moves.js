// What a player might try next: put a piece on the light and aim it, or adjust one.
import {
  directionOf,
  distance,
  headingDeg,
  midpoint,
  minus,
  originOf,
  plus,
  roundTo,
  sumOf,
  times,
} from "../../modules/basics/index.js";
import { endsOf } from "../../modules/engine/index.js";
import { isMirror, outlineOf, worldOutlineOf } from "../../modules/kinds/index.js";
import { isInBox, SNAPPING } from "../../modules/puzzles/index.js";

const LONGEST_LEG_MM = 200;

const placed = (piece, [x, y], angleDeg) => ({ ...piece, x, y, angleDeg });

/** A point of the traced light, bright and long stretches being the likeliest. */
function pointOnLight(rays, bounds, random) {
  const lengthOf = (i) => Math.min(LONGEST_LEG_MM, distance(...endsOf(rays, i)));
  const weights = Array.from(rays.share, (share, i) => Math.sqrt(share * lengthOf(i)));
  const total = sumOf(weights);
  for (;;) {
    let left = random.between(0, total);
    const i = weights.findIndex((weight) => (left -= weight) <= 0);
    const [from, to] = endsOf(rays, i);
    const heading = headingDeg(from, to);
    const point = plus(from, times(directionOf(heading), random.between(0, lengthOf(i))));
    if (isInBox(bounds, point)) return { point, heading };
  }
}

/** Somewhere worth sending light: a target, another element, or the gap between two. */
function landmark({ board, targets }, pieces, random) {
  const elements = [...board, ...pieces];
  const corner = () => random.pick(worldOutlineOf(random.pick(elements)).flat());
  if (random.chance(0.3)) return originOf(random.pick(targets));
  return random.chance(0.3) ? originOf(random.pick(elements)) : midpoint(corner(), corner());
}

export function putOnLight(puzzle, { pieces, rays }, piece, random) {
  const { point, heading } = pointOnLight(rays, puzzle.bounds, random);
  const reflects = isMirror(piece) || piece.props.dichroic;
  let angleDeg = random.between(-180, 180);
  if (random.chance(0.6)) {
    const leaving = directionOf(headingDeg(point, landmark(puzzle, pieces, random)));
    angleDeg = reflects
      ? headingDeg(leaving, directionOf(heading))
      : heading + random.pick([0, 0, 0, 45, -45, 90, -90, 135, -135, 180]);
  } else if (random.chance(0.5)) {
    angleDeg = roundTo(angleDeg, SNAPPING.angleStepDeg);
  }
  const reach = random.chance(0.5) ? distance([0, 0], outlineOf(piece)[0][0]) : 0;
  const offCentre = times(directionOf(heading + 90), random.between(-reach, reach));
  return placed(piece, minus(point, offCentre), angleDeg);
}

/** A move, a turn or both, of any size from a hair's breadth to a finger's. */
export function adjust(piece, random) {
  const size = () => (random.chance(0.3) ? 0 : 10 ** random.between(-0.8, 1.3));
  const shift = times(directionOf(random.between(0, 360)), size());
  return placed(
    piece,
    plus(originOf(piece), shift),
    piece.angleDeg + random.pick([-1, 1]) * size(),
  );
}
