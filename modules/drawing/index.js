// A scheme and its trace as plain shapes, for the board, previews, exports and the static viewer.
// Points are [x, y]. Shapes are in screen points (see shapes.js); a frame (see frame.js) maps the
// world onto them, so whatever draws is a function of a frame that returns a list of shapes.
//
//   shapesToSvg(drawScheme(scheme, {width, height, palette}), {width, height})

export { lightColor, linearRgb, mixedRgb, VISIBLE_NM, wavelengthRgb } from "./colour.js";
export {
  captionedOverlays,
  drawScheme,
  drawSchemeInSlices,
  paintRequestFor,
} from "./drawScheme.js";
export { lockBadge } from "./elements/badges.js";
export {
  elementShapes,
  elementsInView,
  shapesOverLight,
  shapesUnderLight,
  stackElements,
} from "./elements/index.js";
export { indexContours } from "./elements/gradients.js";
export { filmTint, hazeTint, tintOutside, tintSelected } from "./elements/tints.js";
export { fitView, revealingView } from "./fit.js";
export {
  createFrame,
  fromScreen,
  gapOnScreen,
  isOnScreen,
  movedView,
  screenMatrix,
  shownDeg,
  toScreen,
  zoomsOf,
  zoomToward,
} from "./frame.js";
export { gridShapes, gridStepMm, originShape, roundStep, scaleBarOf } from "./grid.js";
export {
  guideShapes,
  HANDLE_SIZE,
  handleBoxes,
  handleShapes,
  marqueeShapes,
  selectionShapes,
  stemShapes,
} from "./handles.js";
export {
  captionShapes,
  captionsSize,
  magnifiedPart,
  magnifiedRayShapes,
  magnifierMatrix,
  magnifierSide,
  magnifierSize,
  reticleShapes,
} from "./magnifier.js";
export {
  annotationCaption,
  annotationShapes,
  axisShapes,
  captionsBeside,
  cornerBoxes,
  draftShapes,
  imagePointers,
  lensReportShapes,
  overlayShapes,
  probeShapes,
  sightShapes,
} from "./marks/index.js";
export { darkSidesOf, patternShapes } from "./marks/patterns.js";
export { visiblePart } from "./marks/pen.js";
export { PALETTES } from "./palette.js";
export { patternColours } from "./pattern.js";
export { createChart, rangeAround } from "./plots/chart.js";
export { aberrationPlot, sweepPlot } from "./plots/curves.js";
export { polarizationPlot } from "./plots/polarization.js";
export { profilePlot, spectrumPlot } from "./plots/profile.js";
export { scatterPlot } from "./plots/scatter.js";
export {
  CREST_MATRIX,
  CREST_UNIT,
  crestStrokes,
  drawnPitchMm,
  enlargementOf,
  lightOn,
  MOST_SHOWN_OPENINGS,
  steppedPhase,
  WAVE_PERIOD_MS,
} from "./painted.js";
export { FAINTEST_LEVEL, levelsOf } from "./rays/exposure.js";
export { affordableSegments, draftBudget, PICTURE_BUDGET, traceDraft } from "./rays/budgets.js";
export { draftRayShapes, paintRays, rayShapes, traceAndPaint } from "./rays/index.js";
export { truncationShapes } from "./rays/truncation.js";
export { nameWavelengths, wavelengthLabelShapes } from "./rays/wavelengthLabels.js";
export {
  boxesOverlap,
  circle,
  isClearOf,
  isDrawable,
  plated,
  polygon,
  polyline,
  polylines,
  text,
  textBox,
  textBoxesIn,
} from "./shapes.js";
export { STRETCHES, stretchName, stretchOf, suitedStretch } from "./stretch.js";
export {
  escaped,
  imageAttributes,
  pathAttributes,
  shapesToSvg,
  SHEEN,
  svgName,
  textLayers,
} from "./svg.js";
export { fillLines, unbrokenPieces, widthInEms } from "./lettering.js";
