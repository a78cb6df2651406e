// The light on the board itself. It has an entry of its own, to keep it out of the app's first script.
//
//   followPlane(elements, quality) → a generator that pauses, then returns `{ribbons, fanGain, isCut}`
export { followPlane } from "./followPlane.js";
