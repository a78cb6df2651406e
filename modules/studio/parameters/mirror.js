import { field, KINDS } from "../../kinds/index.js";
import { derived, model } from "./builders.js";

const { min, max, minMagnitude } = KINDS.mirror.fields.curvatureMm;

/** Half the radius, and as in the textbooks positive for a concave mirror. */
export const mirrorFocalLength = derived(
  field.radius("focalLength", 100, { min: min / 2, max: max / 2, minMagnitude: minMagnitude / 2 }),
  ({ curvatureMm }) => curvatureMm && -curvatureMm / 2,
  (focalMm) => ({ curvatureMm: focalMm && -2 * focalMm }),
);

// An ideal mirror may be longer than its sphere is wide.
const LONGEST_PER_RADIUS = 1.6;

export const mirrorModel = model(({ ideal }) => ideal, {
  textbook: () => ({ ideal: true }),
  real: ({ lengthMm, curvatureMm, conic }) => ({
    ideal: false,
    lengthMm:
      conic <= -1 || lengthMm <= 2 * Math.abs(curvatureMm)
        ? lengthMm
        : LONGEST_PER_RADIUS * Math.abs(curvatureMm),
  }),
});
