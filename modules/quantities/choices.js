import { needsLight, quantitiesOf, unitOf } from "./describe.js";
import { readQuantities } from "./evaluate.js";
import { TRUTH } from "./operators.js";
import { AT_TURNING_SURFACE } from "./options.js";
import { QUANTITIES } from "./table.js";

/** An element's quantities that are numbers, without those that are known to have no value now. */
export const numbersReadOn = (element, elements) =>
  quantitiesOf([element])
    .map((it) => (QUANTITIES[it[0]]?.read.isAtSurface ? [...it, AT_TURNING_SURFACE] : it))
    .filter((it) => unitOf(it, elements) !== TRUTH)
    .filter((it) => needsLight(it) || readQuantities([it], elements)[0] !== null);
