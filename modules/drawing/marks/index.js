import { findImages } from "../../instruments/index.js";
import { axisShapes } from "./axes.js";
import { imageShapes } from "./images.js";
import { directionShapes, polarizationShapes } from "./rayMarks.js";

export { annotationCaption, annotationShapes, draftShapes } from "./annotations.js";
export { lensReportShapes } from "./axes.js";
export { probeShapes } from "./probe.js";

const showsImages = (overlays) => overlays.images || overlays.objectArrows;

/** Whichever of its overlays a scheme has switched on. Brightness is applied to the rays instead. */
export function overlayShapes({ elements, overlays }, rays, frame) {
  return [
    ...(overlays.axis ? axisShapes(elements, frame) : []),
    ...(overlays.arrows ? directionShapes(rays, frame) : []),
    ...(showsImages(overlays) ? imageShapes(overlays, rays, frame) : []),
    ...(overlays.polarization ? polarizationShapes(rays, frame) : []),
  ];
}

/** The image points that a scheme's overlays mark, for framing. Some may lie very far off. */
export const overlayPoints = ({ overlays }, rays) =>
  showsImages(overlays) ? findImages(rays).images.map(({ point }) => point) : [];
