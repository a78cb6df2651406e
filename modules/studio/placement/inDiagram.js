// Where an Object, and what is added to one, land so that the first diagram is a good one.
import {
  headingDeg,
  nearest,
  originOf,
  remainder,
  roundTo,
  roundToDigits,
  toLocal,
  toWorld,
} from "../../basics/index.js";
import { gridStepMm } from "../../drawing/index.js";
import { isOptic, targetOf } from "../../engine/index.js";
import { across, imagingOf, pointOn } from "../../instruments/index.js";
import {
  focalLengthOf,
  hasOpticalAxis,
  isEye,
  isLens,
  isMirror,
  isObject,
  isScreen,
  isSource,
  modeOf,
} from "../../kinds/index.js";
import { tidied } from "./sizes.js";

// Beyond 2F the image is real, inverted and diminished, and no two distances are equal.
const FOCAL_LENGTHS = { first: 2.5, later: 2 };
const USUAL_MM = { object: 150, planeMirror: 80, sheet: 80, eyeBeyond: 20 };
const EYE_ASIDE_MM = 50;
const [LEAST_HALF_SCREEN_MM, MOST_HALF_SCREEN_MM] = [10, 400];

const focalMmOf = (optic) =>
  Math.abs(isLens(optic) ? focalLengthOf(optic.props) : optic.props.curvatureMm / 2);

const objectDistanceFor = (optic) =>
  roundToDigits(FOCAL_LENGTHS.first * focalMmOf(optic), 2) || USUAL_MM.planeMirror;

const at = (element, point, angleDeg) => {
  const [x, y] = point.map(tidied);
  return { ...element, x, y, angleDeg };
};

const headingOf = ({ cos, sin }) => tidied(headingDeg([0, 0], [cos, sin]));

const lengthened = (sheet) => ({
  ...sheet,
  props: { ...sheet.props, lengthMm: Math.max(sheet.props.lengthMm, USUAL_MM.sheet) },
});

const isPlaneMirror = (it) => isOptic(it) && modeOf(it).id === "flat" && it.props.reflectance === 1;

function placeObject(object, elements, frame) {
  if (elements.length === 0) {
    const centre = [frame.cx, frame.cy].map((mm) => roundTo(mm, gridStepMm(frame.zoom)));
    return at(object, [centre[0] - USUAL_MM.object, centre[1]], 0);
  }
  const first = nearest(elements.filter(hasOpticalAxis), ({ x }) => x, Infinity);
  if (!first) return null;
  const angleDeg = isLens(first) ? remainder(first.angleDeg, 180) : first.angleDeg;
  return at(object, toWorld({ ...first, angleDeg }, [-objectDistanceFor(first), 0]), angleDeg);
}

/** Before a mirror a screen keeps to the image's side of the axis, so that the light gets past it. */
function halfScreenAt(screen, { image, backAxis }) {
  const lengthMm = tidied(2 * Math.abs(across(backAxis, ...image.point)));
  if (lengthMm < LEAST_HALF_SCREEN_MM || lengthMm > MOST_HALF_SCREEN_MM) return null;
  return at({ ...screen, props: { ...screen.props, lengthMm } }, image.point, headingOf(backAxis));
}

/** A screen goes where the last optic makes its image, and an eye or a further optic beyond that image. */
function placeAfterImage(element, object, elements) {
  const last = imagingOf(elements)
    .find(({ sourceId }) => sourceId === object.id)
    .chains[0]?.at(-1);
  const optic = last?.image.isReal && elements.find(({ id }) => id === last.elementId);
  if (!optic || elements.some(isScreen)) return null;
  if (!isLens(optic))
    return isScreen(element) && isMirror(optic) && last.image.point
      ? halfScreenAt(element, last)
      : null;
  const { backAxis, imageMm } = last;
  const angleDeg = headingOf(backAxis);
  if (isScreen(element)) return at(lengthened(element), pointOn(backAxis, imageMm), angleDeg);
  if (isEye(element)) {
    const readingMm = roundTo(imageMm + element.props.nearPointMm + USUAL_MM.eyeBeyond, 10);
    return at(element, pointOn(backAxis, readingMm), angleDeg);
  }
  const beyondMm = roundToDigits(imageMm + FOCAL_LENGTHS.later * focalMmOf(element), 3);
  return hasOpticalAxis(element) ? at(element, pointOn(backAxis, beyondMm), angleDeg) : null;
}

/** Before a mirror an eye stands under the Object, which would hide its own image, and faces that image. */
function placeBeforeMirror(eye, object, mirror) {
  const [rangeMm] = toLocal(object, originOf(mirror));
  const backMm = Math.max(0, eye.props.nearPointMm - 2 * rangeMm);
  const point = toWorld(object, [-backMm, -Math.sign(object.props.heightMm) * EYE_ASIDE_MM]);
  return at(eye, point, remainder(object.angleDeg + 180, 360));
}

/** The element in its place in a ray diagram, or null if it has none. */
export function inDiagram(element, elements, frame) {
  if (isObject(element)) return placeObject(element, elements, frame);
  const lit = elements.filter(({ enabled }) => enabled);
  const object = lit.findLast(isSource);
  if (!object || !isObject(object)) return null;
  const target = targetOf(object, lit);
  const isMirrorAlone = lit.length === 2 && target && isPlaneMirror(target);
  if (isEye(element) && isMirrorAlone && target.angleDeg === object.angleDeg)
    return placeBeforeMirror(element, object, target);
  if (target && isOptic(target)) return placeAfterImage(element, object, elements);
  if (target || !(hasOpticalAxis(element) || isPlaneMirror(element))) return null;
  const optic = isPlaneMirror(element) ? lengthened(element) : element;
  return at(optic, toWorld(object, [objectDistanceFor(optic), 0]), object.angleDeg);
}
