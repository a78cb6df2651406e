// What a board draws of its light at one step of a drag. It is plain data both ways, so that another
// thread can do the drawing.
import {
  captionedOverlays,
  cornerBoxes,
  darkSidesOf,
  draftRayShapes,
  handleBoxes,
  magnifiedRayShapes,
  traceDraft,
  truncationShapes,
} from "../drawing/index.js";
import { searchAhead } from "../instruments/index.js";
import { handlesOf } from "./handles.js";

const NONE = [];

/**
 * How a board shows the words over its light.
 * @typedef {object} Wording
 * @property {string[]} selection
 * @property {?string} handles  their mode, if it has any
 * @property {{left?: number, right?: number}} corners  the points that its controls take at the foot
 * @property {boolean} wavelengthLabels
 */

/** The overlays of a LitScheme on a board, with its `readings`. */
export function boardOverlays(lit, frame, readings, wording) {
  const { selection, handles, corners, wavelengthLabels } = wording;
  // Handles that a drag hides count too, so that no caption jumps on its release.
  const covered = [
    ...(handles ? handleBoxes(handlesOf(lit, selection, frame, handles), frame) : NONE),
    ...cornerBoxes(corners, frame),
  ];
  return captionedOverlays(lit, lit.rays, frame, { wavelengthLabels, covered, readings });
}

/**
 * The shapes of a LitScheme's `rays`, of their `closeUp` and of its `overlays`, with the `darkSides`
 * of its screens. Each is left empty unless it is asked for:
 *   hasRays              the rays
 *   magnified            the point in the middle of the magnifier
 *   wording, readings    the overlays, and the marks of rays that were cut short
 */
export const drawStepLight = (lit, { frame, hasRays, magnified, wording, readings }) => ({
  rays: hasRays ? draftRayShapes(lit, frame) : NONE,
  closeUp: magnified ? magnifiedRayShapes(lit, magnified, frame) : NONE,
  overlays: wording
    ? [...boardOverlays(lit, frame, readings, wording), ...truncationShapes(lit.rays, frame)]
    : NONE,
  darkSides: wording ? darkSidesOf(lit.rays) : {},
});

/** The same as a job, which traces a scheme as its `device` would. */
export function* traceStepLight({ device, wanted, ...scheme }) {
  const rays = traceDraft(scheme.elements, device);
  yield;
  if (wanted.wording) yield* searchAhead(scheme);
  return drawStepLight({ ...scheme, rays }, wanted);
}
