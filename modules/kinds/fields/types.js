import { keyedBy } from "../../basics/index.js";
import { phrase } from "../../text/index.js";
import { ELEMENT_LIMITS } from "../limits.js";

/**
 * One value that a file holds or the inspector edits. Numbers add a `unit`, hard limits (`min`,
 * `max`), the `span` that a slider covers and a `step`. A choice adds `choices`, a phrase by value.
 * @typedef {object} Field
 * @property {string} type
 * @property {string} id
 * @property {object} label A phrase
 * @property {*} fallback A value, or a function of the props before it. Links leave fallbacks out,
 *   so one is part of the format and cannot change within a version
 * @property {boolean} [optional] Files may leave it out
 * @property {(props: object) => boolean} [optionalWhen] They may when this is true
 * @property {object} [nullLabel] Null is allowed, and this phrase is what it means
 * @property {(props: object) => boolean} [usedWhen] When false it has no effect and is not shown
 */

export const named = (id) => ({ id, label: phrase(`kinds:fields.${id}`) });

export const number = (id, fallback, options) => ({
  type: "number",
  ...named(id),
  fallback,
  unit: "",
  span: [options.min, options.max],
  ...options,
});

export const count = (id, fallback, options) =>
  number(id, fallback, { min: 1, step: 1, integer: true, ...options });

export const fraction = (id, fallback, options) =>
  number(id, fallback, { min: 0, max: 1, step: 0.01, ...options });

export const length = (id, fallback, options) =>
  number(id, fallback, {
    unit: "mm",
    min: 0.001,
    max: ELEMENT_LIMITS.distanceMm,
    span: [1, 200],
    step: 0.5,
    ...options,
  });

export const coordinate = (id) =>
  length(id, 0, { min: -ELEMENT_LIMITS.distanceMm, span: [-300, 300] });

export const angle = (id, fallback, options) =>
  number(id, fallback, {
    unit: "deg",
    min: -36_000,
    max: 36_000,
    span: [-180, 180],
    step: 1,
    ...options,
  });

/** A signed length that keeps away from zero and is null at infinity. */
export const radius = (id, fallback, options) =>
  length(id, fallback, {
    min: -1e15,
    max: 1e15,
    minMagnitude: 1,
    span: [-500, 500],
    step: 1,
    nullLabel: phrase("kinds:nulls.flat"),
    ...options,
  });

export const wavelength = (id, fallback, options) =>
  number(id, fallback, {
    unit: "nm",
    min: ELEMENT_LIMITS.wavelengthNm[0],
    max: ELEMENT_LIMITS.wavelengthNm[1],
    span: [350, 780],
    step: 1,
    ...options,
  });

export const refractiveIndex = (id, fallback) =>
  number(id, fallback, { min: 1, max: 10, span: [1, 3], step: 0.005 });

export const conic = (id, options) =>
  number(id, 0, { min: -1e6, max: 1e6, span: [-5, 2], step: 0.05, ...options });

/** The factors of v², v⁴ and so on up to v²⁰, with lengths in millimetres. */
export const asphere = (id, options) => ({
  type: "terms",
  ...named(id),
  fallback: null,
  nullLabel: phrase("kinds:nulls.none"),
  item: number(id, 0, { min: -1e6, max: 1e6, span: [-1e-9, 1e-9] }),
  minItems: 0,
  maxItems: 10,
  ...options,
});

export const rotation = (options) =>
  number("opticalActivity", 0, { optional: true, unit: "°/mm", min: -1000, max: 1000, ...options });

export const toggle = (id, fallback, options) => ({
  type: "toggle",
  ...named(id),
  fallback,
  ...options,
});

export const text = (id, fallback, options) => ({
  type: "text",
  ...named(id),
  fallback,
  ...options,
});

/** The first of the `values` is the fallback. */
export const choice = (id, values, options) => ({
  type: "choice",
  ...named(id),
  choices: keyedBy(values, (value) => phrase(`kinds:choices.${id}.${value}`)),
  fallback: values[0],
  ...options,
});

export const glass = () => ({
  type: "glass",
  ...named("material"),
  fallback: { A: 1.5, B: 0 },
  parts: {
    A: refractiveIndex("cauchyA", 1.5),
    B: number("cauchyB", 0, { unit: "µm²", min: 0, max: 1, span: [0, 0.03], step: 0.0001 }),
  },
  // Below 2, an Abbe number would need A to be less than 1.
  abbe: number("abbeNumber", 60, {
    min: 2,
    max: 999,
    span: [15, 100],
    step: 0.5,
    nullLabel: phrase("kinds:nulls.noDispersion"),
  }),
});

export const band = (id, fallback, options) => ({
  type: "band",
  ...named(id),
  fallback,
  item: wavelength(id, 550, { min: 0, max: 100_000 }),
  ...options,
});

export const wavelengths = (id, fallback) => ({
  type: "wavelengths",
  ...named(id),
  fallback,
  item: wavelength("wavelength", 550),
  minItems: 1,
  maxItems: ELEMENT_LIMITS.wavelengths,
});

export const vertices = (id, fallback, options) => ({
  type: "vertices",
  ...named(id),
  fallback,
  item: coordinate("vertex"),
  minItems: 3,
  maxItems: ELEMENT_LIMITS.vertices,
  ...options,
});

/** The angle through which each edge of an outline turns. One that is not listed is straight. */
export const arcs = (options) => ({
  type: "terms",
  ...named("arcs"),
  fallback: null,
  optional: true,
  nullLabel: phrase("kinds:nulls.none"),
  item: angle("arcs", 0, { min: -350, max: 350, span: [-90, 90] }),
  minItems: 0,
  maxItems: ELEMENT_LIMITS.vertices,
  ...options,
});

export const points = (count) =>
  vertices("points", undefined, { item: coordinate("point"), minItems: count, maxItems: count });

/** A value that the app works out. Whatever a file holds for it is replaced by the fallback. */
export const derived = (id, fallback) => ({
  type: "derived",
  ...named(id),
  fallback,
  optional: true,
});
