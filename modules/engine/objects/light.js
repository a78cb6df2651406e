// The light of an Object leaves its tip, and just fills whatever it aims at.
import {
  headingDeg,
  midRange,
  originOf,
  spreadOf,
  toLocal,
  toWorld,
  turnDeg,
} from "../../basics/index.js";
import { hasOpenings, isEye, isObject, worldOutlineOf } from "../../kinds/index.js";
import { isOptic, targetOf, tipOf } from "./targets.js";

/** The part of a target's width that rays may use, which keeps them off its rim. */
export const FILL = 0.94;
const UNAIMED = { spreadDeg: 20, beamWidthMm: 20 };

/** The way that the light goes from the top of an Object at infinity. */
export const distantHeadingDeg = ({ angleDeg, props }) => angleDeg - props.angularSizeDeg;

/** Points that the light must span. Of a thick lens, a ray has to pass both faces. */
function edgesOf(target) {
  const { count, pitchMm, widthMm } = target.props;
  if (hasOpenings(target) || isEye(target)) {
    const openMm = isEye(target) ? target.props.lengthMm : (count - 1) * pitchMm + widthMm;
    return [-0.5, 0.5].map((side) => toWorld(target, [0, side * openMm]));
  }
  const points = worldOutlineOf(target).flat();
  if (!isOptic(target)) return points;
  points.sort((a, b) => toLocal(target, a)[1] - toLocal(target, b)[1]);
  return [points[0], points.at(-1)];
}

const plainSource = (object, [x, y], angleDeg, size) => ({
  ...object,
  x,
  y,
  angleDeg,
  props: { ...object.props, mode: "beam", spreadDeg: 0, beamWidthMm: 0, ...size },
});

function fanOnto(target, object) {
  const tip = tipOf(object);
  if (!target) return plainSource(object, tip, object.angleDeg, { spreadDeg: UNAIMED.spreadDeg });
  const aimDeg = headingDeg(tip, originOf(target));
  const turns = edgesOf(target).map((edge) => turnDeg(aimDeg, headingDeg(tip, edge)));
  return plainSource(object, tip, aimDeg + midRange(turns), { spreadDeg: FILL * spreadOf(turns) });
}

function beamOnto(target, object) {
  const front = { ...object, angleDeg: distantHeadingDeg(object) };
  const heights = target ? edgesOf(target).map((edge) => toLocal(front, edge)[1]) : [0];
  const beamWidthMm = target ? FILL * spreadOf(heights) : UNAIMED.beamWidthMm;
  return plainSource(object, toWorld(front, [0, midRange(heights)]), front.angleDeg, {
    beamWidthMm,
  });
}

/** The point source or parallel beam that gives an Object's light. Any other source is its own. */
export function lightOf(source, wholeElements) {
  if (!isObject(source)) return source;
  const lit = wholeElements.filter(({ enabled }) => enabled);
  return (source.props.atInfinity ? beamOnto : fanOnto)(targetOf(source, lit), source);
}

/** The same for an Object's foot, whose light keeps to the axis and so finds every optic on it. */
export const footLightOf = (source, wholeElements) =>
  isObject(source)
    ? lightOf(
        { ...source, props: { ...source.props, heightMm: 0, angularSizeDeg: 0 } },
        wholeElements,
      )
    : source;
