import { findIncidences } from "../../instruments/index.js";
import { formatAmount } from "../../text/index.js";
import { isOnScreen, toScreen } from "../frame.js";
import { isClearOf, polylines, textBox } from "../shapes.js";
import { angleShapes } from "./annotations.js";
import { around, dashed, hasRoomForCaptions, keptInside } from "./pen.js";

const NORMAL_REACH = 62;
const BEHIND_MIRROR = 0.15;
const WEDGE_RADII = [36, 58];
const MOST_NAMED = 12;
const LEAST_ANGLE_DEG = 0.05;

/** The angles of an Incidence that are large enough to mark, each with its `name`. */
const namedAngles = ({ angles }, units) =>
  angles
    .filter(({ turnDeg }) => Math.abs(turnDeg) >= LEAST_ANGLE_DEG)
    .map((angle) => ({
      ...angle,
      name: formatAmount(Math.abs(angle.turnDeg), "deg", units, { digits: 3 }),
    }));

/** A dashed normal wherever a ray meets a surface, and those of its angles that have room. */
export function normalShapes(rays, frame, covered) {
  const { ink, measure } = frame.colors;
  const shown = findIncidences(rays)
    .flat()
    .filter(({ point }) => isOnScreen(frame, toScreen(frame, point)));
  const normals = shown.map(({ point, normalDeg, face }) =>
    [1, face.isInterface ? -1 : -BEHIND_MIRROR].map((part) =>
      around(frame, point, part * NORMAL_REACH * frame.symbolScale, normalDeg),
    ),
  );

  const taken = [];
  const clearOf = (boxes) => (shapes) => isClearOf(boxes, shapes.at(-1));
  function wedgeShapes(point, angle) {
    if (taken.length === MOST_NAMED || !hasRoomForCaptions(frame)) return [];
    const free = WEDGE_RADII.map((size) =>
      angleShapes(frame, point, { ...angle, radius: size * frame.symbolScale, color: measure }).map(
        (shape) => (shape.text ? keptInside(frame, shape) : shape),
      ),
    ).filter(clearOf(taken));
    const shapes = free.find(clearOf(covered)) ?? free[0];
    if (shapes) taken.push(textBox(shapes.at(-1)));
    return shapes ?? [];
  }

  return [
    polylines(normals, { stroke: ink, strokeOpacity: 0.8, ...dashed(frame, [4, 3]) }),
    ...shown.flatMap((it) =>
      namedAngles(it, frame).flatMap((angle) => wedgeShapes(it.point, angle)),
    ),
  ];
}
