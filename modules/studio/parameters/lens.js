import { withValueAt } from "../../basics/index.js";
import {
  bentToFocalLength,
  field,
  fieldProblem,
  focalLengthOf,
  KINDS,
  lensWidthMm,
  widestLensMm,
} from "../../kinds/index.js";
import { phrase, upperLimit } from "../../text/index.js";
import { derived } from "./builders.js";

const { idealFocalMm, r1Mm: RADIUS, widthMm: WIDTH } = KINDS.lens.fields;
const THICKENING = 1.1;
const MM_PER_METRE = 1000;
const STRONGEST_DIOPTRES = MM_PER_METRE / idealFocalMm.minMagnitude;

/** A glass lens of the same shape with another focal length, or `{problem}`. */
function bent(props, focalMm) {
  const radii = bentToFocalLength(props, focalMm);
  if (!radii || Object.values(radii).some((mm) => fieldProblem(RADIUS, mm))) {
    return { problem: phrase("studio:problems.noSuchLens") };
  }
  if (props.widthMm <= widestLensMm(radii)) return { ...props, ...radii };
  const limit = upperLimit(Math.floor(widestLensMm(radii)), "mm");
  return { problem: phrase("studio:problems.tooStrong", { limit }) };
}

/** An ideal lens in glass. It showed no thickness, so it takes as much as its width needs. */
function inGlass(props) {
  const glass = { ...props, idealFocalMm: null };
  if (focalLengthOf(glass) === props.idealFocalMm) return glass;
  let lens = bent(glass, props.idealFocalMm);
  while (!lens.problem && lensWidthMm(lens) < props.widthMm) {
    const thicknessMm = Math.ceil(lens.thicknessMm * THICKENING);
    lens = bent({ ...glass, thicknessMm }, props.idealFocalMm);
  }
  return lens;
}

const focused = (focalMm, props) =>
  props.idealFocalMm === null ? bent(props, focalMm) : { idealFocalMm: focalMm };

// It reads null for a lens with no power, but cannot be set so: flat faces would lose the shape.
export const focalLength = derived(
  field.radius("focalLength", 100, {
    minMagnitude: idealFocalMm.minMagnitude,
    nullLabel: undefined,
    inverseUnit: "D",
  }),
  focalLengthOf,
  focused,
);

export const lensPower = derived(
  field.number("lensPower", 10, {
    unit: "D",
    min: -STRONGEST_DIOPTRES,
    max: STRONGEST_DIOPTRES,
    minMagnitude: 0.001,
    span: [-25, 25],
    step: 0.25,
  }),
  (props) => MM_PER_METRE / (focalLengthOf(props) ?? Infinity),
  (dioptres, props) => focused(MM_PER_METRE / dioptres, props),
);

export const idealLens = derived(
  field.toggle("idealLens", false),
  (props) => props.idealFocalMm !== null,
  (isIdeal, props) =>
    isIdeal ? { idealFocalMm: focalLengthOf(props) ?? focalLength.field.fallback } : inGlass(props),
);

const realWidth = derived(WIDTH, lensWidthMm, (widthMm) => ({ widthMm }));

// Faces that meet make a lens narrower than its `widthMm`. An edit starts from the width shown.
export const lensWidth = {
  ...realWidth,
  set: (element, widthMm) =>
    realWidth.set(withValueAt(element, ["props", "widthMm"], realWidth.get(element)), widthMm),
};
