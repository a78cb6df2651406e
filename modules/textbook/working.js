import { phrase } from "../text/index.js";

/**
 * One number in an equation, in millimetres, degrees or nanometres. Null is infinite.
 * @typedef {{id: string, symbol: object, name: object, value: ?number, unit: string}} Quantity
 *
 * A sign or a word such as "sin", a quantity, or a fraction.
 * @typedef {string | Quantity | {top: Term[], bottom: Term[]}} Term
 *
 * @typedef {{id: string, title: object, terms: Term[]}} Equation
 *
 * The working for one lens, mirror, surface or slit. All its words are phrases.
 * @typedef {object} Working
 * @property {string} id  the same for as long as the light takes the same way
 * @property {?string} elementId  null for a whole instrument
 * @property {object} title
 * @property {Equation[]} equations  the main one first
 * @property {Object<string, Quantity>} quantities  by id
 * @property {string[]} highlights  ids of those that the main equation leaves out, the chief first
 * @property {object} verdict  such as "Real, inverted, diminished"
 * @property {object[]} notes
 * @property {object} [basis]  where it can be solved for an unknown: its `law`, which is "imaging",
 *   "surface" or "diffraction", and the parts of the bench that its numbers come from
 */

/** It is written between numbers, and left out between symbols. */
export const TIMES = "×";

// Significant digits would show such a value in full, as 1e-13.
const withoutRoundingError = (value) => (Math.abs(value) < 1e-6 ? 0 : value);

/** @returns {Quantity} */
export const quantity = (id, value, unit = "", values = undefined) => ({
  id: id + (values?.number ?? ""),
  symbol: phrase(`textbook:symbols.${id}`, values),
  name: phrase(`textbook:quantities.${id}`, values),
  value: Number.isFinite(value) ? withoutRoundingError(value) : null,
  unit,
});

export const over = (top, bottom) => ({ top: [top].flat(), bottom: [bottom].flat() });

/** @returns {Equation} */
export const equation = (id, ...terms) => ({
  id,
  title: phrase(`textbook:equations.${id}`),
  terms,
});

/** A Working from lists in which whatever does not apply is false or null. */
export function working({ equations, quantities, highlights = [], notes = [], ...rest }) {
  return {
    ...rest,
    equations: equations.filter(Boolean),
    quantities: Object.fromEntries(quantities.filter(Boolean).map((it) => [it.id, it])),
    highlights: highlights.filter(Boolean).map(({ id }) => id),
    notes: notes.filter(Boolean),
  };
}
