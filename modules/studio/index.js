// What Studio offers, free of React: the palette's presets, where they land, and the parameters
// that the inspector edits.
//
// A parameter is `{field, get(subject), set(subject, value)}`. Its `field` is a row as in
// modules/scheme, of type "number", "toggle", "choice", "wavelengths" or "vertices", with a label
// that no other parameter of the subject has. `set` gives the changed `{elements, annotations}`, or
// `{problem}`. The subject is an element, or for a group its `{elements, annotations}`.

export { drawElement } from "./drawElement.js";
export { groupParametersOf } from "./groupParameters.js";
export { parametersOf } from "./parameters.js";
export { isInView, placeCopies, placeElement } from "./placement.js";
export { PRESETS } from "./presets.js";
export { isCemented, varietyOf } from "./variety.js";
