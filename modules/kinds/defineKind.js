import { phrase } from "../text/index.js";
import { ROLE } from "./roles.js";

/**
 * One way that a kind behaves. It takes from its kind whatever it does not state.
 * @typedef {object} Mode
 * @property {string} id
 * @property {number} role One of ROLE, which picks the engine's law
 * @property {(props: object) => import("./geometry/shapes.js").Shape} shape
 * @property {Object<string, boolean>} traits Added to its kind's; traits.js lists them
 * @property {(props: object) => object} [variety] A phrase for what sort it is, such as "Biconvex"
 * @property {(props: object) => string[]} essentials Ids of the two to four parameters that a
 *   pupil would change, the likeliest first
 * @property {(element: object) => ?object} [flip] What flipping it changes; see flips.js
 * @property {object} sample Props that put an element in this mode
 */

/**
 * @typedef {object} Kind
 * @property {object} label A phrase
 * @property {Object<string, import("./fields/types.js").Field>} fields Its props, by name
 * @property {Object<string, Mode>} modes
 * @property {(props: object) => string} pickMode The id of the mode that some props are in
 * @property {Function} [rule] `(props) => {field, phrase}` when they cannot go together, else null
 * @property {Function} [editRule] The same of `(props, before)`, for what a file may hold but an
 *   edit may not bring about
 */

/** @returns {Kind} */
export function defineKind(id, { fields, rule, editRule, modes, pickMode, ...shared }) {
  const wholeModes = Object.entries(modes ?? { plain: {} }).map(([modeId, own]) => {
    const traits = { ...shared.traits, ...own.traits };
    const mode = { id: modeId, sample: {}, ...shared, ...own, traits };
    if (!Object.values(ROLE).includes(mode.role)) {
      throw new Error(`The mode ${id}.${modeId} has an unknown role`);
    }
    return [modeId, mode];
  });
  return {
    label: phrase(`kinds:names.${id}`),
    fields,
    rule,
    editRule,
    modes: Object.fromEntries(wholeModes),
    pickMode: pickMode ?? (() => wholeModes[0][0]),
  };
}

export const variety = (id, values) => phrase(`kinds:varieties.${id}`, values);

/** What a rule returns when it is broken. `field` is the name of the prop to blame. */
export const broken = (field, id, values) => ({
  field,
  phrase: phrase(`kinds:rules.${id}`, values),
});
