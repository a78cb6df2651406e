// The continuous light as Glow or as Waves. It is heavy, so the app reaches it only as a job.
// docs/contributing/methods.md has the method.
//
//   paintLight({elements, frame, brightness, format, isDraft, isForPrint}) → a generator that pauses,
//     then returns a PaintedLight. The frame's `light` says which of the two it is.
//   glowLight({elements, frame}) → the same for the linear light of each pixel, before any exposure

export { glowLight } from "./glow/paintGlow.js";
export { paintLight } from "./paintLight.js";
