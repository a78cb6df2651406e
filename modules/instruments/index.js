// Measurements made from traces. Millimetres and degrees; points are [x, y], and `rays` is what the
// engine's traceRays gives. docs/instruments.md defines each figure.

export { annotationReading } from "./annotations.js";
export { footOn, liesAlong, pointOn } from "./axes.js";
export { lightBudget } from "./budget.js";
export { imagesOf, imagingOf, imagingOfPoint } from "./images/imaging.js";
export { findImages } from "./images/marks.js";
export { findBestFocus } from "./lens/bestFocus.js";
export { findFoci } from "./lens/foci.js";
export { lensReport } from "./lens/report.js";
export { describePolarization, polarizationFigure } from "./polarization.js";
export { moveProbe, probeAt, probeNextRay, readProbe } from "./probe.js";
export { profileOf } from "./profile.js";
export { readingsOf } from "./readings.js";
export { isDetector } from "../kinds/index.js";
export { readoutOf, withReadouts } from "./readouts.js";
export { snapPoint } from "./snap.js";
export { snellsLaw } from "./snell.js";
