// A screen is seen from behind, as a camera's ground glass is. An eye turns to what it sees, and its
// picture is the way up that the brain makes it.
import {
  axisOf,
  clamp,
  distance,
  midRange,
  MM_PER_METRE,
  originOf,
  RADIANS_PER_DEGREE,
  spreadOf,
} from "../../basics/index.js";
import { focusOfEye, RETINA_MM } from "../../kinds/index.js";
import { Field } from "../Field.js";
import { createSurface } from "../rays/surface.js";
import { withSheet } from "../routes/course.js";
import { bundleOf, ownUpOf } from "./views.js";

const { abs, min, tan } = Math;

/**
 * @typedef {object} Viewpoint
 * @property {import("./film.js").Frame} frame
 * @property {import("./views.js").View[]} views  whose fields end on the frame's surface
 * @property {{id: string}} finding  how well it is in focus, with the figures that say so
 */

/** An image narrower than this part of its screen is shown closer. */
const SMALL_IMAGE = { far: 0.25, near: 0.5 };
const ROOM = { far: 1.2, near: 1.5, eye: 1.45 };
const SHARP_WITHIN = 1 / 250;
const FURTHEST_FOCUS_MM = 1e5;
/** Other images this many radians from the main one are taken in at the same glance. */
const GLANCE = 0.45;
const SIGHT_TANGENTS = { least: 0.0005, most: 0.6 };

/** Where a target lies level, the scene's up is carried to it through the mirrors. */
function upOf({ field: { scene, course } }) {
  const reflections = course.turns.filter(({ reflects }) => reflects).length;
  return ownUpOf(course.end) ?? (ownUpOf(scene.plane) ?? 1) * (-1) ** reflections * course.end.way;
}

export const wholeFrame = ({ outerMm, way }, up) => ({
  v: 0,
  z: 0,
  widthMm: 2 * outerMm,
  up,
  right: -way * up,
});

function focusOnScreen(view, frame) {
  const { turns, end } = view.field.course;
  const isFocusing = ({ curvature, asphere, focalMm }) =>
    curvature !== 0 || asphere || focalMm !== 0;
  if (!turns.some(isFocusing)) return { id: "pinhole" };
  const { focusMm, angle } = bundleOf(view);
  const onward = [...turns.slice(turns.findLastIndex(isFocusing)), end].map(originOf);
  const sinceLensMm = onward.reduce(
    (sum, point, i) => sum + distance(point, onward[i - 1] ?? point),
    0,
  );
  if (!(focusMm > -sinceLensMm && focusMm < FURTHEST_FOCUS_MM))
    return { id: "noRealImage", blurMm: Infinity };
  if (abs(focusMm) * angle < SHARP_WITHIN * frame.widthMm) return { id: "inFocus" };
  return {
    id: focusMm > 0 ? "focusBehind" : "focusInFront",
    distanceMm: abs(focusMm),
    blurMm: abs(focusMm) * angle,
    isAtLens: focusMm < -0.9 * sinceLensMm,
  };
}

/** @returns {Viewpoint} */
export function onScreen(views, held, isWhole) {
  const whole = wholeFrame(views[0].field.course.end, upOf(views[0]));
  const places = views.flatMap((view) => view.places);
  const range = views[0].field.scene.isFar ? "far" : "near";
  const isSmall = spreadOf(places) < SMALL_IMAGE[range] * whole.widthMm && spreadOf(places) > 0;
  const wantedMm = held?.widthMm ?? (isSmall ? ROOM[range] * spreadOf(places) : Infinity);
  const widthMm = isWhole || held?.isWhole ? whole.widthMm : min(whole.widthMm, wantedMm);
  const slackMm = (whole.widthMm - widthMm) / 2;
  const frame = { ...whole, widthMm, v: clamp(midRange(places), -slackMm, slackMm) };
  return { frame, views, isWhole: slackMm === 0, finding: focusOnScreen(views[0], frame) };
}

/** The course, carried on through the pupil and an ideal lens to the retina. */
function intoEye(course, gaze, focusedD) {
  const { legs, turns } = withSheet(course, course.legs.length - 1, course.end);
  const lens = createSurface(gaze, { focalMm: 1 / (1 / RETINA_MM + focusedD / MM_PER_METRE) });
  const retina = { ...gaze, x: gaze.x + RETINA_MM * gaze.cos, y: gaze.y + RETINA_MM * gaze.sin };
  return {
    ...course,
    turns: [...turns, lens],
    legs: [...legs, { medium: legs.at(-1).medium, sheets: [] }],
    end: createSurface(retina),
  };
}

/** Whether a View is direct, by way of optics, or also reflected inside glass. */
function sortOf({ field: { course } }) {
  const isInner = ({ reflects, faceNumber }) => reflects && faceNumber >= 0;
  return Math.sign(course.turns.length) + Number(course.turns.some(isInner));
}

/** @returns {Viewpoint} */
export function inEye(eye, views, held) {
  const [main] = views;
  const isAtHand = (view) =>
    sortOf(view) === sortOf(main) && abs(midRange(view.places) - midRange(main.places)) < GLANCE;
  const places = views.filter(isAtHand).flatMap((view) => view.places);
  const gaze = axisOf({ ...eye, angleDeg: eye.angleDeg + midRange(places) / RADIANS_PER_DEGREE });
  const halfTangent = clamp(
    ROOM.eye * tan(spreadOf(places) / 2),
    SIGHT_TANGENTS.least,
    SIGHT_TANGENTS.most,
  );
  const up = upOf(main);
  const vergenceD = 1000 * bundleOf(main).vergence;
  const { accommodationD, blurD, focus } = focusOfEye(eye.props, vergenceD);
  const inFront = vergenceD - eye.props.spectaclesD < -0.25 ? "converging" : "tooFar";
  const seen = ({ scene, course }) => Field.along(scene, intoEye(course, gaze, vergenceD - blurD));
  return {
    frame: {
      v: 0,
      z: 0,
      widthMm: held?.widthMm ?? 2 * RETINA_MM * halfTangent,
      up: -up,
      right: up,
    },
    views: views.map((view) => ({ ...view, field: seen(view.field) })).filter(({ field }) => field),
    finding: {
      id: { sharp: "seenSharply", behind: "tooNear", inFront }[focus],
      accommodationD,
      blurD: abs(blurD),
    },
  };
}

/** Whether the top of the main View's subject is toward the top of the picture. */
export const isUpright = (view, isEye) =>
  (view.places[1] - view.places[0]) * view.layout.up * upOf(view) * (isEye ? -1 : 1) > 0;
