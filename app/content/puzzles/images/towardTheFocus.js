import { predictPuzzle } from "../define.js";
import { at, curvedMirror, object, WITH_IMAGES } from "../parts.js";

export default predictPuzzle({
  id: "toward-the-focus",
  board: [object([50, 75], 65), at(curvedMirror(-30, 140, { ideal: true }), [100, 75])],
  showsFoci: true,
  overlays: WITH_IMAGES,
  follow: { ray: 2 },
  // As from a plane mirror.
  misconception: [[0, 18]],
});
