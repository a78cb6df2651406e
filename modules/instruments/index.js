// Measurements made from traces. Millimetres and degrees; points are [x, y], and `rays` is what the
// engine's traceRays gives. docs/instruments.md defines each figure.

export { annotationReading } from "./annotations.js";
export { footOn, pointOn } from "./axes.js";
export { findBestFocus } from "./bestFocus.js";
export { lightBudget } from "./budget.js";
export { findFoci } from "./foci.js";
export { findImages } from "./images.js";
export { lensReport } from "./lensReport.js";
export { describePolarization, polarizationFigure } from "./polarization.js";
export { moveProbe, probeAt, probeNextRay, readProbe } from "./probe.js";
export { profileOf } from "./profile.js";
export { readingsOf } from "./readings.js";
export { isDetector } from "../kinds/index.js";
export { readoutOf, withReadouts } from "./readouts.js";
export { snapPoint } from "./snap.js";
export { snellsLaw } from "./snell.js";
