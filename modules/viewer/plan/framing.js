import { clamp, cosDeg, sinDeg, sumOf, toLocal } from "../../basics/index.js";
import { takesReadings } from "../../kinds/index.js";
import { dot3, extremes, fit, outermost } from "./fit.js";

// A yaw of 0 looks along +y, as the board is read; a positive one moves round toward −x.
const YAWS_DEG = Array.from({ length: 12 }, (_, i) => 18 + 5 * i);
// Seen more from the side than this, a picture is too narrow to make out.
const PICTURES_FROM_YAW_DEG = 40;
const PITCH_CHANGES_DEG = [-10, -5, 0, 5, 10];
const HIGHEST_PITCH_DEG = 52;
const BEST_BROADSIDE = 0.76;

/** Grows with the box around a picture, and with the room that it takes along both diagonals. */
function fullness(picture) {
  const extent = (x, y) => extremes(picture, [x, y, 0]).size;
  return (extent(1, 0) * extent(0, 1)) ** 2.2 * (extent(1, 1) * extent(1, -1)) ** 0.3;
}

function hides({ element, halfHeight, isOpaque }, point, position) {
  if (!isOpaque) return false;
  const [[u1, v1], [u2, v2]] = [toLocal(element, point), toLocal(element, position)];
  const t = u1 / (u1 - u2);
  const isWithin = Math.abs(v1 + t * (v2 - v1)) < 0.55 * element.props.lengthMm;
  return t > 0 && t < 1 && isWithin && t * Math.abs(position[2]) < halfHeight;
}

/** From −1 to 1: how well a face is turned to the camera. */
function facingOf({ point, normal }, position) {
  const toCamera = position.map((value, i) => value - point[i]);
  return clamp((2.2 * dot3(normal, toCamera)) / Math.hypot(...toCamera), -1, 1);
}

const isAnyHidden = (faces, position) =>
  faces.some((face) =>
    takesReadings(face.element)
      ? faces.some((other) => hides(other, face.point, position))
      : face.mustShow && facingOf(face, position) < 0.8,
  );

/** From −1 to 1: how well the lit faces show, taken together. */
function exposure(faces, position) {
  let [seen, all] = [0, 0];
  for (const face of faces) {
    const facing = facingOf(face, position);
    seen += face.weight * (face.isOpaque ? facing : Math.max(facing, -facing / 2));
    all += face.weight;
  }
  return seen / all || 0;
}

/** From 0 to 1: how far from end-on the light is seen. Bends and foci show only from the side. */
function broadside(runs, yaw, pitch) {
  const [cos, sin, tilt] = [cosDeg(yaw), sinDeg(yaw), sinDeg(pitch) ** 2];
  const seen = sumOf(runs, ([x, y, z]) =>
    Math.hypot(x * cos - y * sin, tilt * (x * sin + y * cos), z),
  );
  return seen / sumOf(runs, (run) => Math.hypot(...run)) || 1;
}

/** The camera's `position` and `target` at the angle from which a subject best fills a frame. */
export function openingView(subject, size) {
  const { points, faces, runs, pitchDeg, tallFramePitchDeg, hasPictures, toBoard } = subject;
  const outline = outermost(points);
  // Posts must be in the picture, but it is the optics that should fill it.
  const top = extremes(outline, [0, 0, 1]).most;
  const optics = outline.map(([x, y, z]) => [x, y, z < -top ? 0 : z]);
  const tallness = clamp(size.height / size.width - 1, 0, 1);
  const bestPitch = pitchDeg + tallness * (tallFramePitchDeg - pitchDeg);

  function viewFrom(yaw, change) {
    const pitch = Math.min(HIGHEST_PITCH_DEG, bestPitch + change);
    const { position, pictureOf } = fit(outline, yaw, pitch, size);
    const shown = exposure(faces, toBoard(position));
    const clarity = (1.15 + shown) * Math.min(BEST_BROADSIDE, broadside(runs, yaw, pitch)) ** 3;
    const ease = (isAnyHidden(faces, toBoard(position)) ? 0.3 : 1) / (1 + (change / 14) ** 2);
    return { yaw, pitch, shown, merit: fullness(pictureOf(optics)) * clarity * ease };
  }
  const bestOf = (candidates) =>
    candidates
      .flatMap((yaw) => PITCH_CHANGES_DEG.map((change) => viewFrom(yaw, change)))
      .reduce((best, view) => (view.merit > best.merit ? view : best));

  // From the near left, the bench reads like the board. Any other side must be much better.
  const yaws = YAWS_DEG.filter((yaw) => !hasPictures || yaw > PICTURES_FROM_YAW_DEG);
  const near = bestOf(yaws);
  const far =
    near.shown < 0.2 || faces.some(({ mustShow }) => mustShow)
      ? bestOf(yaws.flatMap((yaw) => [-yaw, 180 - yaw]))
      : near;
  const { yaw, pitch } = far.merit > 1.8 * near.merit ? far : near;
  // The outline is enough to choose an angle, but can miss a point that touches the frame.
  const { position, target } = fit(points, yaw, pitch, size);
  return { position, target };
}
