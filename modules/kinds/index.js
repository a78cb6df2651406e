// The ten kinds of element. Each has one file in table/, with its fields, rules, shape, role, traits
// and modes. docs/contributing/adding-a-mode.md shows how to add to them.
import * as field from "./fields/types.js";

export { field };
export {
  canFlip,
  editProblem,
  ELEMENT_FIELDS,
  findProblem,
  flipped,
  outlineOf,
  outlinePointsOf,
  shapeOf,
  wholeOf,
  withDefaults,
  worldOutlineOf,
} from "./element.js";
export { eyeballOf, focusOfEye, RETINA_MM } from "./eye.js";
export { checkField, fieldProblem } from "./fields/checks.js";
export { fallbackOf, fillFields } from "./fields/fallbacks.js";
export { bentToFocalLength, focalLengthOf, principalPlanesOf } from "./focalLength.js";
export {
  curvesBetween,
  depthAt,
  enclosedArea,
  encloses,
  isCircular,
  isStraight,
  normalAngleAt,
  sag,
  sampleCurve,
} from "./geometry/curves.js";
export { circleOf, curvesOfEdge, edgesThrough, reversedEdges } from "./geometry/edges.js";
export { widestConicMm, widestLensMm } from "./geometry/lenses.js";
export { flatSheet } from "./geometry/shapes.js";
export {
  diffractingWindowMm,
  diffracts,
  FEWEST_GRATING_OPENINGS,
  isOpenAt,
  linePitchMm,
  openingAt,
} from "./geometry/slits.js";
export { ELEMENT_LIMITS, TIE_MM } from "./limits.js";
export { elementLabel, elementName, keepingNumbers, varietyOf } from "./names.js";
export { ROLE } from "./roles.js";
export { boxCornersOf, faceCountOf } from "./sizes.js";
export { NORMAL_NEAR_POINT_MM } from "./table/detector.js";
export { entryFor, KIND_NAMES, KINDS, modeOf } from "./table/index.js";
export { hasShapedFaces, lensWidthMm } from "./table/lens.js";
export { gradedIndex, gradedSlope, gradeRangeOf } from "./table/medium.js";
export * from "./traits.js";
