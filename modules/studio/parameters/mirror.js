import { field, KINDS } from "../../kinds/index.js";
import { derived } from "./builders.js";

const { min, max, minMagnitude } = KINDS.mirror.fields.curvatureMm;

/** Half the radius, and as in the textbooks positive for a concave mirror. */
export const mirrorFocalLength = derived(
  field.radius("focalLength", 100, { min: min / 2, max: max / 2, minMagnitude: minMagnitude / 2 }),
  ({ curvatureMm }) => curvatureMm && -curvatureMm / 2,
  (focalMm) => ({ curvatureMm: focalMm && -2 * focalMm }),
);
