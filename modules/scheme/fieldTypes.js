import { LIMITS } from "./limits.js";

// Builders for the rows of the table in kinds.js. Every field has a `type`, a `label` and a
// `fallback` (a value, or a function of the props before it), and may have:
//   optional  files may leave it out
//   nullLabel null is allowed, and this is what it means
//   usedWhen  a function of the props; when false the field has no effect and is not shown
// Numbers add hard limits (`min`, `max`), the span that a slider covers (`span`) and a `step`.

export const number = (label, fallback, options) => ({
  type: "number",
  label,
  fallback,
  unit: "",
  span: [options.min, options.max],
  ...options,
});

export const count = (label, fallback, options) =>
  number(label, fallback, { min: 1, step: 1, integer: true, ...options });

export const fraction = (label, fallback, options) =>
  number(label, fallback, { min: 0, max: 1, step: 0.01, ...options });

export const length = (label, fallback, options) =>
  number(label, fallback, {
    unit: "mm",
    min: 0.001,
    max: LIMITS.distanceMm,
    span: [1, 200],
    step: 0.5,
    ...options,
  });

export const coordinate = (label) =>
  length(label, 0, { min: -LIMITS.distanceMm, span: [-300, 300] });

export const angle = (label, fallback, options) =>
  number(label, fallback, {
    unit: "deg",
    min: -36_000,
    max: 36_000,
    span: [-180, 180],
    step: 1,
    ...options,
  });

/** A signed length that keeps away from zero and is null at infinity. */
export const radius = (label, fallback, options) =>
  length(label, fallback, {
    min: -1e15,
    max: 1e15,
    minMagnitude: 1,
    span: [-500, 500],
    step: 1,
    nullLabel: "Flat",
    ...options,
  });

export const wavelength = (label, fallback, options) =>
  number(label, fallback, {
    unit: "nm",
    min: LIMITS.wavelengthNm[0],
    max: LIMITS.wavelengthNm[1],
    span: [350, 780],
    step: 1,
    ...options,
  });

export const refractiveIndex = (label, fallback) =>
  number(label, fallback, { min: 1, max: 10, span: [1, 3], step: 0.005 });

export const toggle = (label, fallback, options) => ({
  type: "toggle",
  label,
  fallback,
  ...options,
});

export const text = (label, fallback, options) => ({ type: "text", label, fallback, ...options });

/** `choices` maps each stored value to its label; the first is the fallback. */
export const choice = (label, choices, options) => ({
  type: "choice",
  label,
  choices,
  fallback: Object.keys(choices)[0],
  ...options,
});

export const glass = () => ({
  type: "glass",
  label: "Material",
  fallback: { A: 1.5, B: 0 },
  parts: {
    A: refractiveIndex("Cauchy A", 1.5),
    B: number("Cauchy B", 0, { unit: "µm²", min: 0, max: 1, span: [0, 0.03], step: 0.0001 }),
  },
});

export const band = (label, fallback, options) => ({
  type: "band",
  label,
  fallback,
  item: wavelength(label, 550, { min: 0, max: 100_000 }),
  ...options,
});

export const wavelengths = (label, fallback) => ({
  type: "wavelengths",
  label,
  fallback,
  item: wavelength("Wavelength", 550),
  minItems: 1,
  maxItems: LIMITS.wavelengths,
});

export const vertices = (label, fallback, options) => ({
  type: "vertices",
  label,
  fallback,
  item: coordinate("Vertex"),
  minItems: 3,
  maxItems: LIMITS.vertices,
  ...options,
});

export const points = (count) =>
  vertices("Points", undefined, { item: coordinate("Point"), minItems: count, maxItems: count });
