import { predictPuzzle } from "../define.js";
import { at, CYAN_LIGHT, idealLens, laser } from "../parts.js";

export default predictPuzzle({
  id: "any-ray",
  title: "Any old ray",
  goal: "Draw this ray’s path after the lens.",
  hints: [
    "Only rays that arrive parallel to the axis leave through the focal point.",
    "Find the source’s image: where a ray through the centre meets a parallel ray bent through F.",
    "Every ray from the source goes through that image.",
  ],
  lesson:
    "The rays of a textbook diagram are only the easy ones to draw. Every ray from a point goes through that point’s image, and most go nowhere near the focal point.",
  board: [laser([15, 115], -47, CYAN_LIGHT), at(idealLens(30, 120), [75, 95])],
  showsFoci: true,
  // Through the focal point.
  misconception: [[160, 176]],
});
