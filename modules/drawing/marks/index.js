import { NO_READINGS, showsImages } from "../../instruments/index.js";
import { textBox } from "../shapes.js";
import { axisShapes } from "./axes.js";
import { distanceShapes } from "./distances.js";
import { eyeVerdictShapes } from "./eyeVerdicts.js";
import { imageShapes, planeShapes } from "./images.js";
import { normalShapes } from "./normals.js";
import { patternShapes } from "./patterns.js";
import { directionShapes, polarizationShapes } from "./rayMarks.js";
import { readoutShapes } from "./readouts.js";
import { sightShapes } from "./sight.js";

export { annotationCaption, annotationShapes, draftShapes } from "./annotations.js";
export { axisShapes, lensReportShapes } from "./axes.js";
export { imagePointers } from "./pointers.js";
export { probeShapes } from "./probe.js";
export { captionsBeside } from "./readouts.js";
export { sightShapes };

/** The `readings`, and the overlays that are on. Brightness is applied to the rays instead. */
export function overlayShapes(
  { elements, annotations, overlays },
  rays,
  frame,
  { readings = NO_READINGS, covered = [] } = {},
) {
  const lettered = [
    ...(overlays.axis ? axisShapes(elements, frame, { rays }) : []),
    ...(overlays.equation ? distanceShapes(rays, frame) : []),
  ];
  const taken = [...covered, ...lettered.filter(({ type }) => type === "text").map(textBox)];
  return [
    ...patternShapes(readings.patterns, rays, frame),
    ...lettered,
    // What an eye sees is worked out afresh, so it would run ahead of light that is only partly shown.
    ...(rays.isPartial ? [] : sightShapes({ elements, overlays }, frame)),
    ...(rays.isPartial ? [] : eyeVerdictShapes(elements, readings, frame)),
    ...planeShapes(rays, frame),
    ...(overlays.normals ? normalShapes(rays, frame) : []),
    ...(overlays.arrows ? directionShapes(rays, frame) : []),
    ...(showsImages(overlays) ? imageShapes(overlays, rays, frame, taken) : []),
    ...(overlays.polarization ? polarizationShapes(rays, frame) : []),
    ...readoutShapes({ elements, annotations }, readings, frame, covered),
  ];
}
