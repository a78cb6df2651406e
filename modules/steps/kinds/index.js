import { choose } from "./choose.js";
import { draw } from "./draw.js";
import { number } from "./number.js";
import { reach } from "./reach.js";
import { table } from "./table.js";

/**
 * `ask(formulas, scheme, signConvention)` promises their values.
 * @typedef {object} StepKind
 * @property {(terms: object) => object} fields  the schemas of its own fields
 * @property {(step: object) => ?string} [problemOf]  an id under `steps:refusals`
 * @property {(step: object) => object} answerFields
 * @property {(step: object) => object} [blank]
 * @property {(step: object, draft: object, context: object) => ?object} finish
 * @property {(step: object, answer: object, ask: Function) => object} judge
 * @property {(step: object, ask: Function, signConvention: string) => ?object} right
 * @property {(step: object, ask: Function, signConvention: string) => object[]} wrong
 */

/** @type {Object<string, StepKind>} */
export const KINDS = { choose, reach, number, table, draw };
