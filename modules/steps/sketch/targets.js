// What the engine says that each part of a drawing should be.
import {
  directionOf,
  distance,
  headingDeg,
  memoized,
  originOf,
  plus,
  times,
} from "../../basics/index.js";
import { describeFace, ENDED, endOf, startOf } from "../../engine/index.js";
import { findFoci, findIncidences } from "../../instruments/index.js";
import { hasOpenings, isBlock, isFilter, isLens, isSource } from "../../kinds/index.js";
import { isInBox, untilOutside } from "../../puzzles/index.js";
import { asOnPaper, rayOf, stageAt } from "../../quantities/index.js";
import { boundsOf } from "../setup.js";
import { placesOf } from "../setupShapes.js";
import { legAdvice } from "./advice.js";
import { surfacesOf } from "./lines.js";

/**
 * A `part`, with its truth. Its `form` says what the learner's points mean:
 *   "legs"    each aims one straight leg, from `start` or from the surface that the leg before met
 *   "point"   the one point is the place
 *   "stroke"  the two points are its ends
 * @typedef {object} Target
 * @property {number[][]} right  points that are a right answer
 * @property {number} within  in degrees for legs and lines, and otherwise in millimetres
 * @property {number[]} [headings]  of the legs, each with its `advice`
 * @property {?number} [arrivalDeg]  the heading of the light that arrives at `start`
 * @property {number[]} [centre]  of a wavelet, whose one point may be anywhere on its rim
 * @property {number[][]} [given]  the light that is shown meanwhile
 */

/** Within this, a leg is pulled onto a guide. So a ray that is drawn by rule, if it passes, is exact. */
export const RULED_DEG = 3;
const FREEHAND_DEG = 6;
// As parts of the board's span.
const NEAR = { point: 0.04, arrow: 0.12 };
const GUIDE_LENGTH = 0.3;
const SAME_PLACE_MM = 0.01;
const MOST_LEGS = 6;

/** A part's ray as its `corners`. It has none where it only passes a filter or an opening. */
function pathOf(part, elements) {
  const source = elements.find(({ id }) => id === part.of);
  const ray = source && rayOf(source, elements, part);
  if (!ray) return null;
  const { rays, path } = ray;
  const passes = (element) => element && (isFilter(element) || hasOpenings(element));
  const arrivals = path
    .map((segment, i) => ({ segment, next: path[i + 1] }))
    .filter(({ segment }) => distance(startOf(rays, segment), endOf(rays, segment)) > SAME_PLACE_MM)
    .filter(
      ({ segment, next }) => next === undefined || !passes(rays.elements[rays.element[segment]]),
    );
  const corners = [startOf(rays, 0), ...arrivals.map(({ segment }) => endOf(rays, segment))];
  const isCurved = path.some((segment) => rays.ended[segment] === ENDED.BENT);
  const wavelengthsNm = part.wavelengthNm ? [part.wavelengthNm] : source.props.wavelengthsNm;
  return arrivals.length > 0 ? { rays, arrivals, corners, isCurved, wavelengthsNm } : null;
}

const lightOn = ({ corners, wavelengthsNm }, legs) => ({
  given: corners.slice(0, legs + 1),
  wavelengthsNm,
});

const endWithin = (box, from, to) =>
  isInBox(box, from) ? untilOutside(box, [from, to]).at(-1) : to;

function rayTarget(part, { elements, box }) {
  const path = pathOf(part, elements);
  const { given = part.aim || part.through ? 0 : 1, legs = MOST_LEGS } = part;
  const hidden = path?.corners.slice(given, given + legs + 1) ?? [];
  const first = path?.rays.elements[path.rays.element[path.arrivals[0].segment]];
  if (hidden.length < 2 || path.isCurved || (part.aim === "radial" && isLens(first ?? {})))
    return null;
  const ends = hidden.slice(1);
  return {
    form: "legs",
    start: hidden[0],
    arrivalDeg: given > 0 ? headingDeg(path.corners[given - 1], hidden[0]) : null,
    headings: ends.map((end, i) => headingDeg(hidden[i], end)),
    advice: ends.map((_, i) => legAdvice(part, path.rays, path.arrivals, given + i, elements)),
    right: ends.map((end, i) => endWithin(box, hidden[i], end)),
    surfaces: surfacesOf(part.aim ? elements.map(asOnPaper) : elements),
    within: part.aim ? RULED_DEG : FREEHAND_DEG,
    ...lightOn(path, given),
  };
}

/** One leg that nothing stops. */
const guideTarget = (part, path, { box, spanMm }, { start, heading, ...rest }) => ({
  form: "legs",
  start,
  headings: [heading],
  advice: [part.kind],
  right: [endWithin(box, start, plus(start, times(directionOf(heading), GUIDE_LENGTH * spanMm)))],
  surfaces: [],
  ...lightOn(path, part.given ?? 0),
  ...rest,
});

function normalTarget(part, board) {
  const path = pathOf(part, board.elements);
  const segment = path?.arrivals[(part.surface ?? 1) - 1]?.segment;
  const face = segment !== undefined && describeFace(path.rays, segment);
  if (!face) return null;
  const start = originOf(face);
  const marked = findIncidences(path.rays)
    .flat()
    .find(({ point }) => distance(point, start) < SAME_PLACE_MM);
  const heading = marked?.normalDeg ?? headingDeg([0, 0], face.normal);
  return guideTarget(part, path, board, { start, heading, arrivalDeg: null, within: FREEHAND_DEG });
}

function extensionTarget(part, board) {
  const path = pathOf(part, board.elements);
  if (!path || path.corners.length < 3) return null;
  const arrivalDeg = headingDeg(path.corners.at(-1), path.corners.at(-2));
  return guideTarget(part, path, board, {
    start: path.corners.at(-2),
    heading: arrivalDeg,
    arrivalDeg,
    within: RULED_DEG,
  });
}

function imageTarget(part, { elements, spanMm }) {
  const { point, foot, isReal } = stageAt({ id: part.of }, elements, part.source)?.image ?? {};
  return point && { form: "point", right: [point], foot, isReal, within: NEAR.point * spanMm };
}

function placedTarget(form, points, within, { elements }) {
  const right = placesOf(points, elements);
  return right && { form, right, within };
}

function waveletTarget({ from, to }, { elements, spanMm }) {
  const [centre, rim] = placesOf([from, to], elements) ?? [];
  return rim && { form: "point", right: [rim], centre, within: NEAR.point * spanMm };
}

const TARGETS = {
  ray: rayTarget,
  normal: normalTarget,
  extension: extensionTarget,
  image: imageTarget,
  point: ({ at }, board) => placedTarget("point", [at], NEAR.point * board.spanMm, board),
  arrow: ({ from, to }, board) =>
    placedTarget("stroke", [from, to], NEAR.arrow * board.spanMm, board),
  line: ({ from, to }, board) => placedTarget("stroke", [from, to], FREEHAND_DEG, board),
  wavelet: waveletTarget,
};

/** The points through which a pupil would lay a ruler, and the directions in which. */
function guidesOf({ scheme: { overlays }, marks, parts }, elements) {
  const { axes, foci } = overlays.axis ? findFoci(elements) : { axes: [], foci: [] };
  return {
    landmarks: [
      ...foci.map(({ point }) => point),
      ...elements.filter((it) => !isBlock(it) && !isSource(it)).map(originOf),
      ...marks
        .filter(({ kind }) => kind === "dot")
        .flatMap(({ points }) => placesOf(points, elements) ?? []),
      ...parts.filter(({ through }) => through).map(({ through }) => through),
    ],
    axisHeadings: axes.flatMap(({ cos, sin }) =>
      [0, 180].map((turn) => headingDeg([0, 0], [cos, sin]) + turn),
    ),
  };
}

/** A drawing step's `targets`, of which an impossible one is null, and the guides that strokes snap to. */
export const sketchOf = memoized((step) => {
  const elements = step.scheme.elements.filter(({ enabled }) => enabled);
  const [[left, bottom], [right, top]] = boundsOf(step);
  const spanMm = Math.max(right - left, top - bottom);
  const board = { elements, box: { left, bottom, right, top }, spanMm };
  const targets = step.parts.map((part) => {
    const target = TARGETS[part.kind](part, board);
    return target ? { ...target, part, spanMm, within: part.within ?? target.within } : null;
  });
  return { targets, ...guidesOf(step, elements) };
});
