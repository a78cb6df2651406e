import { cosDeg } from "../../basics/index.js";
import { boxCornersOf, isBlock, isObject } from "../../kinds/index.js";
import { boxAround } from "./extent.js";

/**
 * How the board stands in the room. A point of the board is [x, y, z], with z toward its reader.
 * In the room z is up, and the bench is level.
 * @typedef {object} Stance
 * @property {boolean} isUpright
 * @property {(point: number[]) => number[]} toRoom
 * @property {(point: number[]) => number[]} toBoard
 * @property {(direction: number[]) => number[]} turn the same as `toRoom`, for a direction
 * @property {(element: object) => number} gripOf the side that its mount holds: the sign of v, or 0
 *   for the back of the board
 */

const STANDS_FROM_COSINE = 0.7;
const IN_THE_WAY_FROM = 0.25;
const POST_REACH_GAUGES = 2;

const same = (point) => point;

/** @type {Stance} */
export const LYING = { isUpright: false, toRoom: same, toBoard: same, turn: same, gripOf: () => 0 };

/** The board as a side view. An element stands on a post if that would cross no part and no beam. */
export function uprightStance({ elements, rays, box, sizes }) {
  const middle = box.centre[1];
  const reach = POST_REACH_GAUGES * sizes.gauge;
  const boxes = new Map(elements.map((it) => [it, boxAround(boxCornersOf(it))]));
  // An Object's principal rays may pass under the lens, and are only a construction there.
  const beams = rays.filter(
    (ray) => ray.intensity > IN_THE_WAY_FROM && ray.target && !ray.isGlow && !isObject(ray.source),
  );

  function isClearBelow(element) {
    const { x } = element;
    const bottom = boxes.get(element).low[1];
    const liesBelow = ({ low, high }) =>
      high[1] < bottom && low[0] < x + reach && high[0] > x - reach;
    const runsBelow = ({ from, to }) =>
      (from[0] - x) * (to[0] - x) < 0 &&
      from[1] + ((to[1] - from[1]) * (x - from[0])) / (to[0] - from[0]) < bottom;
    return ![...boxes.values()].some(liesBelow) && !beams.some(runsBelow);
  }

  function gripOf(element) {
    const cosine = cosDeg(element.angleDeg);
    const stands = !isBlock(element) && Math.abs(cosine) > STANDS_FROM_COSINE;
    return stands && isClearBelow(element) ? -Math.sign(cosine) : 0;
  }

  return {
    isUpright: true,
    toRoom: ([x, y, z]) => [x, -z, y - middle],
    toBoard: ([x, y, z]) => [x, z + middle, -y],
    turn: ([x, y, z]) => [x, -z, y],
    gripOf,
  };
}

/** The `centre` and `size` of the part of the bench that lies under a planned scene. */
export const footprintOf = ({ box, stance }) => ({
  centre: stance.toRoom([...box.centre, 0]).slice(0, 2),
  size: stance.turn([...box.size, 0]).slice(0, 2),
});
