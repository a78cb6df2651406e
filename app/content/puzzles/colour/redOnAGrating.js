import { predictPuzzle } from "../define.js";
import { at, between, grating, label, laser, SCREEN, wall } from "../parts.js";

export default predictPuzzle({
  id: "red-on-a-grating",
  board: [
    laser([18, 45], 0, { wavelengthsNm: [680, 410] }),
    at(grating(1000), [45, 45]),
    wall([45, 25], [145, 25], [145, 60]),
    between(SCREEN, [145, 60], [145, 170]),
  ],
  annotations: [
    label("grating", [40, 66]),
    label("unknown", [153, 90]),
    label("unknown", [153, 138]),
  ],
  // Red is thought to bend least, as it does in a prism.
  misconception: [[145, 90]],
});
