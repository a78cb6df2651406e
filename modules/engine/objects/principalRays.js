// The rays that a pupil would draw from an Object's tip. They are worked out in the optic's frame,
// as the heights at which they land on it.
import {
  clamp,
  directionOf,
  distance,
  dot,
  minus,
  originOf,
  times,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import { focalLengthOf, isIdealOptic, isLens, principalPlanesOf } from "../../kinds/index.js";
import { distantHeadingDeg, FILL } from "./light.js";
import { halfWidthOf, tipOf } from "./targets.js";

export const PRINCIPAL_RAYS = 3;

// Close to F, the ray through F lands ever further out. Past both of these it is left out.
const FURTHEST = { heights: 12, halfWidths: 4 };
const SAME_RAY_MM = 1e-3;
// Where other rays may land, and how far from a principal one, in half widths.
const SPARE = { places: [0.8, -0.8, 0.4], gap: 0.2 };

/** The u of the plane at which rays seem to turn, and of the focus that sends them on parallel. */
function landmarksOf(optic, side) {
  const { props } = optic;
  if (!isLens(optic)) return { planeU: 0, focusU: props.curvatureMm && props.curvatureMm / 2 };
  const focalMm = focalLengthOf(props);
  if (focalMm === null) return { planeU: 0, focusU: null };
  const planeU = principalPlanesOf(props)[side < 0 ? 0 : 1];
  return { planeU, focusU: planeU + side * focalMm };
}

/** The tip is [u, v, 1], or at infinity [du, dv, 0]. */
function landingsOn(optic, [u, v, w]) {
  const { planeU, focusU } = landmarksOf(optic, Math.sign(u));
  const halfMm = halfWidthOf(optic);
  const through = (axisU) => (v * (planeU - axisU)) / (u - axisU * w) || 0;
  const furthestMm = Math.max(FURTHEST.heights * Math.abs(v * w), FURTHEST.halfWidths * halfMm);
  const isNear = (height) => Math.abs(height) <= furthestMm;
  const focal = focusU === null ? [] : [through(focusU)].filter(isNear);
  const radial = isLens(optic) || focusU === null ? [] : [through(2 * focusU)].filter(isNear);
  const chosen = w ? [v, 0, ...focal, ...radial] : [0, ...focal, ...focal.map((it) => -it)];
  const reachMm = isIdealOptic(optic) ? Infinity : FILL * halfMm;
  const reached = chosen.map((height) => clamp(height, -reachMm, reachMm));
  const spare = SPARE.places
    .map((part) => part * halfMm)
    .filter((height) => reached.every((it) => Math.abs(it - height) > SPARE.gap * halfMm));
  const heights = [...reached, ...spare].filter(
    (height, i, all) => all.findIndex((it) => Math.abs(it - height) < SAME_RAY_MM) === i,
  );
  const standsAtFocus = w !== 0 && v !== 0 && focusU !== null && chosen.length < PRINCIPAL_RAYS;
  return heights
    .slice(0, standsAtFocus ? chosen.length : PRINCIPAL_RAYS)
    .map((height) => toWorld(optic, [planeU, height]));
}

const startAt = ([x, y], [dx, dy]) => ({ x, y, dx, dy });

/**
 * Each as `{x, y, dx, dy}`: parallel to the axis, through the centre, and through F. One that would
 * miss a real optic is brought inside its rim, and where two are one, another ray takes its place.
 */
export function principalRays(object, optic) {
  if (!object.props.atInfinity) {
    const tip = tipOf(object);
    return landingsOn(optic, [...toLocal(optic, tip), 1]).map((landing) =>
      startAt(tip, times(minus(landing, tip), 1 / distance(tip, landing))),
    );
  }
  const headingDeg = distantHeadingDeg(object);
  const direction = directionOf(headingDeg);
  const toTip = directionOf(headingDeg + 180 - optic.angleDeg);
  return landingsOn(optic, [...toTip, 0]).map((landing) => {
    const rangeMm = Math.abs(dot(minus(landing, originOf(object)), direction));
    return startAt(minus(landing, times(direction, rangeMm)), direction);
  });
}
