// What stands beside a leg of a route leaves no mark on its pilot ray, so it is found by geometry.
import { cosDeg, nearest, sinDeg } from "../../basics/index.js";
import { JOINT_MM } from "../../engine/index.js";
import { isBall } from "../../instruments/index.js";
import { isEye, isLens, isSource, outlinePointsOf, shapeOf } from "../../kinds/index.js";
import { clearanceAt, createSurface } from "../rays/surface.js";
import { flattenedShape, stripBetween } from "./shapes.js";

const aheadOf = ({ x, y, dx, dy }, point) => (point[0] - x) * dx + (point[1] - y) * dy;
const leftOf = ({ x, y, dx, dy }, point) => (point[1] - y) * dx - (point[0] - x) * dy;

/** A body as the card that casts its shadow. One that lies around the pilot, or in line, has none. */
function silhouetteOf(body, pilot) {
  const [right, left] = [1, -1].map((side) =>
    nearest(outlinePointsOf(body), (point) => side * leftOf(pilot, point), Infinity),
  );
  if (leftOf(pilot, right) * leftOf(pilot, left) <= 0) return null;
  return {
    ...stripBetween(right, left),
    zScale: Number(isLens(body) || isBall(body) || isEye(body)),
  };
}

/** A wall that backs a mirror lies across the leg's very end, and yet stops nothing. */
function stops(surface, { x, y, dx, dy, lengthMm }) {
  const { cos, sin } = surface;
  const t = ((surface.x - x) * cos + (surface.y - y) * sin) / (dx * cos + dy * sin);
  const v = (y + t * dy - surface.y) * cos - (x + t * dx - surface.x) * sin;
  return (
    Math.abs(t - lengthMm / 2) < lengthMm / 2 + 10 * JOINT_MM && clearanceAt(surface, v, 0) < 0
  );
}

/**
 * Surfaces for those `candidates` that may shade rays near a pilot's leg, `{x, y, dx, dy, lengthMm}`.
 * Other rays' legs may start and end further out, by the two lengths in `slackMm`.
 */
export function obstructionsOf(candidates, pilot, slackMm, elements) {
  const isAlongside = (element) =>
    outlinePointsOf(element).some((point) => aheadOf(pilot, point) > -slackMm[0]) &&
    outlinePointsOf(element).some((point) => aheadOf(pilot, point) < pilot.lengthMm + slackMm[1]);
  return candidates
    .filter((element) => !isSource(element) && isAlongside(element))
    .flatMap((element) => {
      const cos = Math.abs(
        pilot.dx * cosDeg(element.angleDeg) + pilot.dy * sinDeg(element.angleDeg),
      );
      const isSolid = shapeOf(element).isBody || isEye(element);
      const shape = isSolid ? silhouetteOf(element, pilot) : flattenedShape(element, cos, elements);
      const surface = shape && createSurface(shape, { elementId: element.id, blocks: true });
      return surface && !stops(surface, pilot) ? [surface] : [];
    });
}
