import { predictPuzzle } from "../define.js";
import { at, between, glass, label, laser, prism, SCREEN } from "../parts.js";

export default predictPuzzle({
  id: "where-is-violet",
  title: "Where is violet?",
  goal: "Red lands at one mark. Draw the violet.",
  hints: [
    "Both colours bend toward the base of the prism, one more than the other.",
    "Glass slows short waves more than long ones.",
  ],
  lesson:
    "Violet has the shortest wavelength that we can see, and glass slows it most. The refractive index of the glass is highest for violet, so violet lands furthest from the straight path.",
  board: [
    laser([14, 55], -22, { wavelengthsNm: [400, 700] }),
    at(prism("Prism", 60, 50, { glass: glass("sf11") }), [49, 47], 187),
    between(SCREEN, [120, 155], [159, 121]),
  ],
  annotations: [label("?", [135, 152]), label("?", [155, 135])],
  follow: { shownLegs: 2 },
  // Red is thought to bend most.
  misconception: [[149, 130]],
});
