import { quantitiesOf, unitOf } from "./describe.js";
import { TRUTH } from "./operators.js";
import { AT_TURNING_SURFACE } from "./options.js";
import { QUANTITIES } from "./table.js";

/** An element's quantities that are numbers. */
export const numbersReadOn = (element) =>
  quantitiesOf([element])
    .map((it) => (QUANTITIES[it[0]]?.read.isAtSurface ? [...it, AT_TURNING_SURFACE] : it))
    .filter((it) => unitOf(it, [element]) !== TRUTH);
