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

// It reads null for a lens with no power, but cannot be set so: flat faces would lose the shape.
export const focalLength = derived(
  field.radius("focalLength", 100, {
    minMagnitude: idealFocalMm.minMagnitude,
    nullLabel: undefined,
    inverseUnit: "D",
  }),
  focalLengthOf,
  (focalMm, props) =>
    props.idealFocalMm === null ? bent(props, focalMm) : { idealFocalMm: focalMm },
);

export const idealLens = derived(
  field.toggle("idealLens", false),
  (props) => props.idealFocalMm !== null,
  (isIdeal, props) =>
    isIdeal ? { idealFocalMm: focalLengthOf(props) ?? focalLength.field.fallback } : inGlass(props),
);

export const lensWidth = derived(WIDTH, lensWidthMm, (widthMm) => ({ widthMm }));
