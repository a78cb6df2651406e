// Judges and improves the lens that a scheme's first source shines through. The app reaches it only
// as jobs. Both are generators, and return `{problem}`, an id, where there is no image to work on.
// docs/reference/lens-design.md has the method.
//
//   judgeLens({elements, conditions})                   spots, distortion, field curvature and MTF
//   improveLens({elements, conditions, goal}, report)   ever sharper versions of the elements

export { improveLens } from "./improve.js";
export { judgeLens } from "./judge.js";
