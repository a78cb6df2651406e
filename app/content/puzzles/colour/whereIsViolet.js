import { predictPuzzle } from "../define.js";
import { at, between, glass, label, laser, prism, SCREEN } from "../parts.js";

export default predictPuzzle({
  id: "where-is-violet",
  board: [
    laser([14, 55], -22, { wavelengthsNm: [400, 700] }),
    at(prism("prism", 60, 50, { glass: glass("sf11") }), [49, 47], 187),
    between(SCREEN, [120, 155], [159, 121]),
  ],
  annotations: [label("unknown", [135, 152]), label("unknown", [155, 135])],
  follow: { shownLegs: 2 },
  // Red is thought to bend most.
  misconception: [[149, 130]],
});
