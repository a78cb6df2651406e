import { predictPuzzle } from "../define.js";
import { at, between, grating, label, laser, SCREEN, wall } from "../parts.js";

export default predictPuzzle({
  id: "red-on-a-grating",
  title: "Red on a grating",
  goal: "Violet lands at one mark. Draw the red.",
  hints: [
    "A grating does not work by slowing light, so forget the prism.",
    "Waves from neighbouring lines are in phase where their path difference is one whole wavelength, and red waves are long.",
  ],
  lesson:
    "Longer waves need a larger angle to be in phase again, so a grating diffracts red the most. Its spectrum runs the opposite way to a prism’s.",
  board: [
    laser([18, 45], 0, { wavelengthsNm: [680, 410] }),
    at(grating(1000), [45, 45]),
    wall([45, 25], [145, 25], [145, 60]),
    between(SCREEN, [145, 60], [145, 170]),
  ],
  annotations: [label("Grating", [40, 66]), label("?", [153, 90]), label("?", [153, 138])],
  // Red is thought to bend least, as it does in a prism.
  misconception: [[145, 90]],
});
