// What Studio offers, free of React: the palette's presets, where they land, and the parameters
// that the inspector edits.
//
// A parameter is `{id, field, get(subject), set(subject, value)}`, with an id that no other of its
// subject has. Its `field` is as in modules/kinds, of type "number", "toggle", "choice",
// "wavelengths" or "vertices". `set` gives the changed `{elements, annotations}`, or a phrase as
// `{problem}`. The subject is an element, or for a group its `{elements, annotations}`.

export { drawElement } from "./drawElement.js";
export { groupParametersOf } from "./groupParameters.js";
export { distanceParameterOf } from "./parameters/distance.js";
export { essentialsOf, parametersOf } from "./parameters/index.js";
export { numbersOf } from "./parameters/numbers.js";
export { isInView, placeCopies, placeElement } from "./placement/index.js";
export { NAMED_BANDS, NAMED_CRYSTALS, NAMED_LIGHTS, NAMED_SURFACES } from "./named.js";
export { findPreset, PRESETS } from "./presets.js";
export { isCemented } from "./isCemented.js";
export { shownWith } from "./shownWith.js";
