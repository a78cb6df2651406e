import { predictPuzzle } from "../define.js";
import { at, idealLens, object, WITH_IMAGES } from "../parts.js";

export default predictPuzzle({
  id: "diverging-ray",
  board: [object([15, 70], 35), at(idealLens(-40, 100), [85, 70])],
  showsFoci: true,
  overlays: WITH_IMAGES,
  // Through the far focus, as after a converging lens.
  misconception: [[160, 39]],
});
