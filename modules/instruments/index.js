// Measurements of elements and their light. Millimetres and degrees; points are [x, y], and `rays` is what the
// engine's traceRays gives. docs/reference/definitions.md defines each figure.

export { annotationReading, annotationValue, isAdrift } from "./annotations.js";
export { followAttachments } from "./attachments/follow.js";
export { landmarksOfOverlays, landmarksOfReport, searchAhead } from "./attachments/landmarks.js";
export { across, footOn, liesAlong, pointOn } from "./axes.js";
export { findConstruction } from "./images/construction.js";
export { imagesOf, imagingOf, mainStagesOf, stagesToShow } from "./images/imaging.js";
export { findImages, showsImages } from "./images/marks.js";
export { findIncidences } from "./incidences.js";
export { findBestFocus } from "./lens/bestFocus.js";
export { findFoci, focusLabel } from "./lens/foci.js";
export { focalLengths, lensMarks, lensReport, lensRouteOf } from "./lens/report.js";
export { workingWavelength } from "./lens/testLight.js";
export { measure, measureInSlices } from "./measure.js";
export { deviationOf, searchBudget, traceOneRay } from "./oneRay.js";
export { branchesOf, headingOf, pathFrom, pathTo } from "./paths.js";
export { isBall } from "./paraxial/bench.js";
export { findRoutes } from "./paraxial/routes.js";
export { describePolarization, polarizationFigure } from "./probe/polarization.js";
export { moveProbe, probeAt, probeNextRay, readProbe } from "./probe/probe.js";
export { snellsLaw } from "./probe/snell.js";
export { describeWave } from "./probe/wave.js";
export { createArrivalBench, findArrivals, lightFrom, segmentsOf } from "./sight/arrivals.js";
export { offersPicture } from "./sight/offersPicture.js";
export { sightsOf } from "./sight/sights.js";
export { resampled } from "./screens/cells.js";
export { patternToCsv } from "./screens/csv.js";
export { formatIntensity, hitOn, NO_READINGS, withReadouts } from "./screens/hits.js";
export { lightBudget } from "./screens/lightBudget.js";
export { fringesInSlices, profileInSlices, readPatternAt, zoomedRange } from "./screens/profile.js";
export { readScreensInSlices } from "./screens/readScreens.js";
export { snapPoint } from "./snap.js";
