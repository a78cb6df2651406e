import { NO_READINGS, showsImages } from "../../instruments/index.js";
import { textBoxesIn } from "../shapes.js";
import { annotationShapes } from "./annotations.js";
import { axisShapes } from "./axes.js";
import { distanceShapes } from "./distances.js";
import { eyeVerdictShapes } from "./eyeVerdicts.js";
import { imageShapes, planeShapes } from "./images.js";
import { normalShapes } from "./normals.js";
import { darkSidesOf, patternShapes } from "./patterns.js";
import { directionShapes, polarizationShapes } from "./rayMarks.js";
import { readoutShapes } from "./readouts.js";
import { sightShapes } from "./sight.js";

export { annotationCaption, annotationShapes, draftShapes } from "./annotations.js";
export { axisShapes, lensReportShapes } from "./axes.js";
export { cornerBoxes } from "./pen.js";
export { imagePointers } from "./pointers.js";
export { probeShapes } from "./probe.js";
export { captionsBeside } from "./readouts.js";
export { sightShapes };

/**
 * The `readings`, and the overlays that are on. Brightness is applied to the rays instead. Words keep
 * clear of one another: those with the least choice of place are set first.
 */
export function overlayShapes(
  { elements, annotations = [], overlays },
  rays,
  frame,
  { readings = NO_READINGS, covered = [] } = {},
) {
  const taken = [...covered];
  function set(shapes) {
    taken.push(...textBoxesIn(shapes));
    return shapes;
  }
  set(annotations.flatMap((annotation) => annotationShapes(annotation, frame)));
  const axes = set(overlays.axis ? axisShapes(elements, frame, { rays, covered: taken }) : []);
  const distances = set(overlays.equation ? distanceShapes(rays, frame, taken) : []);
  // What an eye sees is worked out afresh, so it would run ahead of light that is only partly shown.
  const sight = set(rays.isPartial ? [] : sightShapes({ elements, overlays }, frame));
  const verdicts = set(rays.isPartial ? [] : eyeVerdictShapes(elements, readings, frame, taken));
  const readouts = set(readoutShapes(elements, readings, frame, taken));
  const normals = set(overlays.normals ? normalShapes(rays, frame, taken) : []);
  return [
    ...patternShapes(readings.patterns, rays.elements, darkSidesOf(rays), frame),
    ...(overlays.arrows ? directionShapes(rays, frame) : []),
    ...axes,
    ...distances,
    ...sight,
    ...verdicts,
    ...planeShapes(rays, frame),
    ...normals,
    ...(showsImages(overlays) ? imageShapes(overlays, rays, frame, taken) : []),
    ...(overlays.polarization ? polarizationShapes(rays, frame) : []),
    ...readouts,
  ];
}
