// A lens as its designer lists it, surface by surface, and the same lens as elements.
// surfaces.js describes the list.
//
//   trainOf(elements) → its surfaces;  withSurfaces(elements, train, surfaces) → edited elements
//   prescriptionOf(elements) → the train with its light;  benchOf(prescription) → new elements
export { benchOf } from "./bench.js";
export { firstOrderOf } from "./firstOrder.js";
export { focusingRowOf, freedomsOf, isFocusing, USUALLY_HELD, USUALLY_VARIED } from "./freedoms.js";
export { haveOverlap, roomAfter, rowsOf, withRowValue } from "./rows.js";
export { createSurface, indexOf, placeSurfaces, SURFACE } from "./surfaces.js";
export { prescriptionOf, trainOf, withSurfaces } from "./train.js";
