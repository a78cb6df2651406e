// Continuous light: what the sources really send, whatever rays are drawn. It asks the engine for
// the rays that it needs. docs/reference/readings.md has the method and its limits.
//
//   followLight(elements, {isDraft}) → a generator that pauses, then returns:
//     hits     for each screen and detector, in the list's order:
//              {elementId, intensity, centroidMm, spotMm, spanMm, stokes, spectrum, sources, isCut}
//     power    {emitted, absorbed, escaped, dropped, truncated}
//     isCut    whether the limit on work may have spoilt a reading
//     pattern({elementId, fromMm, toMm, cells}) → a generator that returns the light along a screen:
//              {elementId, fromMm, toMm, powers, layers, pathDifferenceMm, isCut}
//
//   readPower(elements, elementId, scale) → a generator that pauses, then returns no more of one hit than
//     {elementId, intensity, isCut, error}, far sooner. Spread light is off at random by that `error`,
//     which is 2% of the intensity, or of `scale` if that is more.
export { followLight } from "./followLight.js";
export { readPower } from "./readPower.js";
