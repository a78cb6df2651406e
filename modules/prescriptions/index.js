// A lens as its designer lists it, surface by surface, and the same lens as elements.
// docs/importing.md describes the list.
export { benchOf } from "./bench.js";
export { firstOrderOf } from "./firstOrder.js";
export { createSurface, placeSurfaces, SURFACE } from "./surfaces.js";
export { elementsOf } from "./toElements.js";
export { prescriptionOf, trainOf, withSurfaces } from "./train.js";
