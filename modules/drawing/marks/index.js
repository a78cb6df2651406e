import { findFoci, findImages } from "../../instruments/index.js";
import { axisShapes } from "./axes.js";
import { imageShapes } from "./images.js";
import { directionShapes, polarizationShapes } from "./rayMarks.js";

export { annotationShapes, draftShapes } from "./annotations.js";
export { lensReportShapes } from "./axes.js";
export { probeShapes } from "./probe.js";

/** Whichever of its overlays a scheme has switched on. Brightness is applied to the rays instead. */
export function overlayShapes({ elements, overlays }, rays, frame) {
  return [
    ...(overlays.axis ? axisShapes(elements, frame) : []),
    ...(overlays.arrows ? directionShapes(rays, frame) : []),
    ...(overlays.images || overlays.objectArrows ? imageShapes(overlays, rays, frame) : []),
    ...(overlays.polarization ? polarizationShapes(rays, frame) : []),
  ];
}

/** The points that a scheme's overlays mark, for framing. Some may lie very far off. */
export function overlayPoints({ elements, overlays }, rays) {
  return [
    ...(overlays.axis ? findFoci(elements).foci : []),
    ...(overlays.images || overlays.objectArrows ? findImages(rays).images : []),
  ].map(({ point }) => point);
}
