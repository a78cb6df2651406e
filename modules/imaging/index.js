// Skew rays along the routes that the flat tracer finds, and the pictures that they make. The board
// is the plane z = 0. docs/contributing/methods.md has the method.
//
//   spotsOf(elements)          each source's spot on each screen, and its share of the light by area
//   pictureOf({elements, …})   a generator that returns what lands on a screen, or what an eye sees
//   imageOn({elements, …})     the same for a screen's image alone, with its pixels left for later
//   subjectPixels(id, size)    a generator that returns one of the SUBJECTS
//   conesOf(elements)          rays round the rim of each source's light
//   fieldOf(elements)          a Field, to aim and trace a pupil for any point and wavelength:
//
//     const tuning = field.path.tunedTo(550);
//     const ray = field.pupilAt(height, 0, tuning).trace(x, y, tuning);
//     if (ray?.isClear()) use(ray.v, ray.z, ray.weight);

export { conesOf } from "./cones.js";
export { fieldOf } from "./fieldOf.js";
export { imageOn, pictureOf } from "./picture/pictureOf.js";
export { sunflower } from "./rays/starts.js";
export { createSurface } from "./rays/surface.js";
export { spotsOf } from "./spots.js";
export { subjectPixels, SUBJECTS } from "./subjects/index.js";
